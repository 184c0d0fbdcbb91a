import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDeal } from '../../../test/deals';
import { pressByRole } from '../../../test/interactions';
import { buildDetail, buildSeller, PRODUCT } from '../../../test/prices';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { DealDetailScreen } from './DealDetailScreen';

async function renderDetail(overrides) {
  apiMock.onGet('/deals/deal-1').reply(200, buildDetail(overrides));
  const result = await renderScreen(DealDetailScreen, { params: { id: 'deal-1' } });
  await screen.findByTestId('deal-summary');
  return result;
}

describe('DealDetailScreen', () => {
  it('shows the verdict with its reason', async () => {
    await renderDetail();
    expect(screen.getByTestId('verdict')).toHaveTextContent(
      /지금 살 각!1년 최저가와 1,000원 차이예요/,
    );
  });

  it('offers the feed when the deal is not found', async () => {
    apiMock.onGet('/deals/deal-1').reply(404);
    await renderScreen(DealDetailScreen, { params: { id: 'deal-1' } });

    await pressByRole('button', '핫딜 둘러보기');

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Feed' } });
  });

  it('keeps the title as it was posted', async () => {
    await renderDetail();
    expect(screen.getByText(/\[G마켓\] 코카콜라 제로 355ml 48캔 \(27,900원\/무료\)/)).toBeVisible();
  });

  it('names the all-time low from five price points', async () => {
    await renderDetail({ product: { ...PRODUCT, pointCount: 5 } });
    expect(screen.getByText('역대 최저가 26,900원')).toBeVisible();
  });

  it('names no all-time low below five price points', async () => {
    await renderDetail({ product: { ...PRODUCT, pointCount: 4 } });
    expect(screen.queryByText(/역대 최저가/)).toBeNull();
  });

  it('says why there is no verdict', async () => {
    await renderDetail({ verdict: null, noVerdictReason: { message: '가격 기록이 2개뿐이에요' } });
    expect(screen.getByTestId('verdict')).toHaveTextContent(/가격 기록이 2개뿐이에요/);
  });

  it('replaces the verdict with "가격 이력 없음" when the deal has no product', async () => {
    await renderDetail({ deal: buildDeal(), product: null, verdict: null });
    expect(screen.getByText('가격 이력 없음')).toBeVisible();
    expect(screen.queryByTestId('verdict')).toBeNull();
  });

  it("adds shipping to a seller's price", async () => {
    await renderDetail({ sellers: [buildSeller()] });
    expect(screen.getByTestId('seller')).toHaveTextContent(/33,900원30,900 \+ 배송 3,000/);
  });

  it('shows unknown shipping as unknown', async () => {
    await renderDetail({ sellers: [buildSeller({ shippingFee: null, totalPrice: 30900 })] });
    expect(screen.getByTestId('seller')).toHaveTextContent(/30,900원배송비 미확인/);
  });

  it('opens the outbound link from the main button', async () => {
    await renderDetail();
    await pressByRole('button', 'G마켓에서 보기');
    expect(getCurrentRoute().params.url).toBe('https://mall.example/items/1');
  });

  it('opens the post when the deal has no shop link', async () => {
    await renderDetail({ outboundUrl: null });
    await pressByRole('button', '원문에서 보기');
    expect(getCurrentRoute().params.url).toBe('https://community.example/posts/1');
  });

  it('opens the calculator with the price and pack', async () => {
    await renderDetail();
    await pressByRole('button', /단가 계산기/);
    expect(getCurrentRoute()).toEqual({
      name: 'Calculator',
      params: { price: 27900, count: 48, unitSize: 355, unit: 'ml' },
    });
  });
});

describe('sharing a deal', () => {
  async function shareAs(label, overrides) {
    const { services } = await renderDetail(overrides);
    await pressByRole('button', '공유하기');
    await pressByRole('button', label);
    return services.shareSheet;
  }

  it('sends the name, price, verdict and link as text', async () => {
    const { shareText } = await shareAs('글과 링크로');
    expect(shareText.mock.lastCall[0].split('\n')).toEqual([
      '코카콜라 제로 355ml 48캔',
      '27,900원 · 무료배송 · G마켓',
      '살 각: 1년 최저가와 1,000원 차이예요',
      'https://community.example/posts/1',
    ]);
  });

  it("leaves out a verdict that is about another seller's price", async () => {
    const verdict = { level: 'good', line: '옥션이 저렴해요', basis: 'currentLowest' };
    const { shareText } = await shareAs('글과 링크로', { verdict });
    expect(shareText.mock.lastCall[0]).not.toContain('살 각');
  });

  it('sends the price card as an image', async () => {
    const { shareView } = await shareAs('이미지로');
    expect(shareView).toHaveBeenCalledTimes(1);
  });
});

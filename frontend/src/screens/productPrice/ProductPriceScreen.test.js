import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { apiMock } from '../../../test/apiMock';
import { pressByRole } from '../../../test/interactions';
import { buildDetail, PRODUCT } from '../../../test/prices';
import { renderScreen } from '../../../test/render';
import { ProductPriceScreen } from './ProductPriceScreen';

const LOW_POINT = { day: '2025-11-22', price: 26900, mallName: '옥션', dealId: 'deal-0' };
const HISTORY = {
  to: '2025-12-02',
  points: [LOW_POINT, { day: '2025-12-02', price: 27900, mallName: 'G마켓', dealId: null }],
  rangeLow: LOW_POINT,
  allTimeLow: LOW_POINT,
};

async function renderProduct(overrides) {
  apiMock
    .onGet('/products/product-1')
    .reply(200, buildDetail({ product: { ...PRODUCT, ...overrides } }));
  apiMock
    .onGet('/products/product-1/prices')
    .reply(({ params: { range } }) => [
      200,
      { ...HISTORY, range, ...(range === '1m' && { points: [] }) },
    ]);
  await renderScreen(ProductPriceScreen, { params: { id: 'product-1' } });
  const chart = await screen.findByTestId('price-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
}

describe('ProductPriceScreen', () => {
  it('shows the all-time low with its date', async () => {
    await renderProduct();
    expect(screen.getByTestId('all-time-low')).toHaveTextContent(
      '역대 최저가26,900원25년 11월 22일',
    );
  });

  it('shows the last known price when no seller is fresh', async () => {
    await renderProduct({ currentLowest: null });
    expect(screen.getByTestId('current-lowest')).toHaveTextContent(
      '현재 최저가확인 안 됨25년 12월 2일 기준 27,900원',
    );
  });

  it('names the date, mall and price nearest to a touch', async () => {
    await renderProduct();
    await screen.findByLabelText(/^가격 그래프/);

    await act(async () => fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: 100 }]));

    expect(screen.getByText('25년 11월 22일 · 옥션 26,900원')).toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await renderProduct();
    expect(
      await screen.findByLabelText(/최저가는 25년 11월 22일 26,900원, 최고가는 27,900원/),
    ).toBeVisible();
  });

  it('explains a range that has no price', async () => {
    await renderProduct();
    await pressByRole('tab', '1개월');
    expect(await screen.findByText('이 기간에는 확인된 가격이 없어요')).toBeVisible();
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { buildDeal } from '../../../test/deals';
import { renderElement } from '../../../test/render';
import { DealCard } from './DealCard';

const renderCard = (overrides) => renderElement(<DealCard deal={buildDeal(overrides)} />);

afterEach(() => jest.useRealTimers());

describe('DealCard', () => {
  it.each([
    ['27,900원', {}],
    ['무료', { price: 0 }],
    ['$3.50', { price: null, foreignPrice: { currency: 'USD', amount: 3.5 } }],
    ['37,320원부터', { price: null, priceNote: '37,320원부터' }],
    ['가격은 원문에서 확인', { price: null }],
  ])('shows the price as "%s"', async (expectedText, overrides) => {
    await renderCard(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the price condition, shipping and unit price', async () => {
    await renderCard({ priceNote: '삼성카드 할인가' });

    expect(screen.getByText('삼성카드 할인가 · 무료배송 · 100ml당 164원')).toBeOnTheScreen();
  });

  it('does not present unknown shipping as free', async () => {
    await renderCard({ shippingFee: null });

    expect(screen.queryByText(/무료배송/)).toBeNull();
  });

  it('counts the other sources of a cross-post', async () => {
    await renderCard({ crossPostCount: 2 });

    expect(screen.getByText(/^뽐뿌 외 2곳 · /)).toBeOnTheScreen();
  });

  it('replaces the badges of an ended deal with "종료"', async () => {
    await renderCard({ status: 'ended', lowBadge: 'new' });

    expect(screen.getByText('종료')).toBeOnTheScreen();
    expect(screen.queryByText('역대 최저')).toBeNull();
  });

  it('gives a screen reader the name, price and verdict first', async () => {
    await renderCard({ verdictLevel: 'good', lowBadge: 'new' });

    expect(screen.getByRole('button')).toHaveAccessibleName(
      /^코카콜라 제로 355ml 48캔, 27,900원, 역대 최저, 살 각, /,
    );
  });

  it('updates the age as time passes', () => {
    jest.useFakeTimers({ now: new Date('2026-03-02T03:03:00Z') });
    render(<DealCard deal={buildDeal({ postedAt: '2026-03-02T03:00:00Z' })} />);
    expect(screen.getByText('뽐뿌 · 3분 전')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('뽐뿌 · 4분 전')).toBeOnTheScreen();
  });
});

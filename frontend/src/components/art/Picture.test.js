import { fireEvent, render, screen } from '@testing-library/react-native';
import { GiftBox, RiceBowl } from './categoryDrawings';
import { Drinks, Produce, Supplement } from './foodDrawings';
import { Picture } from './Picture';
import { selectTile } from './tiles';

const ITEM = { imageUrl: null, category: 'food', name: '햇반' };
const HIDDEN = { includeHiddenElements: true };

describe('Picture', () => {
  it('draws a tile when there is no picture', () => {
    render(<Picture item={ITEM} size={84} />);

    expect(screen.getByTestId('category-tile', HIDDEN)).toBeOnTheScreen();
  });

  it('replaces a picture that fails to load with a tile', () => {
    render(<Picture item={{ ...ITEM, imageUrl: 'https://images.example/1.jpg' }} size={84} />);
    expect(screen.queryByTestId('category-tile', HIDDEN)).toBeNull();

    fireEvent(screen.getByTestId('picture-image', HIDDEN), 'error', { nativeEvent: {} });

    expect(screen.getByTestId('category-tile', HIDDEN)).toBeOnTheScreen();
  });
});

describe('selectTile', () => {
  it("prefers a deal's tags to the words of its name", () => {
    const deal = { category: 'food', name: '콜라겐 젤리 30포', tags: ['뉴트리원', '영양제'] };

    expect(selectTile(deal).Drawing).toBe(Supplement);
  });

  it.each([
    ['경북 부사 사과 2kg', Produce],
    ['사과 주스 1L', Drinks],
    ['흙당근 주스용 5kg', Produce],
    ['새우 볶음밥 10팩', RiceBowl],
    ['햇반 210g 36개', RiceBowl],
  ])('picks the food drawing that suits "%s"', (name, expectedDrawing) => {
    expect(selectTile({ category: 'food', name }).Drawing).toBe(expectedDrawing);
  });

  it('falls back to the tile of "etc" for an unknown category', () => {
    expect(selectTile({ category: 'books', name: '소설' }).Drawing).toBe(GiftBox);
  });
});

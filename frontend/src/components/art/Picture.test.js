import { fireEvent, render, screen } from '@testing-library/react-native';
import { GiftBox, RiceBowl } from './categoryDrawings';
import { Drinks, Produce, Supplement } from './foodDrawings';
import { Picture } from './Picture';
import { selectTile } from './tiles';

const HIDDEN = { includeHiddenElements: true };

describe('Picture', () => {
  it('draws a tile when there is no picture', () => {
    render(<Picture uri={null} category="food" />);

    expect(screen.getByTestId('category-tile', HIDDEN)).toBeOnTheScreen();
  });

  it('replaces a picture that fails to load with a tile', () => {
    render(<Picture uri="https://images.example/1.jpg" category="food" />);
    expect(screen.queryByTestId('category-tile', HIDDEN)).toBeNull();

    fireEvent(screen.getByTestId('picture-image', HIDDEN), 'error', { nativeEvent: {} });

    expect(screen.getByTestId('category-tile', HIDDEN)).toBeOnTheScreen();
  });
});

describe('selectTile', () => {
  it.each([
    ['경북 부사 사과 2kg', Produce],
    ['사과 주스 1L', Drinks],
    ['저분자 콜라겐 30포', Supplement],
    ['새우 볶음밥 10팩', RiceBowl],
    ['햇반 210g 36개', RiceBowl],
  ])('picks the food drawing that suits "%s"', (name, expectedDrawing) => {
    expect(selectTile('food', name).Drawing).toBe(expectedDrawing);
  });

  it('falls back to the tile of "etc" for an unknown category', () => {
    expect(selectTile('books').Drawing).toBe(GiftBox);
  });
});

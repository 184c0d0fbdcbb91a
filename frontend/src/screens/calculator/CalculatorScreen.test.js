import { screen, userEvent } from '@testing-library/react-native';
import { pressByRole } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import { CalculatorScreen } from './CalculatorScreen';

const params = { price: 27900, count: 48, unitSize: 355, unit: 'ml' };

describe('CalculatorScreen', () => {
  it('starts with the deal that opened it', async () => {
    await renderScreen(CalculatorScreen, { params });
    expect(screen.getByText('100ml당 164원')).toBeVisible();
  });

  it('prices by the piece without a size', async () => {
    await renderScreen(CalculatorScreen, { params });
    await userEvent.press(screen.getAllByRole('tab', { name: '개' })[0]);
    expect(screen.getByText('개당 581원')).toBeVisible();
  });

  it('offers at most five rows', async () => {
    await renderScreen(CalculatorScreen);
    await pressByRole('button', '상품 추가');
    await pressByRole('button', '상품 추가');
    await pressByRole('button', '상품 추가');
    expect(screen.getAllByTestId('calculator-row')).toHaveLength(5);
    expect(screen.queryByRole('button', { name: '상품 추가' })).toBeNull();
  });

  it('removes the chosen row', async () => {
    await renderScreen(CalculatorScreen, { params });
    await pressByRole('button', '상품 1 삭제');
    expect(screen.getByLabelText('상품 1 가격')).toHaveDisplayValue('');
  });

  it('explains text that is not a number', async () => {
    await renderScreen(CalculatorScreen);
    await userEvent.type(screen.getByLabelText('상품 1 가격'), '1.2.3');
    expect(await screen.findByText('숫자로 입력해 주세요.')).toBeVisible();
  });
});

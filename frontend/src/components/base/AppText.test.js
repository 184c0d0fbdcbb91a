import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

describe('AppText', () => {
  it.each([
    ['body', 2],
    ['priceLarge', 1.25],
  ])('lets the system enlarge %s by at most %d', (variant, expectedScale) => {
    render(<AppText variant={variant}>259,000원</AppText>);

    expect(screen.getByText('259,000원')).toHaveProp('maxFontSizeMultiplier', expectedScale);
  });
});

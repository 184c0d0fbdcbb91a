import { act, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { renderElement, renderScreen } from '../../test/render';
import { AppText } from '../components/base/AppText';
import { setThemePreference } from '../stores/themeStore';

describe('AppProviders', () => {
  it('applies the theme that the user chose', async () => {
    await renderElement(<AppText>본문</AppText>);

    await act(async () => setThemePreference('dark'));

    expect(screen.getByText('본문')).toHaveStyle({ color: '#F5F5F5' });
  });

  it('offers a restart after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(noop);
    let isBroken = true;
    await renderScreen(() => {
      if (isBroken) throw new Error('Render failed');
      return <AppText>본문</AppText>;
    });
    consoleError.mockRestore();

    isBroken = false;
    await userEvent.press(screen.getByRole('button', { name: '다시 시작' }));

    expect(await screen.findByText('본문')).toBeOnTheScreen();
  });
});

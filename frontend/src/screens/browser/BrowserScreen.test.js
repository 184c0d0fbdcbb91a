import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Linking, View } from 'react-native';
import { itOnAndroid, pressHardwareBack } from '../../../test/hardwareBack';
import { renderScreen } from '../../../test/render';
import { navigationRef } from '../../navigation/navigationRef';
import { WebPageViewer } from '../../services/device/WebPageViewer';
import { BrowserScreen } from './BrowserScreen';

function renderBrowser({ url = 'https://www.shop.example/1', PageViewer = WebPageViewer } = {}) {
  return renderScreen(BrowserScreen, { params: { url }, services: { PageViewer } });
}

const getWebView = () => screen.getByTestId('web-view');
const requestUrl = (url) =>
  act(async () => getWebView().props.onShouldStartLoadWithRequest({ url }));
const navigateTo = (url) =>
  fireEventAsync(getWebView(), 'navigationStateChange', { url, canGoBack: true });

describe('BrowserScreen', () => {
  beforeEach(() => Linking.openURL.mockReset());

  it('shows the host of the current page', async () => {
    await renderBrowser();

    await navigateTo('https://pay.example/checkout');

    expect(screen.getByText('pay.example')).toBeOnTheScreen();
  });

  it('refuses an initial URL that is not a web address', async () => {
    await renderBrowser({ url: 'javascript:alert(1)' });

    expect(screen.getByText('열 수 없는 주소예요')).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('blocks a navigation to a file', async () => {
    await renderBrowser();

    expect(await requestUrl('file:///data/app')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('passes a payment link to its app', async () => {
    await renderBrowser();

    expect(await requestUrl('kakaotalk://pay')).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith('kakaotalk://pay');
  });

  describe.each(['coupang://product?id=1', 'market://details?id=shop.app'])('for %s', (url) => {
    it('opens no app unasked', async () => {
      await renderBrowser();

      expect(await requestUrl(url)).toBe(false);
      expect(Linking.openURL).not.toHaveBeenCalled();
    });

    it('opens the app once the user confirms', async () => {
      await renderBrowser();
      await requestUrl(url);

      await userEvent.press(screen.getByRole('button', { name: '앱 열기' }));

      expect(Linking.openURL).toHaveBeenCalledWith(url);
    });
  });

  it('says when the payment app is not installed', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler'));
    await renderBrowser();

    await requestUrl('kakaotalk://pay');

    expect(screen.getByText('필요한 앱이 설치되어 있지 않아요.')).toBeOnTheScreen();
  });

  it('retries at the page that failed', async () => {
    await renderBrowser();
    await navigateTo('https://shop.example/cart');
    await fireEventAsync(getWebView(), 'error');

    await userEvent.press(screen.getByRole('button', { name: '다시 시도' }));

    expect(getWebView()).toHaveProp('source', { uri: 'https://shop.example/cart' });
  });

  it('leaves the edge swipe to the page once it has a history', async () => {
    await renderBrowser();

    await navigateTo('https://shop.example/cart');

    expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
  });

  itOnAndroid('goes back within the page on the back button', async () => {
    const goBack = jest.fn();
    function PageViewer({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ goBack }));
      return <View testID="viewer" {...props} />;
    }
    await renderBrowser({ PageViewer });
    await fireEventAsync(screen.getByTestId('viewer'), 'navigate', {
      url: 'https://shop.example/cart',
      canGoBack: true,
    });

    await pressHardwareBack();

    expect(goBack).toHaveBeenCalledTimes(1);
  });
});

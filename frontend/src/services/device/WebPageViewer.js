import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { browserStrings } from '../../constants/strings/browser';
import { showToast } from '../../stores/toastStore';
import { canLoadInPage, isWebUrl, parseCheckoutAppLink } from '../../utils/pageLinks';
import { openExternalUrl } from './openExternalUrl';

// WebView passes any URL outside its whitelist to the system, so every URL has to be inside it
// for `handleRequest` to decide.
const ALL_ORIGINS = ['*'];

function openCheckoutApp(url) {
  const link = parseCheckoutAppLink(url);
  if (!link) return;

  const openApp = () => openExternalUrl(link.appUrl, link.storeUrl);
  if (link.needsConfirmation) {
    showToast(browserStrings.confirmOpenApp, { label: browserStrings.openApp, onPress: openApp });
  } else {
    openApp();
  }
}

function handleRequest({ url }) {
  if (canLoadInPage(url)) return true;
  openCheckoutApp(url);
  return false;
}

/** Displays `url`. `ref` offers `goBack()`, and `onNavigate` receives `{ url, canGoBack }`. */
export function WebPageViewer({ ref, url, onNavigate, onProgress, onError }) {
  const webViewRef = useRef(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current.goBack() }));

  function openWindowInPlace({ nativeEvent: { targetUrl } }) {
    if (isWebUrl(targetUrl)) {
      webViewRef.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
    } else {
      openCheckoutApp(targetUrl);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      testID="web-view"
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      onShouldStartLoadWithRequest={handleRequest}
      onOpenWindow={openWindowInPlace}
      onNavigationStateChange={(page) => isWebUrl(page.url) && onNavigate(page)}
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

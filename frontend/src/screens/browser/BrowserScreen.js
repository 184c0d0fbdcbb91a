import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { StateView } from '../../components/states/StateView';
import { browserStrings } from '../../constants/strings/browser';
import { commonStrings } from '../../constants/strings/common';
import { screenTitles } from '../../constants/strings/navigation';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { isWebUrl } from '../../utils/pageLinks';
import { BrowserToolbar } from './BrowserToolbar';

/** While `canGoBack`, the back button and the edge swipe go to the previous page. */
function usePageHistory(canGoBack, goBack) {
  const navigation = useNavigation();

  useHardwareBack(useIsFocused() && canGoBack, goBack);
  useEffect(() => {
    // The stack's swipe starts at the same edge as the web view's, and would close the screen.
    navigation.setOptions({ gestureEnabled: Platform.OS === 'ios' && !canGoBack });
  }, [navigation, canGoBack]);
}

function WebPage({ header, url }) {
  const { PageViewer } = useServices();
  const viewerRef = useRef(null);
  const [initialUrl, setInitialUrl] = useState(url);
  const [page, setPage] = useState({ url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const canGoBack = page.canGoBack && !hasFailed;
  const goBack = () => viewerRef.current.goBack();
  usePageHistory(canGoBack, goBack);

  // A viewer whose process has died cannot reload, so a retry mounts a new one at the last page.
  function remountViewer() {
    setInitialUrl(page.url);
    setHasFailed(false);
  }

  return (
    <Screen
      header={header}
      footer={
        <BrowserToolbar
          url={page.url}
          progress={hasFailed ? 1 : progress}
          canGoBack={canGoBack}
          onGoBack={goBack}
        />
      }
    >
      {hasFailed ? (
        <StateView
          illustration="error"
          title={browserStrings.loadFailedTitle}
          message={browserStrings.loadFailedMessage}
          action={{ label: commonStrings.retry, onPress: remountViewer }}
        />
      ) : (
        <PageViewer
          ref={viewerRef}
          url={initialUrl}
          onNavigate={setPage}
          onProgress={setProgress}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}

export function BrowserScreen({ route }) {
  const { url, title } = route.params;
  const header = <StackHeader title={title ?? screenTitles.browser} isModal />;

  if (isWebUrl(url)) return <WebPage key={url} header={header} url={url} />;
  return (
    <Screen header={header}>
      <StateView illustration="error" title={browserStrings.invalidUrl} />
    </Screen>
  );
}

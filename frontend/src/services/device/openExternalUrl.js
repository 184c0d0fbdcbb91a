import { Linking } from 'react-native';
import { browserStrings } from '../../constants/strings/browser';
import { showToast } from '../../stores/toastStore';

/** Opens `url` in another app. When none handles it, says so and offers `storeUrl` if given. */
export async function openExternalUrl(url, storeUrl) {
  try {
    await Linking.openURL(url);
  } catch {
    const installAction = {
      label: browserStrings.install,
      onPress: () => openExternalUrl(storeUrl),
    };
    showToast(browserStrings.appNotInstalled, storeUrl ? installAction : undefined);
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { showToast } from '@salgak/frontend/src/stores/toastStore';
import { TextInput } from 'react-native';
import { FakePageViewer } from './FakePageViewer';

/** Replaces each entry of `deviceServices` with one that works in a browser. */
export const browserServices = {
  PageViewer: FakePageViewer,
  openExternalUrl: () => showToast('휴대폰에서는 다른 앱으로 열려요.'),
  shareSheet: {
    shareText: async (message) => showToast(message),
    shareView: async () => showToast('휴대폰에서는 이미지 공유 창이 열려요.'),
  },
  SheetTextInput: TextInput,
  tokenStore: AsyncStorage,
};

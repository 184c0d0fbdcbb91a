import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const FILE_SCHEME = 'file://';

export const shareSheet = {
  shareText: (message) => Share.share({ message }),

  async shareView(viewRef) {
    const location = await captureRef(viewRef, { format: 'png' });
    // iOS returns a bare path, and expo-sharing takes a file URL.
    const fileUrl = location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
    await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' });
  },
};

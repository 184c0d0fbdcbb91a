import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { openExternalUrl } from './openExternalUrl';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import { WebPageViewer } from './WebPageViewer';

/** The adapters that need a phone. Screens reach them through `useServices`. */
export const deviceServices = {
  PageViewer: WebPageViewer,
  openExternalUrl,
  shareSheet,
  SheetTextInput: BottomSheetTextInput,
  tokenStore,
};

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the floating tab bar, or else the home bar, covers on this screen. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

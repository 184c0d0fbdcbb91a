import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares a test only under the Android preset. */
export function itOnAndroid(title, testFunction) {
  if (Platform.OS === 'android') it(title, testFunction);
}

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

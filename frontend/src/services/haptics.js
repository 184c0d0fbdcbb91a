import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { noop } from 'es-toolkit';

export function playHapticTick() {
  // The call rejects on hardware without a vibration motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

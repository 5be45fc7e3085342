import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A phone without a vibration motor rejects, and the tap has worked all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

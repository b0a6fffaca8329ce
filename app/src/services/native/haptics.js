import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

export const createHaptics = () => ({
  playTap: () => trigger(HapticFeedbackTypes.impactLight),
  playSuccess: () => trigger(HapticFeedbackTypes.notificationSuccess),
  playWarning: () =>
    trigger(HapticFeedbackTypes.notificationWarning, {
      enableVibrateFallback: true,
    }),
});

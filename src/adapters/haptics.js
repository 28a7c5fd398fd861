import { Vibration } from 'react-native';

// iOS ignores the duration and vibrates for about 400 ms.
const VIBRATION_DURATION_MS = 80;

export const createHaptics = () => ({
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
});

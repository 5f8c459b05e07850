import { Vibration } from 'react-native';
import type { VibrationService } from '../services';

/** iOS ignores the duration and always vibrates for about 400 ms. */
const VIBRATION_DURATION_MS = 700;

export const nativeVibrationService: VibrationService = {
  vibrateDevice: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};

import type { VibrationService } from '../../src/services';

export interface FakeVibrationService extends VibrationService {
  getVibrationCount(): number;
}

export function createFakeVibrationService(): FakeVibrationService {
  let vibrationCount = 0;
  return {
    vibrateDevice() {
      vibrationCount += 1;
    },
    getVibrationCount: () => vibrationCount,
  };
}

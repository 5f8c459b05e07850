import { createStop } from '../../../../dev/testing/factories';
import {
  DEFAULT_TRAVEL_OPTIONS,
  countActiveOptions,
  toggleMode,
} from '../travelOptions';
import type { Mode } from '../../types';

function createOptions(excludedModes: Mode[], extraTransferMinutes = 0) {
  return { ...DEFAULT_TRAVEL_OPTIONS, excludedModes, extraTransferMinutes };
}

test('toggleMode adds an included mode to excludedModes in a fixed order', () => {
  expect(toggleMode(createOptions(['ferry']), 'bus')).toEqual(
    createOptions(['bus', 'ferry']),
  );
});

test('toggleMode includes an excluded mode again', () => {
  expect(toggleMode(createOptions(['bus']), 'bus')).toEqual(createOptions([]));
});

test('toggleMode returns null for the last included mode', () => {
  expect(
    toggleMode(createOptions(['bus', 'tram', 'metro', 'ferry']), 'train'),
  ).toBeNull();
});

test('countActiveOptions counts modes, transfer time and via once each', () => {
  expect(
    countActiveOptions(createOptions(['bus', 'tram'], 5), createStop()),
  ).toBe(3);
});

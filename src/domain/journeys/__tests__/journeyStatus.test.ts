import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createTransferJourney } from '../../../../dev/testing/journeyFactories';
import { getJourneyStatus } from '../journeyStatus';
import type { TransitLeg } from '../../types';

const TIGHT_ARRIVAL = { arrExpected: createIsoTime('10:01') };
const LATE_ARRIVAL = { arrExpected: createIsoTime('10:07') };
const PLATFORM_CHANGE = { platform: '7a', plannedPlatform: '5' };

function getStatusKind(
  tram: Partial<TransitLeg>,
  train: Partial<TransitLeg>,
  clockTime = '09:30',
) {
  return getJourneyStatus(
    createTransferJourney(tram, train).legs,
    parseTestTime(clockTime),
  )?.kind;
}

describe('getJourneyStatus', () => {
  test('returns no status for a journey that runs as planned', () => {
    expect(getStatusKind({}, {})).toBeUndefined();
  });

  test.each([
    ['platformChange', {}, PLATFORM_CHANGE],
    ['tightTransfer', TIGHT_ARRIVAL, PLATFORM_CHANGE],
    ['missedTransfer', LATE_ARRIVAL, PLATFORM_CHANGE],
    ['alightingSkipped', LATE_ARRIVAL, { isToSkipped: true }],
    ['cancelled', { isFromSkipped: true }, { cancelled: true }],
  ])('returns %s as the most serious status', (expectedKind, tram, train) => {
    expect(getStatusKind(tram, train)).toBe(expectedKind);
  });

  test('drops a tight transfer after the connecting vehicle has left', () => {
    expect(getStatusKind(TIGHT_ARRIVAL, {}, '10:06')).toBeUndefined();
  });

  test('keeps a missed transfer after the connecting vehicle has left', () => {
    expect(getStatusKind(LATE_ARRIVAL, {}, '10:06')).toBe('missedTransfer');
  });

  test('ignores a skipped stop at which the traveller stays seated', () => {
    expect(
      getStatusKind(
        { isToSkipped: true },
        { isFromSkipped: true, isStaySeated: true },
      ),
    ).toBeUndefined();
  });
});

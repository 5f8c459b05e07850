import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  createDirectJourney,
  createTransferJourney,
} from '../../../../dev/testing/journeyFactories';
import { isJourneyFeasible } from '../journeyStatus';
import { applyAlternative, findRecoveryPoint } from '../recovery';
import type { Journey } from '../../types';

const missedTransferJourney = createTransferJourney({
  arrExpected: createIsoTime('10:07'),
});

function summarizePoint(journey: Journey, clockTime: string) {
  const point = findRecoveryPoint(journey, parseTestTime(clockTime));
  return (
    point && {
      label: point.location.label,
      time: point.time,
      legCount: point.retainedLegs.length,
    }
  );
}

describe('findRecoveryPoint', () => {
  test('returns null for a feasible journey', () => {
    expect(summarizePoint(createTransferJourney(), '09:30')).toBeNull();
  });

  test('returns null for an expired journey', () => {
    expect(summarizePoint(missedTransferJourney, '12:00')).toBeNull();
  });

  test('returns the alighting stop and its expected time for a missed transfer', () => {
    expect(summarizePoint(missedTransferJourney, '09:50')).toEqual({
      label: 'Centraal Station',
      time: parseTestTime('10:07'),
      legCount: 2,
    });
  });

  test('returns time null once the traveller has reached the stop', () => {
    expect(summarizePoint(missedTransferJourney, '10:10')?.time).toBeNull();
  });

  test('returns the previous alighting stop for a cancelled connection', () => {
    expect(
      summarizePoint(createTransferJourney({}, { cancelled: true }), '09:30'),
    ).toEqual({
      label: 'Centraal Station',
      time: parseTestTime('10:00'),
      legCount: 2,
    });
  });

  test('returns the origin when the first vehicle is cancelled before the departure', () => {
    expect(
      summarizePoint(createTransferJourney({ cancelled: true }), '09:30'),
    ).toEqual({
      label: 'Kerkstraat 1, Amsterdam',
      time: parseTestTime('09:42'),
      legCount: 0,
    });
  });

  test('returns the boarding stop when the first vehicle skips it after the departure', () => {
    expect(
      summarizePoint(createTransferJourney({ isFromSkipped: true }), '09:44'),
    ).toEqual({
      label: 'Leidseplein',
      time: parseTestTime('09:45'),
      legCount: 0,
    });
  });

  test('returns the last served stop when the boarded vehicle skips the alighting stop', () => {
    expect(
      summarizePoint(createTransferJourney({ isToSkipped: true }), '09:48'),
    ).toEqual({ label: 'Dam', time: parseTestTime('09:55'), legCount: 2 });
  });

  test('uses the first blocking status, not the most serious one', () => {
    const journey = createTransferJourney(
      { isFromSkipped: true },
      { cancelled: true },
    );

    expect(summarizePoint(journey, '09:30')?.legCount).toBe(0);
  });
});

describe('applyAlternative', () => {
  const alternative = {
    ...createDirectJourney('10:20', '10:47'),
  };

  function recoverJourney(journey: Journey, clockTime: string) {
    return applyAlternative(
      journey,
      findRecoveryPoint(journey, parseTestTime(clockTime))!,
      alternative,
    );
  }

  test('joins the retained legs and the alternative', () => {
    expect(recoverJourney(missedTransferJourney, '09:50')).toMatchObject({
      departure: createIsoTime('09:42'),
      arrival: createIsoTime('10:47'),
      transfers: 1,
    });
  });

  test('returns a feasible journey after a skipped alighting stop', () => {
    const { legs } = recoverJourney(
      createTransferJourney({ isToSkipped: true }),
      '09:48',
    );

    expect(isJourneyFeasible(legs)).toBe(true);
  });

  test('returns the alternative when no leg is retained', () => {
    expect(
      recoverJourney(createTransferJourney({ cancelled: true }), '09:30'),
    ).toBe(alternative);
  });
});

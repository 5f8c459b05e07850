import {
  getLegDepartureTime,
  isTransitLeg,
} from '../../src/domain/journeys/leg';
import { createFallback } from '../../src/domain/recovery/fallbacks';
import { correctFirstWalk } from '../../src/domain/recovery/firstWalk';
import { createAlternative } from '../../src/domain/recovery/recovery';
import { createRecoveryPoint } from '../../src/domain/recovery/recoveryPoints';
import type { Leg } from '../../src/domain/types';
import { formatClockTime } from '../../src/i18n/formatTime';
import { createTestJourney, createTransitLeg } from '../testing/factories';
import { RECORDING_TIME } from './recordingServer';
import { replayPlan } from './replayRecording';

const tramLeg = createTransitLeg({
  to: { stopId: 'nl_stoparea:624445', lat: 52.008033, lon: 4.356982 },
  depPlanned: '2026-10-09T06:20:00Z',
  arrPlanned: '2026-10-09T06:32:00Z',
});

function formatBoardingTime(legs: Leg[]) {
  return formatClockTime(getLegDepartureTime(legs.find(isTransitLeg)!));
}

test.each([
  ['coordinates', '08:36', 0],
  ['coordinates', '08:40', 5],
  ['stop-id', '08:36', 0],
])(
  'plan-recovery-by-%s first offers a walk to the %s with %i extra transfer minutes',
  async (name, expectedTime, extraTransferMinutes) => {
    const journey = createTestJourney([tramLeg]);
    const point = createRecoveryPoint(journey, [tramLeg]);
    const page = await replayPlan(
      `motis-options/plan-recovery-by-${name}.json`,
    );

    const [{ legs }] = page.journeys
      .map(result => correctFirstWalk(result, point.location, 'normal'))
      .flatMap(
        result =>
          createAlternative(
            journey,
            point,
            result,
            extraTransferMinutes,
            RECORDING_TIME,
          ) ?? [],
      );

    expect([legs[0].mode, formatBoardingTime(legs)]).toEqual([
      'walk',
      expectedTime,
    ]);
  },
);

test('plan-single-fallback gives the 08:36 as the fallback of the 08:32', async () => {
  const missedLeg = createTransitLeg({ depPlanned: '2026-10-09T06:32:00Z' });
  const page = await replayPlan('motis-options/plan-single-fallback.json', {
    isEarliestOnly: true,
  });

  const { legs } = createFallback(missedLeg, page.journeys, RECORDING_TIME);

  expect(formatBoardingTime(legs)).toBe('08:36');
});

import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../../../../dev/testing/factories';
import { buildJourneySteps } from '../../../domain/journeys/journeySteps';
import { buildWatchJourney } from '../buildWatchJourney';

const nextLegTimes = {
  depPlanned: createIsoTime('10:32'),
  arrPlanned: createIsoTime('10:50'),
};

function buildFromLegs(...legFields) {
  return buildWatchJourney(createTestJourney(legFields.map(createTransitLeg)));
}

describe('buildWatchJourney', () => {
  const journey = createTestJourney([
    createWalkLeg({ toName: 'Amsterdam Centraal' }),
    createTransitLeg(),
    createWalkLeg({ toName: 'Domplein 9' }),
  ]);

  test('describes each step from the first walk to the arrival', () => {
    const { steps } = buildWatchJourney(journey);
    expect(steps.map(step => [step.timeText, step.text, step.caption])).toEqual(
      [
        ['09:57', 'Loop naar Amsterdam Centraal', '3 min lopen'],
        ['10:00', 'Intercity naar Nijmegen', 'vanaf Amsterdam Centraal'],
        ['10:27', 'Uitstappen: Utrecht Centraal', null],
        ['10:30', 'Aankomst: Domplein 9', '3 min lopen'],
      ],
    );
  });

  test("uses the intervals of the phone's steps", () => {
    const { steps } = buildWatchJourney(journey);
    expect(
      steps.map(step => [step.startEpochSeconds, step.endEpochSeconds]),
    ).toEqual(
      buildJourneySteps(journey).map(step => [
        step.startTime / 1000,
        step.endTime / 1000,
      ]),
    );
  });

  test('names the date instead of a relative day', () => {
    expect(buildWatchJourney(journey).timeText).toBe('vr 8 jan 09:57 – 10:30');
  });

  test('returns "Spoor 7a (was 5)" for a changed platform', () => {
    expect(
      buildFromLegs({ platform: '7a', plannedPlatform: '5' }).steps[0],
    ).toMatchObject({
      platformText: 'Spoor 7a (was 5)',
      hasPlatformChanged: true,
    });
  });

  test('returns the planned times with their delays', () => {
    const { steps } = buildFromLegs({
      depExpected: createIsoTime('10:04'),
      arrExpected: createIsoTime('10:29'),
    });
    expect(steps).toMatchObject([
      { timeText: '10:00', delayText: '+4' },
      { timeText: '10:27', delayText: '+2' },
    ]);
  });

  test('marks a cancelled leg and its journey', () => {
    expect(buildFromLegs({ cancelled: true })).toMatchObject({
      warningText: 'Dit reisadvies vervalt',
      steps: [{ warningText: 'Rijdt niet' }, { warningText: 'Rijdt niet' }],
    });
  });

  test('marks a skipped stop', () => {
    expect(
      buildFromLegs({ isToSkipped: true }).steps.map(step => step.warningText),
    ).toEqual([null, 'Stopt niet in Utrecht Centraal']);
  });

  test('warns of a missed transfer on the journey and on the boarding step', () => {
    const { warningText, steps } = buildFromLegs(
      { arrExpected: createIsoTime('10:34') },
      nextLegTimes,
    );
    expect(warningText).toBe('Overstap waarschijnlijk niet haalbaar');
    expect(steps[2].warningText).toBe(warningText);
  });

  test('warns of a tight transfer only on the boarding step', () => {
    const { warningText, steps } = buildFromLegs(
      { arrExpected: createIsoTime('10:31') },
      nextLegTimes,
    );
    expect(warningText).toBeNull();
    expect(steps[2].warningText).toBe('Krappe overstap · 1 min');
  });

  test('returns "Blijf zitten" when bus 3 continues as bus 4', () => {
    const bus = { mode: 'bus', trainCategory: null };
    const { steps } = buildFromLegs(
      { ...bus, line: '3' },
      { ...bus, ...nextLegTimes, line: '4', isStaySeated: true },
    );
    expect(steps[1]).toMatchObject({
      text: 'Blijf zitten',
      caption: 'verder als Bus 4 naar Nijmegen',
    });
  });
});

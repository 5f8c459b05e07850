import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildJourneySteps } from '../../../domain/guidance/journeySteps';
import { buildWatchJourney } from '../buildWatchJourney';

const nextLegTimes = {
  depPlanned: createIsoTime('10:32'),
  arrPlanned: createIsoTime('10:50'),
};

function buildJourney(journey) {
  return buildWatchJourney(
    journey,
    { places: [], travelOptions: [] },
    parseTestTime('09:58'),
  );
}

function buildJourneyFromLegs(...legFields) {
  return buildJourney(createTestJourney(legFields.map(createTransitLeg)));
}

describe('buildWatchJourney', () => {
  const journey = createTestJourney([
    createWalkLeg({ toName: 'Amsterdam Centraal' }),
    createTransitLeg(),
    createWalkLeg({ toName: 'Domplein 9' }),
  ]);

  test('describes each step from the first walk to the arrival', () => {
    const { steps } = buildJourney(journey);
    expect(steps.map(step => [step.timeText, step.text, step.caption])).toEqual(
      [
        ['09:57', 'Loop naar Amsterdam Centraal', '3 min lopen · 220 m'],
        ['10:00', 'Intercity naar Nijmegen', 'vanaf Amsterdam Centraal'],
        ['10:27', 'Uitstappen: Utrecht Centraal', null],
        ['10:30', 'Aankomst: Domplein 9', '3 min lopen · 220 m'],
      ],
    );
  });

  test("uses the intervals of the phone's steps", () => {
    const { steps } = buildJourney(journey);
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
    expect(buildJourney(journey).timeText).toBe('vr 8 jan 09:57 – 10:30');
  });

  test('returns "Spoor 7a (was 5)" for a changed platform', () => {
    expect(
      buildJourneyFromLegs({ platform: '7a', plannedPlatform: '5' }).steps[0],
    ).toMatchObject({
      platform: { text: 'Spoor 7a (was 5)', hasChanged: true },
    });
  });

  test('returns the planned times with their delays', () => {
    const { steps } = buildJourneyFromLegs({
      depExpected: createIsoTime('10:04'),
      arrExpected: createIsoTime('10:29'),
    });
    expect(steps).toMatchObject([
      { timeText: '10:00', delayText: '+4' },
      { timeText: '10:27', delayText: '+2' },
    ]);
  });

  test('marks a cancelled leg and its journey', () => {
    expect(buildJourneyFromLegs({ cancelled: true })).toMatchObject({
      warningText: 'Dit reisadvies vervalt',
      steps: [
        { warningText: 'Intercity rijdt niet' },
        { warningText: 'Intercity rijdt niet' },
      ],
    });
  });

  test('names the first stop instead of the current location', () => {
    const from = createLocation({ type: 'gps', label: 'Huidige locatie' });
    expect(buildJourney({ ...journey, from }).caption).toBe(
      'vanaf Amsterdam Centraal',
    );
  });

  test('gives only the boarding step a badge', () => {
    expect(buildJourney(journey).steps.map(step => step.badge?.text)).toEqual([
      undefined,
      'IC',
      undefined,
      undefined,
    ]);
  });

  test('marks a bike leg', () => {
    const legs = [createWalkLeg({ mode: 'bike' }), createTransitLeg()];
    expect(buildJourney(createTestJourney(legs)).steps[0]).toMatchObject({
      streetMode: 'bike',
      text: 'Fiets naar station Leidseplein',
    });
  });

  test('gives a walk its expected time and no delay', () => {
    const legs = [
      createTransitLeg({ arrExpected: createIsoTime('10:31') }),
      createWalkLeg(),
    ];
    expect(buildJourney(createTestJourney(legs)).steps.at(-1)).toMatchObject({
      timeText: '10:34',
      delayText: null,
    });
  });

  test('counts down to the expected time', () => {
    const { steps } = buildJourneyFromLegs({
      depExpected: createIsoTime('10:04'),
    });
    expect(steps[0].countdownEpochSeconds).toBe(parseTestTime('10:04') / 1000);
  });

  test('alerts only before getting off', () => {
    expect(
      buildJourneyFromLegs({}).steps.map(step => step.alertEpochSeconds),
    ).toEqual([null, parseTestTime('10:24') / 1000]);
  });

  test('has no delay, countdown or alert for a cancelled leg', () => {
    const { steps } = buildJourneyFromLegs({
      cancelled: true,
      depExpected: createIsoTime('10:04'),
    });
    const expectedStep = {
      delayText: null,
      countdownEpochSeconds: null,
      alertEpochSeconds: null,
    };
    expect(steps).toMatchObject([expectedStep, expectedStep]);
  });

  test('names a boarding condition', () => {
    expect(
      buildJourneyFromLegs({ isReservationRequired: true }).steps[0].noteText,
    ).toBe('Reserveren verplicht');
  });

  test('marks a skipped stop', () => {
    expect(
      buildJourneyFromLegs({ isToSkipped: true }).steps.map(
        step => step.warningText,
      ),
    ).toEqual([null, 'Stopt niet in Utrecht Centraal']);
  });

  test('warns of a missed transfer on the journey and on the boarding step', () => {
    const { warningText, steps } = buildJourneyFromLegs(
      { arrExpected: createIsoTime('10:34') },
      nextLegTimes,
    );
    expect(warningText).toBe('Overstap waarschijnlijk niet haalbaar');
    expect(steps[2].warningText).toBe(warningText);
  });

  test('warns of a tight transfer only on the boarding step', () => {
    const { warningText, steps } = buildJourneyFromLegs(
      { arrExpected: createIsoTime('10:31') },
      nextLegTimes,
    );
    expect(warningText).toBeNull();
    expect(steps[2].noteText).toBe('Krappe overstap · 1 min over');
  });

  test('returns "Blijf zitten" when bus 3 continues as bus 4', () => {
    const bus = { mode: 'bus', trainCategory: null };
    const { steps } = buildJourneyFromLegs(
      { ...bus, line: '3' },
      { ...bus, ...nextLegTimes, line: '4', isStaySeated: true },
    );
    expect(steps[1]).toMatchObject({
      text: 'Blijf zitten',
      caption: 'Vanaf Amsterdam Centraal verder als Bus 4 naar Nijmegen',
    });
  });
});

import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { createTestPlace } from '../../../../dev/testing/planFactories';
import { DAY_MS } from '../../time/time';
import {
  createCommuteSearch,
  getCommutePlaces,
  selectCommute,
  selectCommuteJourneys,
} from '../commute';

const home = createTestPlace('home', createLocation());
const work = createTestPlace('work', createLocation({ lat: 52.5 }));
const school = createTestPlace('school', createLocation({ lat: 52.6 }));
const LOCATIONS = {
  home: home.location,
  work: work.location,
  school: school.location,
  elsewhere: createLocation({ lat: 52.7 }),
  unknown: null,
};
const MONDAY_MORNING = parseTestTime('08:00') + 3 * DAY_MS;

test.each([
  ['home', '04:30', home, work, parseTestTime('08:00'), false],
  ['home', '07:30', home, work, null, true],
  ['home', '21:30', home, work, MONDAY_MORNING, false],
  ['work', '08:50', work, home, parseTestTime('17:00'), false],
  ['work', '12:30', work, home, null, true],
  ['work', '00:30', work, home, null, true],
  ['school', '14:00', school, home, null, true],
  ['elsewhere', '08:20', null, home, null, false],
  ['elsewhere', '23:00', null, home, null, true],
  ['unknown', '11:59', home, work, null, true],
  ['unknown', '12:00', work, home, parseTestTime('17:00'), false],
  ['unknown', '17:20', work, home, null, true],
  ['unknown', '21:30', home, work, MONDAY_MORNING, false],
])(
  'selectCommute with position %s on Friday %s',
  (name, clockTime, origin, destination, time, isPlausible) => {
    const position = LOCATIONS[name] && {
      ...LOCATIONS[name],
      accuracyMeters: 10,
    };
    expect(
      selectCommute(
        getCommutePlaces([home, school, work]),
        position,
        parseTestTime(clockTime),
      ),
    ).toEqual({ origin, destination, time, isPlausible });
  },
);

test('selectCommute plans for Monday on Saturday morning', () => {
  const now = parseTestTime('07:30') + DAY_MS;
  expect(
    selectCommute(getCommutePlaces([home, school]), null, now),
  ).toMatchObject({
    destination: school,
    time: MONDAY_MORNING,
  });
});

test.each([
  ['only home', [home]],
  ['no home', [work, school]],
  ['work at home', [home, createTestPlace('work', home.location)]],
])('getCommutePlaces returns null with %s', (_name, places) => {
  expect(getCommutePlaces(places)).toBeNull();
});

describe('createCommuteSearch for the way home', () => {
  const commute = { origin: work, destination: home, time: null };
  const ride = createWalkLeg({ mode: 'bike', toName: 'Amsterdam Centraal' });
  const savedJourneys = [createTestJourney([ride, createTransitLeg()])];
  const now = parseTestTime('17:00');

  test('ends at the stop where the bike was left', () => {
    expect(
      createCommuteSearch(commute, savedJourneys, now).parkedBikeLeg.fromName,
    ).toBe('Amsterdam Centraal');
  });

  test('has no parked bike after a saved journey back home', () => {
    const journeyHome = {
      ...createDirectJourney('13:00', '13:30'),
      from: work.location,
      to: home.location,
    };

    expect(
      createCommuteSearch(commute, [...savedJourneys, journeyHome], now)
        .parkedBikeLeg,
    ).toBeUndefined();
  });

  test.each([
    ['bike', 'work'],
    [undefined, 'school'],
  ])('starts at work with mode %s after a ride to %s', (expectedMode, slot) => {
    const journey = createTestJourney([ride], { to: LOCATIONS[slot] });

    expect(createCommuteSearch(commute, [journey], now).streetModes.from).toBe(
      expectedMode,
    );
  });

  test.each([-1, 1])(
    'ignores a saved journey that is %i days old',
    dayCount => {
      expect(
        createCommuteSearch(commute, savedJourneys, now + dayCount * DAY_MS)
          .parkedBikeLeg,
      ).toBeUndefined();
    },
  );
});

describe('selectCommuteJourneys', () => {
  test('returns three journeys, without a departed or an overtaken one', () => {
    const journeys = [
      ['09:50', '10:20'],
      ['10:00', '10:45'],
      ['10:05', '10:35'],
      ['10:20', '10:50'],
      ['10:35', '11:05'],
      ['10:50', '11:20'],
    ].map(times => createDirectJourney(...times));
    expect(selectCommuteJourneys(journeys, parseTestTime('09:58'))).toEqual(
      journeys.slice(2, 5),
    );
  });

  test('starts a walk for the whole way now', () => {
    const walk = createTestJourney([createWalkLeg()]);
    expect(selectCommuteJourneys([walk], parseTestTime('10:01'))).toMatchObject(
      [{ departure: createIsoTime('10:01'), arrival: createIsoTime('10:04') }],
    );
  });
});

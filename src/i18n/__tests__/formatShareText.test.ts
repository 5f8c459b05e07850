import {
  createIsoTime,
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../dev/testing/factories';
import { formatArrivalText, formatShareText } from '../formatShareText';

const DEVICE_LOCATION = createLocation({
  type: 'gps',
  label: 'Huidige locatie',
});

test.each([
  [{ cancelled: true }, 'Intercity richting Nijmegen · Rijdt niet'],
  [{ isToSkipped: true }, '10:27 Utrecht Centraal · Stopt hier niet'],
  [
    { isReservationRequired: true },
    'Intercity richting Nijmegen · Reserveren verplicht',
  ],
])('formatShareText marks a leg with %j as "%s"', (overrides, expectedLine) => {
  const text = formatShareText(
    createTestJourney([createTransitLeg(overrides)]),
  );

  expect(text.split('\n')).toContain(expectedLine);
});

test.each([
  [createWalkLeg(), '3 min lopen naar Leidseplein · 220 m'],
  [
    createWalkLeg({
      mode: 'bike',
      walkMeters: 2400,
      parkingMinutes: 5,
      depPlanned: createIsoTime('09:46'),
    }),
    '9 min fietsen naar Leidseplein · 5 min stallen · 2,4 km',
  ],
])(
  'formatShareText gives the distance of street leg %#',
  (leg, expectedLine) => {
    const text = formatShareText(createTestJourney([leg, createTransitLeg()]));

    expect(text.split('\n')).toContain(expectedLine);
  },
);

test.each(['from', 'to'] as const)(
  'no shared text says "Huidige locatie" for a walk %s the device',
  end => {
    const journey = createTestJourney(
      [createWalkLeg({ [`${end}Name`]: DEVICE_LOCATION.label })],
      { [end]: DEVICE_LOCATION },
    );

    expect(
      formatShareText(journey) +
        formatArrivalText(journey, parseTestTime('09:58')),
    ).not.toContain('Huidige locatie');
  },
);

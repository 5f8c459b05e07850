import {
  createLocation,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
} from '../../../../dev/testing/factories';
import { appendBikeLeg } from '../bike';
import { calculateLegMinutes } from '../leg';

const BIKE_STOP = { stopId: 'delft', lat: 52.0065, lon: 4.3565 };
const bikeLeg = createWalkLeg({
  mode: 'bike',
  fromName: 'Delft',
  from: BIKE_STOP,
});

test.each([
  ['Station Delft', 200, [3]],
  ['Station Delft', 30, []],
  ['Delft', 200, []],
])(
  'an arrival at %s, %i m from a bike at Delft, has walks of %j minutes',
  (toName, distanceMeters, expectedMinutes) => {
    const to = { ...BIKE_STOP, lat: BIKE_STOP.lat + distanceMeters / 111_200 };
    const journey = createTestJourney([createTransitLeg({ toName, to })]);

    const { legs } = appendBikeLeg(
      journey,
      bikeLeg,
      createLocation(),
      'normal',
    );

    expect(
      legs.filter(leg => leg.mode === 'walk').map(calculateLegMinutes),
    ).toEqual(expectedMinutes);
  },
);

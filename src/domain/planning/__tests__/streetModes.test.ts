import { createLocation } from '../../../../dev/testing/factories';
import { createTestPlace } from '../../../../dev/testing/planFactories';
import { WALKING_MODES } from '../../journeys/bike';
import { createJourneySearch, CURRENT_LOCATION } from '../planForm';
import { findEndPlaces, resolveStreetModes, toggleBike } from '../streetModes';

const home = createTestPlace('home', createLocation({ lat: 52 }), 'bike');
const address = createLocation({ lat: 52.5 });
const stopAtHome = createLocation({ lat: 52.0002, type: 'stop', stopId: 'a' });

test.each([
  ['the place', home.location, null, 'bike'],
  [
    'a position 330 m from it',
    CURRENT_LOCATION,
    createLocation({ lat: 52.003 }),
    'bike',
  ],
  [
    'a position 1 km from it',
    CURRENT_LOCATION,
    createLocation({ lat: 52.01 }),
    'walk',
  ],
  ['the stop in front of it', stopAtHome, null, 'walk'],
])(
  'with a bike at home, a journey from %s',
  (_name, from, position, expectedMode) => {
    const search = createJourneySearch(from, address);
    expect(
      resolveStreetModes(search, findEndPlaces(search, [home], position)),
    ).toEqual({ from: expectedMode, to: 'walk' });
  },
);

test.each([
  [home.location, address, { from: 'bike', to: 'walk' }],
  [address, home.location, { from: 'walk', to: 'bike' }],
  [stopAtHome, address, { from: 'walk', to: 'bike' }],
])(
  'toggleBike puts the bike at the end where it is likely to be (%#)',
  (from, to, expectedModes) => {
    const search = createJourneySearch(from, to);
    expect(
      toggleBike(search, WALKING_MODES, findEndPlaces(search, [home], null)),
    ).toEqual(expectedModes);
  },
);

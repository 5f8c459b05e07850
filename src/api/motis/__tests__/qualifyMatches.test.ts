import { PROVIDER_PATHS } from '../../../../dev/testing/loopbackServer';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createAddressMatch,
  createStopMatch,
  DELFT,
  moveNorth,
} from './motisFactories';

const context = setUpProvider();

async function searchLabels(matches) {
  context.serveBody('geocode', matches);
  const results = await context.provider.searchLocations({
    text: 'zoektekst',
    scope: 'all',
  });
  return results.map(({ location }) => location.label);
}

function createBranches(distancesMeters, category = 'supermarket_14') {
  return distancesMeters.map(meters =>
    createAddressMatch({
      type: 'PLACE',
      name: 'Albert Heijn',
      street: undefined,
      houseNumber: undefined,
      category,
      ...moveNorth(DELFT, meters),
    }),
  );
}

function serveNearestStreets() {
  context.server.setHandler(
    PROVIDER_PATHS.reverseGeocode,
    ({ query }, response) => {
      const isAtDelft = query.place.startsWith(DELFT.lat.toFixed(5));
      const street = isAtDelft ? 'Markt' : 'Choorstraat';
      response.end(JSON.stringify([createAddressMatch({ street })]));
    },
  );
}

test.each([
  ['an address', createAddressMatch({ name: 'Kerkstraat 5' })],
  ['a stop', createStopMatch({ name: 'Kerkstraat', modes: ['BUS'] })],
])('%s in two towns of one name shows each province', async (_name, match) => {
  const matches = ['Zuid-Holland', 'Gelderland'].map((province, index) => ({
    ...match,
    ...moveNorth(DELFT, index * 70_000),
    id: `nl_${index}`,
    areas: [
      { name: province, adminLevel: 4 },
      { name: 'Rijswijk', adminLevel: 10 },
    ],
  }));

  expect(await searchLabels(matches)).toEqual([
    `${match.name}, Rijswijk (Zuid-Holland)`,
    `${match.name}, Rijswijk (Gelderland)`,
  ]);
});

test('branches 120 m apart show their streets', async () => {
  serveNearestStreets();

  expect(await searchLabels(createBranches([0, 120]))).toEqual([
    'Albert Heijn, Delft (Markt)',
    'Albert Heijn, Delft (Choorstraat)',
  ]);
});

test('the street of a branch is requested once', async () => {
  serveNearestStreets();

  await searchLabels(createBranches([0, 120]));
  await searchLabels(createBranches([0, 120]));

  expect(context.getQueries('reverseGeocode')).toHaveLength(2);
});

test('without their streets, branches show a compass point', async () => {
  context.serveBody('reverseGeocode', {}, 400);

  expect(await searchLabels(createBranches([0, 900]))).toEqual([
    'Albert Heijn, Delft (zuid)',
    'Albert Heijn, Delft (noord)',
  ]);
});

test('branches with one street and compass point still differ', async () => {
  serveNearestStreets();

  const labels = await searchLabels(createBranches([100, 300, 600, 900]));

  expect(new Set(labels).size).toBe(4);
});

test.each([
  ['two copies of one shop', createBranches([0, 20])],
  ['the entrances of one building', createBranches([0, 150, 300], 'rect')],
])('%s are one result', async (_name, matches) => {
  expect(await searchLabels(matches)).toEqual(['Albert Heijn, Delft']);
});

import { setUpProvider } from '../../http/__tests__/setUpProvider';
import { createPlace, DELFT, moveNorth } from './motisFactories';

const context = setUpProvider();

function createNearbyPlace(name, meters, modes = ['BUS']) {
  return createPlace({
    name,
    stopId: `nl_${meters}`,
    modes,
    ...moveNorth(DELFT, meters),
  });
}

function getNearbyStops(places) {
  context.serveBody('mapStops', places);
  return context.provider.getNearbyStops(DELFT, 1000);
}

test('getNearbyStops requests grouped stops in a box around the radius', async () => {
  await getNearbyStops([]);
  const [{ min, max, grouped }] = context.getQueries('mapStops');
  expect(`${min},${max}`.split(',').map(Number)).toEqual(
    [51.9975, 4.3419, 52.0155, 4.3711].map(degrees =>
      expect.closeTo(degrees, 3),
    ),
  );
  expect(grouped).toBe('true');
});

test('getNearbyStops returns the stops within the radius by distance', async () => {
  const stops = await getNearbyStops([
    createNearbyPlace('B', 900),
    createNearbyPlace('C', 1100),
    createNearbyPlace('A', 100),
  ]);
  expect(stops.map(stop => stop.name)).toEqual(['A', 'B']);
});

test('getNearbyStops omits stops without a known mode', async () => {
  expect(
    await getNearbyStops([
      createNearbyPlace('A', 10, []),
      createNearbyPlace('B', 20, ['HYPERLOOP']),
    ]),
  ).toEqual([]);
});

test('getNearbyStops merges two stops with one name that lie 30 m apart', async () => {
  const stops = await getNearbyStops([
    createNearbyPlace('Prinsenhof', 100, ['TRAM']),
    createNearbyPlace('Delft, Prinsenhof', 130),
  ]);
  expect(stops).toMatchObject([
    { name: 'Prinsenhof', town: 'Delft', modes: ['bus', 'tram'] },
  ]);
});

test('getNearbyStops keeps two stops with one name that lie 600 m apart', async () => {
  expect(
    await getNearbyStops([
      createNearbyPlace('Kerk', 100),
      createNearbyPlace('Kerk', 700),
    ]),
  ).toHaveLength(2);
});

test('a merged stop is the same for either order of the response', async () => {
  const places = [
    createNearbyPlace('Kerk', 100),
    createNearbyPlace('Kerk', 130),
  ];
  expect(await getNearbyStops(places)).toEqual(
    await getNearbyStops([...places].reverse()),
  );
});

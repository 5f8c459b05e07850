import { encodeUserData } from '../../../dev/fakes/encodeUserData';
import {
  createFavourite,
  createStop,
  createTestJourney,
  createTransitLeg,
} from '../../../dev/testing/factories';
import { createStopLocation } from '../../domain/places/stop';
import { loadUserData } from '..';
import { createTestStore } from './createTestStore';

function createStops(count) {
  return Array.from({ length: count }, (_, index) =>
    createStop({ id: `${index}`, name: `Halte ${index}` }),
  );
}

test('the first 3 favourites join the widgets', async () => {
  const { actions, getState } = createTestStore();
  await Promise.all(createStops(4).map(actions.addFavourite));
  expect(getState().favourites.map(({ inWidget }) => inWidget)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('addFavourite rejects the 21st favourite', async () => {
  const results = await Promise.all(
    createStops(21).map(createTestStore().actions.addFavourite),
  );
  expect(results.slice(19)).toEqual(['stored', 'limitReached']);
});

test('addFavourite accepts a distant stop that reuses a stored id', async () => {
  const { actions } = createTestStore(
    encodeUserData({ favourites: [createFavourite()] }),
  );
  expect(
    await actions.addFavourite(
      createStop({ name: 'Groningen', lat: 53.21, lon: 6.56 }),
    ),
  ).toBe('stored');
});

test('moveFavourite stores the new order', async () => {
  const { actions, storage } = createTestStore();
  await Promise.all(createStops(3).map(actions.addFavourite));
  await actions.moveFavourite(2, 0);
  const { favourites } = await loadUserData(storage);
  expect(favourites.map(({ stopId }) => stopId)).toEqual(['2', '0', '1']);
});

test('repairStopId changes only the id of a favourite', async () => {
  const favourite = createFavourite({ order: 7, inWidget: false });
  const { actions, storage } = createTestStore(
    encodeUserData({ favourites: [favourite] }),
  );
  await actions.repairStopId(createStop(), 'new-id');
  expect((await loadUserData(storage)).favourites).toEqual([
    { ...favourite, stopId: 'new-id' },
  ]);
});

test('repairStopId changes the id of a place', async () => {
  const { actions, getState } = createTestStore();
  await actions.setPlace({
    slot: 'work',
    location: createStopLocation(createStop()),
  });
  await actions.repairStopId(createStop(), 'new-id');
  expect(getState().places[0].location.stopId).toBe('new-id');
});

test('addRecentStop keeps the last 10 distinct stops, newest first', async () => {
  const { actions, getState } = createTestStore();
  const stops = createStops(12);
  await Promise.all([...stops, stops[5]].map(actions.addRecentStop));
  expect(
    getState()
      .recentStops.map(({ stopId }) => stopId)
      .join(),
  ).toBe('5,11,10,9,8,7,6,4,3,2');
});

test('two concurrent saves of one journey store it once', async () => {
  const { actions } = createTestStore();
  const results = await Promise.all(
    [createTestJourney(), createTestJourney()].map(actions.saveJourney),
  );
  expect(results).toEqual(['stored', 'duplicate']);
});

test('saveJourney rejects the 51st journey', async () => {
  const journeys = Array.from({ length: 51 }, (_, index) =>
    createTestJourney([createTransitLeg({ line: `${index}` })]),
  );
  const results = await Promise.all(
    journeys.map(createTestStore().actions.saveJourney),
  );
  expect(results.slice(49)).toEqual(['stored', 'limitReached']);
});

test('updateSavedJourney does not restore a removed journey', async () => {
  const journey = createTestJourney();
  const { actions, storage } = createTestStore(
    encodeUserData({ savedJourneys: [journey] }),
  );
  await Promise.all([
    actions.removeSavedJourneys([journey.id]),
    actions.updateSavedJourney(journey.id, () => journey),
  ]);
  expect(storage.getRecords()).toEqual({});
});

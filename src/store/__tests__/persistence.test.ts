import fc from 'fast-check';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { encodeUserData } from '../../../dev/fakes/encodeUserData';
import {
  createFavourite,
  createStop,
  createTestJourney,
  createTransitLeg,
} from '../../../dev/testing/factories';
import { createUserDataStore, EMPTY_USER_DATA, loadUserData } from '..';
import { createTestStore } from './createTestStore';
import formatVersion1 from './formatVersion1.json';
import formatVersion2 from './formatVersion2.json';

const storedJourney = createTestJourney();
const newJourney = createTestJourney([createTransitLeg({ line: 'SPR' })]);
const storedRecords = encodeUserData({
  savedJourneys: [storedJourney],
  favourites: [createFavourite({ inWidget: false })],
});

test.each(Object.entries(formatVersion1))(
  'the format version 1 record %s opens whole',
  async (key, record) => {
    const userData = await loadUserData(
      createFakeStorage({ [key]: JSON.stringify(record) }),
    );
    const expectedItem = { ...record.data };
    // Format 2 holds this id in the legs.
    delete expectedItem.itineraryIds;
    expect(Object.values(userData).flat()).toMatchObject([expectedItem]);
  },
);

test.each(Object.entries(formatVersion2))(
  'the format version 2 record %s opens unchanged',
  async (key, record) => {
    const userData = await loadUserData(
      createFakeStorage({ [key]: JSON.stringify(record) }),
    );

    expect(JSON.parse(encodeUserData(userData)[key])).toStrictEqual(record);
  },
);

test('the format version 2 fixture has every collection', () => {
  const collectionNames = Object.keys(formatVersion2).map(
    key => key.split('/')[1],
  );

  expect(new Set(collectionNames)).toEqual(
    new Set(Object.keys(EMPTY_USER_DATA)),
  );
});

test.each([
  [['itinerary-1'], 'itinerary-1'],
  [['itinerary-1', 'itinerary-2'], null],
])(
  'the format 1 itineraryIds %j give each transit leg the itineraryId %s',
  async (itineraryIds, expectedId) => {
    const [key, { data }] = Object.entries(formatVersion1).find(
      ([, record]) => record.data.legs,
    );
    const { savedJourneys } = await loadUserData(
      createFakeStorage({
        [key]: JSON.stringify({ version: 1, data: { ...data, itineraryIds } }),
      }),
    );
    expect(savedJourneys[0].legs.find(leg => leg.tripId).itineraryId).toBe(
      expectedId,
    );
  },
);

test('loadUserData reverses encodeUserData for any text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async text => {
      const userData = {
        favourites: [createFavourite({ stopId: text, stopName: text })],
        savedJourneys: [
          createTestJourney([
            createTransitLeg({
              toName: text,
              geometry: { points: text, precision: 6 },
            }),
          ]),
        ],
      };
      expect(
        await loadUserData(createFakeStorage(encodeUserData(userData))),
      ).toMatchObject(userData);
    }),
    { seed: 1 },
  );
});

describe.each([
  ['a truncated record', '{"version":1,"data":{"id":"'],
  ['a record with missing fields', '{"version":1,"data":{}}'],
  [
    'a record from a newer version',
    JSON.stringify({ version: 3, data: newJourney }),
  ],
])('%s', (_, json) => {
  const key = 'userData/savedJourneys/unreadable';
  const records = { ...storedRecords, [key]: json };

  test('does not hide the other records', async () => {
    const { savedJourneys } = await loadUserData(createFakeStorage(records));
    expect(savedJourneys).toEqual([storedJourney]);
  });

  test('stays in storage when its collection changes', async () => {
    const { storage, actions } = createTestStore(records);
    await actions.removeSavedJourneys([storedJourney.id]);
    expect(storage.getRecords()[key]).toBe(json);
  });
});

test('a save during hydration keeps the stored journeys', async () => {
  const { storage, actions } = createTestStore(storedRecords);
  await actions.saveJourney(newJourney);
  expect((await loadUserData(storage)).savedJourneys).toHaveLength(2);
});

test('a failed write resolves with writeFailed and leaves the state unchanged', async () => {
  const { storage, actions, getState } = createTestStore(storedRecords);
  storage.setWritesFailing(true);
  expect(await actions.saveJourney(newJourney)).toBe('writeFailed');
  expect(getState().savedJourneys).toEqual([storedJourney]);
});

test('a failed replacement keeps the previous record', async () => {
  const { storage, actions } = createTestStore(storedRecords);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await actions.updateSavedJourney(storedJourney.id, () => newJourney);
  expect(storage.getRecords()).toEqual(storedRecords);
});

test('nothing is written while storage cannot be read', async () => {
  const storage = createFakeStorage(storedRecords);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Locked'));
  const store = createUserDataStore({ storage, clock: createFakeClock() });
  await store.getState().actions.addFavourite(createStop());
  expect(storage.getRecords()).toEqual(storedRecords);
});

test('an update repeats a failed hydration', async () => {
  const storage = createFakeStorage(storedRecords);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
  const store = createUserDataStore({ storage, clock: createFakeClock() });
  await store.getState().actions.saveJourney(newJourney);
  expect(store.getState().savedJourneys).toHaveLength(2);
});

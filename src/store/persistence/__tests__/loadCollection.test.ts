import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { encodeUserData } from '../../../../dev/fakes/encodeUserData';
import {
  createFavourite,
  createTestJourney,
} from '../../../../dev/testing/factories';
import { loadCollection } from '../userDataStorage';

const favourites = [createFavourite()];
const records = encodeUserData({
  favourites,
  savedJourneys: [createTestJourney()],
});

test('loadCollection returns the items of the collection', async () => {
  expect(
    await loadCollection(createFakeStorage(records), 'favourites'),
  ).toEqual(favourites);
});

test('loadCollection reads no record of another collection', async () => {
  const storage = createFakeStorage(records);
  const getMany = jest.spyOn(storage, 'getMany');

  await loadCollection(storage, 'favourites');

  const expectedKeys = Object.keys(encodeUserData({ favourites }));
  expect(getMany.mock.calls).toEqual([[expectedKeys]]);
});

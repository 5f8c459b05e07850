import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nativeStorage } from '../nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('nativeStorage reads the records of the database "zometeen"', async () => {
  await createAsyncStorage('zometeen').setItem('stored', 'value');

  expect(await nativeStorage.getMany(['stored', 'missing'])).toEqual({
    stored: 'value',
    missing: null,
  });
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

/** Names the database file; another name would start with empty storage. */
const DATABASE_NAME = 'zometeen';

export const nativeStorage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);

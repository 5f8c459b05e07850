import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { formatIsoTime } from '../domain/time/time';
import type { Services } from '../services/Services';
import {
  createFavouriteActions,
  type FavouriteActions,
} from './actions/favouriteActions';
import {
  createPreferenceActions,
  type PreferenceActions,
} from './actions/preferenceActions';
import {
  createRecentActions,
  type RecentActions,
} from './actions/recentActions';
import {
  createSavedJourneyActions,
  type SavedJourneyActions,
} from './actions/savedJourneyActions';
import {
  createStopRepairActions,
  type StopRepairActions,
} from './actions/stopRepairActions';
import { createTaskQueue } from './createTaskQueue';
import { sortItems } from './persistence/collections';
import {
  loadUserData,
  writeCollectionChanges,
} from './persistence/userDataStorage';
import {
  EMPTY_USER_DATA,
  type UpdateCollection,
  type UserData,
} from './UserData';

export type UserDataActions = FavouriteActions &
  PreferenceActions &
  RecentActions &
  SavedJourneyActions &
  StopRepairActions & {
    /** Resolves once the hydration and all earlier updates have ended. */
    waitForUpdates(): Promise<void>;
  };

export interface UserDataState extends UserData {
  hydrationStatus: 'pending' | 'hydrated' | 'failed';
  /** A new object for each error, so that each one is reported. */
  storageError: { operation: 'read' | 'write' } | null;
  actions: UserDataActions;
}

export type UserDataStore = StoreApi<UserDataState>;

/**
 * Creates the store and starts its hydration. Updates run one at a time, after
 * hydration, and change the state only once storage has accepted them.
 */
export function createUserDataStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): UserDataStore {
  async function hydrateState(): Promise<void> {
    try {
      const userData = await loadUserData(storage);
      store.setState({ ...userData, hydrationStatus: 'hydrated' });
    } catch {
      store.setState({ hydrationStatus: 'failed' });
    }
  }

  const applyUpdate: UpdateCollection = async (name, getNextItems) => {
    if (store.getState().hydrationStatus === 'failed') {
      await hydrateState();
    }
    if (store.getState().hydrationStatus === 'failed') {
      return 'writeFailed';
    }

    const userData: UserData = store.getState();
    const items = userData[name];
    const nextItems = getNextItems(items);
    if (typeof nextItems === 'string') {
      return nextItems;
    }

    try {
      await writeCollectionChanges(storage, name, items, nextItems);
    } catch {
      // An update of several records can fail after its first record.
      await hydrateState();
      return 'writeFailed';
    }
    if (!shallow(items, nextItems)) {
      store.setState({ [name]: sortItems(name, nextItems) });
    }
    return 'stored';
  };

  const enqueueTask = createTaskQueue();
  // For writes that the traveller did not ask for.
  const updateCollectionSilently: UpdateCollection = (name, getNextItems) =>
    enqueueTask(() => applyUpdate(name, getNextItems));

  function reportStorageError(): void {
    const isReadable = store.getState().hydrationStatus === 'hydrated';
    store.setState({
      storageError: { operation: isReadable ? 'write' : 'read' },
    });
  }

  const updateCollection: UpdateCollection = async (name, getNextItems) => {
    const result = await updateCollectionSilently(name, getNextItems);
    if (result === 'writeFailed') {
      reportStorageError();
    }
    return result;
  };

  const getIsoTime = (): string => formatIsoTime(clock.getCurrentTime());

  const store = createStore<UserDataState>(() => ({
    ...EMPTY_USER_DATA,
    hydrationStatus: 'pending',
    storageError: null,
    actions: {
      ...createFavouriteActions(updateCollection),
      ...createPreferenceActions(updateCollection, getIsoTime),
      ...createRecentActions(
        updateCollection,
        updateCollectionSilently,
        getIsoTime,
      ),
      ...createSavedJourneyActions(
        updateCollection,
        updateCollectionSilently,
        getIsoTime,
      ),
      ...createStopRepairActions(updateCollectionSilently),
      waitForUpdates: () => enqueueTask(async () => {}),
    },
  }));
  void enqueueTask(async () => {
    await hydrateState();
    if (store.getState().hydrationStatus === 'failed') {
      reportStorageError();
    }
  });

  return store;
}

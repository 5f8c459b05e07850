import { SNAPSHOT_KEY } from '../../companion';
import type { SharedStore } from '../../services';
import NativeSharedStore from './specs/NativeSharedStore';

export const nativeSharedStore: SharedStore = {
  // A promise that Objective-C resolves with nil yields undefined.
  readItem: async key => (await NativeSharedStore.readItem(key)) ?? null,
  async writeItem(key, json) {
    await NativeSharedStore.writeItem(key, json);
    // The widgets draw only the snapshot, and the system limits their redraws.
    if (key === SNAPSHOT_KEY) {
      await NativeSharedStore.reloadWidgets();
    }
  },
  hasWidgets: () => NativeSharedStore.hasWidgets(),
};

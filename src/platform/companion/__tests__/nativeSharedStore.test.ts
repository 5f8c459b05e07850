import { sharedStoreModule } from './nativeModuleMocks';
import { nativeSharedStore } from '../nativeSharedStore';

beforeEach(() => jest.clearAllMocks());

describe('nativeSharedStore', () => {
  test('readItem returns null when the module resolves undefined', async () => {
    expect(await nativeSharedStore.readItem('widgetSnapshot')).toBeNull();
  });

  test.each([
    ['widgetSnapshot', 1],
    ['widgetConfiguration', 0],
  ])(
    'writeItem stores %s and reloads the widgets %i times',
    async (key, reloadCount) => {
      await nativeSharedStore.writeItem(key, '{}');
      expect(sharedStoreModule.writeItem).toHaveBeenCalledWith(key, '{}');
      expect(sharedStoreModule.reloadWidgets).toHaveBeenCalledTimes(
        reloadCount,
      );
    },
  );
});

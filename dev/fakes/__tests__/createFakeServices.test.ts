import { createFakePushGateway } from '../createFakePushGateway';
import { createFakeServices } from '../createFakeServices';

test('the provider rejects with kind network while the device is offline', async () => {
  const { travelProvider } = createFakeServices({ isOffline: true });

  await expect(travelProvider.getDisruptions('active')).rejects.toMatchObject({
    kind: 'network',
  });
});

test('the provider responds again after setOnline(true)', async () => {
  const { networkMonitor, travelProvider } = createFakeServices({
    isOffline: true,
  });

  networkMonitor.setOnline(true);

  expect(
    (await travelProvider.getDisruptions('active')).disruptions,
  ).not.toHaveLength(0);
});

test('requestPermission prompts only while the status is requestable', async () => {
  const { permissionService } = createFakeServices();
  permissionService.setPromptResult('contacts', 'blocked');

  await permissionService.requestPermission('contacts');
  await permissionService.requestPermission('contacts');

  expect(permissionService.getPromptCount('contacts')).toBe(1);
});

test('getCurrentPosition fails with permissionDenied without the permission', async () => {
  const { locationService } = createFakeServices();

  expect((await locationService.getCurrentPosition()).errorKind).toBe(
    'permissionDenied',
  );
});

test('the position option grants the location permission', async () => {
  const position = { lat: 52.09, lon: 5.11 };
  const { locationService } = createFakeServices({ position });

  expect(await locationService.getCurrentPosition()).toMatchObject({
    position,
  });
});

test('a failing write leaves the stored record unchanged', async () => {
  const { storage } = createFakeServices({ storageRecords: { key: 'old' } });
  storage.setWritesFailing(true);

  await expect(storage.setItem('key', 'new')).rejects.toThrow('key');

  expect(storage.getRecords()).toEqual({ key: 'old' });
});

test('the push gateway delivers messages until the listener unsubscribes', () => {
  const gateway = createFakePushGateway();
  const listener = jest.fn();
  const message = { title: 'Storing', body: 'Geen treinen' };
  const unsubscribe = gateway.onMessage(listener);

  gateway.deliverMessage(message);
  unsubscribe();
  gateway.deliverMessage(message);

  expect(listener.mock.calls).toEqual([[message]]);
});

import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';

const FILLED_FIELD = 'Van, Huidige locatie';

async function renderEmptyOrigin(options = {}) {
  const app = await renderApp(options);
  await app.runSteps([{ press: 'Van en naar omwisselen' }]);
  return app;
}

test('a fresh install starts from the current location, without a prompt', async () => {
  const { services } = await renderApp();

  expect(screen.getByLabelText(FILLED_FIELD)).toBeOnTheScreen();
  expect(services.permissionService.getPromptCount('location')).toBe(0);
});

test('the chip prompts once and then fills From', async () => {
  const { services, runSteps } = await renderEmptyOrigin();

  await runSteps([{ press: 'Huidige locatie' }]);

  expect(await screen.findByLabelText(FILLED_FIELD)).toBeOnTheScreen();
  expect(services.permissionService.getPromptCount('location')).toBe(1);
});

test('after a declined prompt, the sheet requests the permission again', async () => {
  const { services, runSteps } = await renderEmptyOrigin();
  services.permissionService.setPromptResult('location', 'requestable');
  await runSteps([
    { press: 'Huidige locatie' },
    { waitFor: 'Locatie toestaan' },
  ]);

  services.permissionService.setPromptResult('location', 'granted');
  await runSteps([{ press: 'Locatie toestaan' }]);

  expect(await screen.findByLabelText(FILLED_FIELD)).toBeOnTheScreen();
});

test('a blocked permission leaves From empty and offers the system settings', async () => {
  const { services, runSteps } = await renderEmptyOrigin({
    permissions: { location: 'blocked' },
  });

  await runSteps([
    { press: 'Huidige locatie' },
    { press: 'Open instellingen' },
  ]);

  expect(services.permissionService.getOpenSettingsCount()).toBe(1);
  expect(screen.queryByLabelText(FILLED_FIELD)).toBeNull();
});

test('a permission granted in the system settings fills From on return', async () => {
  const { runSteps, updateServices } = await renderEmptyOrigin({
    permissions: { location: 'blocked' },
  });
  await runSteps([
    { press: 'Huidige locatie' },
    { press: 'Open instellingen' },
  ]);

  await updateServices(({ appStateMonitor, permissionService }) => {
    appStateMonitor.setActive(false);
    permissionService.setStatus('location', 'granted');
    appStateMonitor.setActive(true);
  });

  expect(await screen.findByLabelText(FILLED_FIELD)).toBeOnTheScreen();
  expect(screen.queryByText('Open instellingen')).toBeNull();
});

test('a granted permission with location services off gives their message', async () => {
  const { services, runSteps } = await renderEmptyOrigin();
  services.locationService.setErrorKind('servicesDisabled');

  await runSteps([{ press: 'Huidige locatie' }]);

  expect(
    await screen.findByText('Je telefoon deelt geen locatie'),
  ).toBeOnTheScreen();
});

test('a retry after a position timeout fills From', async () => {
  const { services, runSteps } = await renderEmptyOrigin();
  services.locationService.setErrorKind('timeout');
  await runSteps([
    { press: 'Huidige locatie' },
    { waitFor: 'Locatie niet gevonden' },
  ]);

  services.locationService.setPosition({ lat: 52.09, lon: 5.11 });
  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByLabelText(FILLED_FIELD)).toBeOnTheScreen();
});

test('a late position does not replace an origin that was chosen meanwhile', async () => {
  const { services, runSteps, advanceClock } = await renderEmptyOrigin();
  const result = {
    position: { lat: 52.09, lon: 5.11, accuracyMeters: 10 },
    errorKind: null,
  };
  jest
    .spyOn(services.locationService, 'getCurrentPosition')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(() => resolve(result), 9000)),
    );

  await runSteps([
    { press: 'Huidige locatie' },
    { press: /^Van,/ },
    { type: 'artis', into: 'Zoek een adres of halte' },
    { press: /^Artis, Plek/ },
  ]);
  await advanceClock(9000);

  expect(screen.getByLabelText('Van, Artis, Amsterdam')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTabLink } from '../../../domain/links';

const link = createTabLink('nearby');

function renderDeniedNearby() {
  return renderApp({ link, permissions: { location: 'blocked' } });
}

test('the permission prompt follows the opening of Nearby', async () => {
  const { runSteps, services } = await renderApp();
  expect(services.permissionService.getPromptCount('location')).toBe(0);

  await runSteps([{ press: 'Dichtbij' }, { waitFor: 'Leidseplein' }]);

  expect(services.permissionService.getPromptCount('location')).toBe(1);
});

test('a dismissed prompt is not repeated when Nearby opens again', async () => {
  const { runSteps, services } = await renderApp({
    link,
    configure: ({ permissionService }) =>
      permissionService.setPromptResult('location', 'requestable'),
  });

  await runSteps([
    { press: 'Vertrek' },
    { press: 'Dichtbij' },
    { waitFor: 'Locatie toestaan' },
  ]);

  expect(services.permissionService.getPromptCount('location')).toBe(1);
});

test('Nearby offers to open the system settings when location is denied', async () => {
  const { runSteps, services } = await renderDeniedNearby();

  await runSteps([{ press: 'Open instellingen' }]);

  expect(services.permissionService.getOpenSettingsCount()).toBe(1);
});

test('Nearby lists stops after location was granted in the system settings', async () => {
  const { runSteps } = await renderDeniedNearby();

  await runSteps([
    { run: services => services.appStateMonitor.setActive(false) },
    {
      run: services =>
        services.permissionService.setStatus('location', 'granted'),
    },
    { run: services => services.appStateMonitor.setActive(true) },
  ]);

  expect(await screen.findByText('Leidseplein')).toBeOnTheScreen();
});

test('"Zoek een halte" opens the stop search', async () => {
  const { runSteps } = await renderDeniedNearby();

  await runSteps([{ press: 'Zoek een halte' }]);

  expect(screen.getByLabelText('Zoek een halte of station')).toBeOnTheScreen();
});

test('the retry button restarts positioning after a timeout', async () => {
  const { runSteps } = await renderApp({
    link,
    configure: ({ locationService }) =>
      jest
        .spyOn(locationService, 'watchPosition')
        .mockImplementationOnce(listener => {
          listener({ position: null, errorKind: 'timeout' });
          return () => {};
        }),
  });

  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByText('Leidseplein')).toBeOnTheScreen();
});

test.each([
  [10, 0],
  [2000, 1],
])(
  'an accuracy of %i m shows %i warnings',
  async (accuracyMeters, expectedCount) => {
    await renderApp({
      link,
      position: { lat: 52.3657, lon: 4.8815, accuracyMeters },
    });

    expect(screen.queryAllByText(/^Je locatie is niet precies/)).toHaveLength(
      expectedCount,
    );
  },
);

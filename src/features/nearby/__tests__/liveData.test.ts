import { screen, within } from '@testing-library/react-native';
import { createFavourite } from '../../../../dev/testing/factories';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { createTabLink } from '../../../domain/links';
import { MAX_LIVE_AGE_MS, MINUTE_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import { getRowLabels, renderNearby } from './renderNearby';

const link = createTabLink('nearby');
const OFFLINE_BANNER = 'Offline · gegevens van 09:58';
const DISCONNECT = {
  run: services => services.networkMonitor.setOnline(false),
};

function setResponseMode(mode) {
  return { run: services => services.travelProvider.setResponseMode(mode) };
}

/** Returns a `configure` callback that cancels tram 2 in the responses of one method. */
function cancelTram(methodName) {
  return ({ travelProvider }) => {
    const getRows = travelProvider[methodName];
    travelProvider[methodName] = async request => {
      const response = await getRows(request);
      const departures = response.departures.map(row => ({
        ...row,
        cancelled: row.line === '2',
      }));
      return { ...response, departures };
    };
  };
}

test('the departures are requested before the stops have arrived', async () => {
  const { services } = await renderNearby({
    configure: ({ travelProvider }) => {
      travelProvider.setResponseMode('pending');
      jest.spyOn(travelProvider, 'getAreaDepartures');
    },
  });

  expect(services.travelProvider.getAreaDepartures).toHaveBeenCalled();
});

test('a poll is one request for all stops', async () => {
  const { advanceClock, services } = await renderNearby();
  const requests = ['getAreaDepartures', 'getDepartures'].map(name =>
    jest.spyOn(services.travelProvider, name),
  );

  await advanceClock(4 * LIVE_REFRESH_INTERVAL_MS);

  expect(requests.map(({ mock }) => mock.calls.length)).toEqual([4, 0]);
});

test('one failed poll raises no banner', async () => {
  const { advanceClock, runSteps } = await renderNearby();

  await runSteps([setResponseMode('failing')]);
  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(screen.queryByText(/gegevens van/)).toBeNull();
});

test('failed polls raise the banner, outside the list, once the data is no longer live', async () => {
  const { advanceClock, runSteps } = await renderNearby();

  await runSteps([setResponseMode('failing')]);
  await advanceClock(MAX_LIVE_AGE_MS);

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(
    within(screen.getByTestId('nearby-stop-list')).queryByText(OFFLINE_BANNER),
  ).toBeNull();
  expect(screen.queryByTestId('live-mark')).toBeNull();
});

test('a stop whose request fails is marked alone', async () => {
  await renderNearby({
    configure: ({ travelProvider }) => {
      const { getAreaDepartures } = travelProvider;
      travelProvider.getAreaDepartures = request =>
        request.radiusMeters > 1000
          ? Promise.reject(new ProviderError('timeout', 'Simulated timeout'))
          : getAreaDepartures(request);
    },
  });

  expect(getRowLabels()[0]).toMatch(/^Leidseplein.*Tram 2 naar/);
  expect(
    screen.getByLabelText(/^Vijzelgracht.*Vertrektijden niet geladen$/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Opnieuw proberen')).toBeNull();
});

test('after a return, old rows show their age until the refresh arrives', async () => {
  const { runSteps } = await renderNearby();

  await runSteps([
    { press: 'Bewaard' },
    setResponseMode('pending'),
    { run: ({ clock }) => clock.advanceTime(10 * MINUTE_MS) },
    { press: 'Dichtbij' },
  ]);

  expect(screen.getByText('Niet live · gegevens van 09:58')).toBeOnTheScreen();
});

test('a favourite card shows a cancellation that only Nearby has received', async () => {
  const { runSteps } = await renderNearby({
    userData: { favourites: [createFavourite()] },
    configure: cancelTram('getAreaDepartures'),
  });

  await runSteps([DISCONNECT, { press: 'Vertrek' }]);

  expect(
    screen.getByLabelText(
      /^Leidseplein, Amsterdam.*Tram 2 naar [^.]*rijdt niet/,
    ),
  ).toBeOnTheScreen();
});

test('Nearby shows a cancellation that only a board has received', async () => {
  const { runSteps } = await renderNearby({
    configure: cancelTram('getDepartures'),
  });

  await runSteps([
    { press: /^Leidseplein, 200 m/ },
    { waitFor: 'Rijdt niet' },
    DISCONNECT,
    { press: 'Dichtbij', index: -1 },
    { waitFor: / lopen\. / },
  ]);

  expect(getRowLabels()[0]).toMatch(/Tram 2 naar Nieuw Sloten[^.]*rijdt niet/);
});

test('the stops and their rows persist across an offline restart', async () => {
  const { advanceClock, restartApp, runSteps } = await renderNearby();
  await advanceClock(LIVE_REFRESH_INTERVAL_MS);
  const expectedLabels = getRowLabels();

  await runSteps([
    { run: services => services.appStateMonitor.setActive(false) },
    DISCONNECT,
    { run: services => services.appStateMonitor.setActive(true) },
  ]);
  await restartApp(link);

  expect(getRowLabels()).toEqual(expectedLabels);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('clearing the recent stops clears the list, also without a recent stop', async () => {
  const { runSteps, services } = await renderNearby();

  await runSteps([
    DISCONNECT,
    { press: 'Instellingen' },
    { press: /^Recente haltes wissen/ },
  ]);

  const records = await services.storage.getMany(
    await services.storage.getAllKeys(),
  );
  expect(JSON.stringify(records)).not.toContain('Leidseplein');
  await runSteps([
    { run: () => services.deepLinkService.openLink(link) },
    { waitFor: 'Je bent offline' },
  ]);
  expect(screen.queryByLabelText(/ lopen/)).toBeNull();
});

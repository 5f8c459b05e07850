import { fireEvent, screen } from '@testing-library/react-native';
import { searchLocations } from '../../../../dev/fakes/travel/search';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { advanceClock } from '../../../../dev/testing/advanceClock';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { createTabLink } from '../../../domain/links';
import { DAY_MS } from '../../../domain/time/time';

const DEBOUNCE_DELAY_MS = 250;

async function openSearch(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.runSteps([{ press: /^Naar,/ }]);
  return {
    ...app,
    searchSpy: jest.spyOn(app.services.travelProvider, 'searchLocations'),
  };
}

async function enterText(text: string, pauseMs = DEBOUNCE_DELAY_MS) {
  fireEvent.changeText(screen.getByLabelText('Zoek een adres of halte'), text);
  await advanceClock(pauseMs);
}

test('the search starts at 2 characters', async () => {
  const { searchSpy } = await openSearch();

  await enterText('u');
  await enterText('ut');

  expect(searchSpy.mock.calls.map(([{ text }]) => text)).toEqual(['ut']);
});

test('continuous typing sends one request', async () => {
  const { searchSpy } = await openSearch();

  await enterText('go', 100);
  await enterText('gou', 100);
  await enterText('gouda');

  expect(searchSpy.mock.calls.map(([{ text }]) => text)).toEqual(['gouda']);
});

test('texts that differ in case and spaces share one request', async () => {
  const { searchSpy } = await openSearch();

  await enterText('utrecht dom');
  await enterText(' Utrecht  DOM ');

  expect(searchSpy).toHaveBeenCalledTimes(1);
});

test('while the next request is pending, only rows that still match stay, with progress', async () => {
  const { services } = await openSearch();
  await enterText('dom');

  services.travelProvider.setResponseMode('pending');
  await enterText('domp');

  expect(screen.getByText('Domplein 9')).toBeOnTheScreen();
  expect(screen.queryByText('Domtoren')).toBeNull();
  expect(screen.getByLabelText('Bezig met laden')).toBeOnTheScreen();
});

test.each([
  ['plan', [{ press: /^Naar,/ }], 'Zoek een adres of halte'],
  ['departures', [], 'Zoek een halte of station'],
])(
  'on the %s tab, a corrected text replaces "Niets gevonden" with progress',
  async (tab, openingSteps, fieldLabel) => {
    const { services, runSteps } = await renderApp({
      link: createTabLink(tab),
    });
    await runSteps([
      ...openingSteps,
      { type: 'neuxx', into: fieldLabel },
      { waitFor: 'Niets gevonden' },
    ]);

    services.travelProvider.setResponseMode('pending');
    fireEvent.changeText(screen.getByLabelText(fieldLabel), 'neude');

    expect(screen.queryByText('Niets gevonden')).toBeNull();
    expect(await screen.findByLabelText('Bezig met laden')).toBeOnTheScreen();
  },
);

test('a week after the first start, a station code is found offline', async () => {
  const { services, restartApp, runSteps } = await renderApp();
  services.clock.advanceTime(7 * DAY_MS);
  await runSteps([{ run: () => services.networkMonitor.setOnline(false) }]);
  await restartApp();
  await runSteps([{ press: /^Naar,/ }]);

  await enterText('rtd', 0);

  expect(screen.getByText('Rotterdam Centraal')).toBeOnTheScreen();
});

test('the station list is not requested again after a week', async () => {
  const { services, restartApp, runSteps } = await renderApp();
  const stationsSpy = jest.spyOn(services.travelProvider, 'getStations');
  services.clock.advanceTime(7 * DAY_MS);
  await restartApp();
  await runSteps([{ press: /^Naar,/ }]);

  await enterText('ut');

  expect(stationsSpy).not.toHaveBeenCalled();
});

test('the request has a rounded position when location access is granted', async () => {
  const { searchSpy } = await openSearch({
    permissions: { location: 'granted' },
    position: { lat: 52.0909, lon: 5.1215 },
  });

  await enterText('markt', 50);
  await advanceClock(DEBOUNCE_DELAY_MS);

  expect(searchSpy.mock.lastCall[0].position).toEqual({
    lat: 52.09,
    lon: 5.12,
  });
});

test('a search does not ask for location access', async () => {
  const { services } = await openSearch();

  await enterText('markt');

  expect(services.permissionService.getStatus('location')).toBe('requestable');
});

test('a late response to an earlier text does not replace the latest results', async () => {
  const { searchSpy } = await openSearch();
  searchSpy.mockImplementationOnce(
    request =>
      new Promise(resolve =>
        setTimeout(() => resolve(searchLocations(request)), 2000),
      ),
  );

  await enterText('domtoren');
  await enterText('euromast');
  await advanceClock(2000);

  expect(screen.getByText('Euromast')).toBeOnTheScreen();
  expect(screen.queryByText('Domtoren')).toBeNull();
});

test.each(['2741JV', '2741 jv 12'])(
  'postcode "%s" gives a message that asks for street and town',
  async text => {
    await openSearch();

    await enterText(text);

    expect(screen.getByText('Zoek op straat en plaats')).toBeOnTheScreen();
  },
);

test('an empty response for 2 characters invites more typing', async () => {
  await openSearch();

  await enterText('qx');

  expect(screen.getByText('Typ nog even door')).toBeOnTheScreen();
});

test('oversized text gives a message and no request', async () => {
  const { searchSpy } = await openSearch();

  await enterText('a'.repeat(100_000));

  expect(screen.getByText('Je zoektekst is te lang')).toBeOnTheScreen();
  expect(searchSpy).not.toHaveBeenCalled();
});

test('the retry button repeats a failed search', async () => {
  const { services, runSteps } = await openSearch();
  services.travelProvider.setResponseMode('timeout');
  await enterText('euromast');

  services.travelProvider.setResponseMode('normal');
  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByText('Euromast')).toBeOnTheScreen();
});

test('offline, stored matches replace the results of the previous text', async () => {
  const { updateServices } = await openSearch(COMMUTER);
  await enterText('euromast');

  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(false));
  await enterText('leidse');

  expect(
    screen.getByLabelText('Leidseplein, Tramhalte, Amsterdam, favoriet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Euromast')).toBeNull();
});

test('a selected result is listed as recent after a restart', async () => {
  const { runSteps, restartApp } = await openSearch();
  await enterText('euromast');
  await runSteps([{ press: 'Euromast' }]);

  await restartApp();
  await runSteps([{ press: /^Van,/ }]);

  expect(
    screen.getByLabelText('Euromast, Plek, Rotterdam, recent gebruikt'),
  ).toBeOnTheScreen();
});

test('a place selected from the results fills the field under its name', async () => {
  const { runSteps } = await openSearch(COMMUTER);
  await enterText('zuidplein');

  await runSteps([{ press: 'Werk, Zuidplein 1, Amsterdam' }]);

  expect(screen.getByLabelText('Naar, Werk')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { searchLocations } from '../../../../dev/fakes/travel/search';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { advanceClock } from '../../../../dev/testing/advanceClock';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { DEBOUNCE_DELAY_MS } from '../hooks/useIsTypingPaused';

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

test('the previous results stay visible while the next request is pending', async () => {
  const { services } = await openSearch();
  await enterText('dom');

  services.travelProvider.setResponseMode('pending');
  await enterText('domp');

  expect(screen.getByText('Domtoren')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Bezig met laden')).toBeNull();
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

test('an empty response for 2 characters is not reported as no match for the next text', async () => {
  const { services } = await openSearch();
  await enterText('qx');

  services.travelProvider.setResponseMode('pending');
  await enterText('qxz');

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

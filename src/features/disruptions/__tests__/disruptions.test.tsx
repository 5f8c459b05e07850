import { screen } from '@testing-library/react-native';
import {
  addManyWorks,
  JOURNEY_DURING_WORKS,
  overrideActiveDisruptions,
  PHASED_WORKS,
  rejectPlannedWorks,
  serveWireEntries,
} from '../../../../dev/scenarios/disruptions';
import {
  createFavourite,
  createTestJourney,
} from '../../../../dev/testing/factories';
import { getItemIndex } from '../../../../dev/testing/getItemIndex';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ProviderError } from '../../../services/ProviderError';
import { MINUTE_MS } from '../../../domain/time/time';

const link = 'zometeen://disruptions';

test('the list and the widget snapshot both hold 2 disruptions', async () => {
  const { services } = await renderApp({ link });
  const snapshot = JSON.parse(
    await services.sharedStore.readItem('widgetSnapshot'),
  );
  expect(screen.getAllByLabelText(/^Storing,/)).toHaveLength(2);
  expect(snapshot.disruptions.count).toBe(2);
});

test('disruptions precede current works and planned works', async () => {
  await renderApp({ link });
  const types = screen
    .getAllByLabelText(/^(Storing|Werkzaamheden|Geplande werkzaamheden),/)
    .map(card => card.props.accessibilityLabel.split(',')[0]);
  expect([...new Set(types)]).toEqual([
    'Storing',
    'Werkzaamheden',
    'Geplande werkzaamheden',
  ]);
});

test('a card opens the text of its disruption', async () => {
  const { runSteps } = await renderApp({ link });
  await runSteps([{ press: /^Storing, Zwolle/ }]);
  expect(await screen.findByText(/^Tussen Zwolle en Meppel/)).toBeOnTheScreen();
});

test('a disruption at a favourite station comes first, marked', async () => {
  const favourites = [
    createFavourite({ stopName: 'Meppel', modes: ['train'] }),
  ];
  await renderApp({ link, userData: { favourites } });
  expect(screen.getAllByLabelText(/^Storing,/)[0]).toHaveTextContent(
    /Favoriet · Meppel/,
  );
});

describe('with a saved journey during planned works', () => {
  const userData = { savedJourneys: [JOURNEY_DURING_WORKS] };

  test('the works lead the list, under "Voor jou"', async () => {
    await renderApp({ link, userData });
    expect(screen.getByText('Voor jou')).toBeOnTheScreen();
    const row = screen.getByLabelText(/Leiden Centraal – Haarlem/);
    expect(row).toHaveTextContent(/Op je reis van morgen 10:12$/);
    // Item 0 is the heading.
    expect(getItemIndex(row)).toBe(1);
  });

  test('the journey shows the works', async () => {
    await renderApp({
      link: `zometeen://saved/${JOURNEY_DURING_WORKS.id}`,
      userData,
    });
    expect(
      await screen.findByText('Leiden Centraal – Haarlem'),
    ).toBeOnTheScreen();
  });

  test('its card in Bewaard names the section', async () => {
    await renderApp({ link: 'zometeen://saved', userData });
    expect(
      screen.getByText('Werkzaamheden Leiden – Haarlem'),
    ).toBeOnTheScreen();
  });
});

test('Utrecht – Gouda is not personal for a journey from Amsterdam to Utrecht', async () => {
  await renderApp({ link, userData: { savedJourneys: [createTestJourney()] } });
  expect(screen.queryByText('Voor jou')).toBeNull();
});

test('the detail says where the replacement buses leave from', async () => {
  const { runSteps } = await renderApp({ link });
  await runSteps([{ press: /^Storing, Zwolle/ }]);
  expect(
    await screen.findByLabelText('Meppel, Vanaf het busstation'),
  ).toBeOnTheScreen();
});

test('the detail gives each phase its own dates and section', async () => {
  const { runSteps } = await renderApp({
    link,
    configure: serveWireEntries(PHASED_WORKS),
  });
  await runSteps([{ press: /Zwolle – Groningen/ }, { waitFor: 'Sluiten' }]);
  expect(
    screen
      .getAllByText(/ 04:00 tot |rijden er bussen/)
      .map(text => text.props.children),
  ).toEqual([
    'Di 12 jan 04:00 tot za 16 jan 02:00',
    'Door werkzaamheden: tussen Zwolle en Meppel rijden er bussen.',
    'Za 16 jan 04:00 tot zo 24 jan 02:00',
    'Door werkzaamheden: tussen Assen en Groningen rijden er bussen.',
  ]);
});

test('a short list has no search field', async () => {
  await renderApp({ link });
  expect(screen.queryByLabelText('Zoek een station')).toBeNull();
});

test('a search keeps only the entries that name the station', async () => {
  const { runSteps } = await renderApp({ link, configure: addManyWorks });
  await runSteps([{ type: ' MEPPEL', into: 'Zoek een station' }]);
  expect(screen.getByLabelText(/^(Storing|Werkzaamheden),/)).toHaveTextContent(
    /Zwolle – Meppel/,
  );
});

test('an unconfigured source never reads as an absence of disruptions', async () => {
  const configure = overrideActiveDisruptions(() => {
    throw new ProviderError('notConfigured', 'DISRUPTIONS_URL is not set');
  });
  await renderApp({ link, configure });
  expect(screen.getByText('Niet beschikbaar')).toBeOnTheScreen();
  expect(screen.queryByText('Geen treinstoringen')).toBeNull();
});

test('a failed request for planned works keeps the disruptions', async () => {
  await renderApp({ link, configure: rejectPlannedWorks });
  expect(screen.getAllByLabelText(/^Storing,/)).toHaveLength(2);
});

test('polling does not request the planned works again', async () => {
  const { services, advanceClock } = await renderApp({ link });
  const getDisruptions = jest.spyOn(services.travelProvider, 'getDisruptions');
  await advanceClock(10 * MINUTE_MS);
  expect(new Set(getDisruptions.mock.calls.map(([scope]) => scope))).toEqual(
    new Set(['active']),
  );
});

import { screen } from '@testing-library/react-native';
import {
  addManyWorks,
  overrideActiveDisruptions,
  rejectPlannedWorks,
} from '../../../../dev/scenarios/disruptions';
import {
  createFavourite,
  createTestJourney,
} from '../../../../dev/testing/factories';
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

describe('with a saved journey to Utrecht Centraal', () => {
  const journey = createTestJourney();
  const userData = { savedJourneys: [journey] };

  test('the list marks the disruption', async () => {
    await renderApp({ link, userData });
    expect(screen.getByLabelText(/^Storing, Utrecht/)).toHaveTextContent(
      /Op je bewaarde reis/,
    );
  });

  test('the journey shows the disruption', async () => {
    await renderApp({ link: `zometeen://saved/${journey.id}`, userData });
    expect(
      await screen.findByText('Utrecht Centraal – Gouda'),
    ).toBeOnTheScreen();
  });
});

test('a short list has no search field', async () => {
  await renderApp({ link });
  expect(screen.queryByLabelText('Zoek op station')).toBeNull();
});

test('a search keeps only the entries that name the station', async () => {
  const { runSteps } = await renderApp({ link, configure: addManyWorks });
  await runSteps([{ type: ' MEPPEL', into: 'Zoek op station' }]);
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

import { screen } from '@testing-library/react-native';
import {
  createBoardPage,
  createHubDepartures,
  createTimedDeparture,
} from '../../../../dev/testing/boardFactories';
import {
  createDeparture,
  createFavourite,
} from '../../../../dev/testing/factories';
import { createTabLink } from '../../../domain/links';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import { loadUserData } from '../../../store';
import { getRowLabels, renderBoard } from './renderBoard';

const OPEN_PICKER = { press: /^Lijnen en richtingen/ };
const CLOSE_PICKER = { press: 'Sluiten' };
const TRAM_2 = { mode: 'tram', line: '2', destination: 'Nieuw Sloten' };
const HOURLY_BUS = { mode: 'bus', line: '99', destination: 'Dorp' };
const HUB_DEPARTURES = createHubDepartures();

function createUserData(lineFilter) {
  return { favourites: [createFavourite({ lineFilter })] };
}

function createHub(busFields = {}) {
  const bus = createTimedDeparture('10:53', { ...HOURLY_BUS, ...busFields });
  return request =>
    createBoardPage([...HUB_DEPARTURES, bus], request, Date.now());
}

function throwServerError() {
  throw new ProviderError('server', 'status 500');
}

function getRowHeadings() {
  return [...new Set(getRowLabels().map(label => label.split(',')[0]))];
}

async function loadLineFilter({ storage }) {
  return (await loadUserData(storage)).favourites[0].lineFilter;
}

test('the chip filters the board, without changing the favourite', async () => {
  const { runSteps, services } = await renderBoard({
    userData: createUserData([]),
  });

  await runSteps([
    OPEN_PICKER,
    { press: 'Tram 2 naar Nieuw Sloten' },
    CLOSE_PICKER,
  ]);

  expect(getRowHeadings()).toEqual(['Tram 2 naar Nieuw Sloten']);
  expect(await loadLineFilter(services)).toEqual([]);
});

test.each([
  ['a favourite', createUserData([])],
  ['a new favourite', {}],
])('"Alleen mijn lijnen" stores the filter in %s', async (_, userData) => {
  const { runSteps, services } = await renderBoard({ userData });

  await runSteps([
    OPEN_PICKER,
    { press: 'Tram 2 naar Nieuw Sloten' },
    { press: /^Alleen mijn lijnen/ },
    CLOSE_PICKER,
  ]);

  expect(await loadLineFilter(services)).toEqual([
    { ...TRAM_2, directionId: '0' },
  ]);
});

test('the board of a favourite opens with its lines', async () => {
  await renderBoard({ userData: createUserData([TRAM_2]) });

  expect(getRowHeadings()).toEqual(['Tram 2 naar Nieuw Sloten']);
});

test('clearing the chip shows all lines and keeps the stored filter', async () => {
  const { runSteps, services } = await renderBoard({
    userData: createUserData([TRAM_2]),
  });

  await runSteps([{ press: 'Lijnfilter wissen' }]);

  expect(getRowHeadings()).toContain('Tram 7 naar Azartplein');
  expect(await loadLineFilter(services)).toEqual([TRAM_2]);
});

test('a chosen line that is not running stays listed, also once it is unchecked', async () => {
  const { runSteps } = await renderBoard({
    userData: createUserData([HOURLY_BUS]),
  });

  await runSteps([OPEN_PICKER, { press: 'Bus 99 naar Dorp' }]);

  expect(screen.getByLabelText('Bus 99 naar Dorp')).not.toBeChecked();
  expect(screen.getByLabelText('Alle lijnen')).toBeChecked();
});

test('an hourly bus that leaves a hub in 55 minutes can be picked', async () => {
  const { runSteps } = await renderBoard({ getBoard: createHub() });

  await runSteps([OPEN_PICKER, { press: 'Bus 99 naar Dorp' }, CLOSE_PICKER]);

  expect(getRowLabels()).toEqual(['Bus 99 naar Dorp, over 55 minuten']);
});

test('a line of the stop without a departure can be picked', async () => {
  const { runSteps } = await renderBoard({
    configure({ travelProvider }) {
      travelProvider.getStopLines = async () => [
        createDeparture({ mode: 'bus', line: 'N84' }),
      ];
    },
  });

  await runSteps([OPEN_PICKER, { press: 'Bus N84, Alle richtingen' }]);

  expect(screen.getByLabelText('Bus N84, Alle richtingen')).toBeChecked();
});

test('a line is not reported as absent when the search for it fails', async () => {
  const { advanceClock } = await renderBoard({
    userData: createUserData([{ ...HOURLY_BUS, line: 'N84' }]),
    getBoard: request =>
      request.startTime ? throwServerError() : createHub()(request),
  });

  await advanceClock(SECOND_MS);

  expect(screen.queryByText(/^Geen vertrekken/)).toBeNull();
  expect(screen.getByText('Opnieuw proberen')).toBeOnTheScreen();
});

test('a line-filtered card shows the cancellation that its board received, while the provider fails', async () => {
  const getBoard = jest.fn(createHub());
  const { advanceClock, runSteps } = await renderBoard({
    link: createTabLink('departures'),
    userData: createUserData([HOURLY_BUS]),
    getBoard,
  });
  await runSteps([{ waitFor: 'Dorp' }, { press: /^Leidseplein/ }]);
  getBoard.mockImplementation(createHub({ cancelled: true }));
  await advanceClock(MINUTE_MS);

  getBoard.mockImplementation(throwServerError);
  await runSteps([{ press: 'Vertrek', index: -1 }, { waitFor: 'Favorieten' }]);

  expect(
    screen.getByLabelText(/Bus 99 naar Dorp.*rijdt niet/i),
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createBoardLink } from '../../../../dev/scenarios/departures';
import { createDeparture } from '../../../../dev/testing/factories';
import { getRowLabels, renderBoard } from './renderBoard';

const getTramBoard = () => ({ departures: [createDeparture()] });

function getRowModes() {
  return [...new Set(getRowLabels().map(label => label.split(' ')[0]))];
}

test('only tram rows remain after choosing Tram at a bus and tram stop', async () => {
  const { runSteps } = await renderBoard();
  expect(getRowModes()).toEqual(['Tram', 'Bus']);

  await runSteps([{ press: 'Tram' }]);

  expect(getRowModes()).toEqual(['Tram']);
});

test('the board shows matching cached rows while the provider filters', async () => {
  const { runSteps, services, takeRequests } = await renderBoard();
  services.travelProvider.setResponseMode('pending');

  await runSteps([{ press: 'Bus' }]);

  expect(takeRequests().map(({ mode }) => mode)).toEqual([null, 'bus']);
  expect(getRowModes()).toEqual(['Bus']);
});

test('the mode filter works offline', async () => {
  const { runSteps } = await renderBoard();

  await runSteps([
    { run: services => services.networkMonitor.setOnline(false) },
    { press: 'Bus' },
  ]);

  expect(getRowModes()).toEqual(['Bus']);
});

test('a mode without rows shows its message', async () => {
  const { runSteps } = await renderBoard({ getBoard: getTramBoard });

  await runSteps([{ press: 'Bus' }]);

  expect(
    await screen.findByText('Geen vertrekken voor deze vervoerswijze'),
  ).toBeOnTheScreen();
});

test('a mode without cached rows is not reported as empty offline', async () => {
  const { runSteps } = await renderBoard({ getBoard: getTramBoard });

  await runSteps([
    { run: services => services.networkMonitor.setOnline(false) },
    { press: 'Bus' },
  ]);

  expect(screen.getByText('Je bent offline')).toBeOnTheScreen();
});

test('the tabs are the union of the modes of the stop and of its rows', async () => {
  await renderBoard({
    getBoard: () => ({ departures: [createDeparture({ mode: 'ferry' })] }),
  });

  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Alle', 'Bus', 'Tram', 'Veer']);
});

test('a stop with one mode has no tabs', async () => {
  await renderBoard({ link: createBoardLink('ndsm-werf') });

  expect(getRowModes()).toEqual(['Veer']);
  expect(screen.queryByLabelText('Alle')).toBeNull();
});

test('Aankomst shows arrivals with their origin', async () => {
  const { runSteps } = await renderBoard();

  await runSteps([{ press: 'Aankomst' }, { waitFor: /^Tram 2 uit / }]);

  expect(getRowLabels().filter(label => label.includes(' naar '))).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { overrideBoards } from '../../dev/scenarios/boards';
import { createBoardLink } from '../../dev/scenarios/departures';
import { renderApp } from '../../dev/testing/renderApp';

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp({
    link: 'zometeen://disruptions',
    configure: ({ travelProvider }) => {
      travelProvider.getDisruptions = async scope => ({
        disruptions: scope === 'planned' ? [null] : [],
        isComplete: true,
      });
    },
  });
}

test('a render error shows the crash screen', async () => {
  await renderCrashedApp();
  expect(screen.getByText('Er ging iets mis')).toBeOnTheScreen();
});

test('the retry button discards the cached data that caused the error', async () => {
  const { services, runSteps } = await renderCrashedApp();
  services.travelProvider.getDisruptions = async () => ({
    disruptions: [],
    isComplete: true,
  });
  await runSteps([{ press: 'Opnieuw proberen' }]);
  expect(await screen.findByText('Geen treinstoringen')).toBeOnTheScreen();
});

test('the retry button discards the board rows that caused the error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services, runSteps } = await renderApp({
    link: createBoardLink('leidseplein'),
    configure: overrideBoards(board => ({
      ...board,
      departures: board.departures.map(row => ({ ...row, noticeTitles: null })),
    })),
  });
  expect(screen.getByText('Er ging iets mis')).toBeOnTheScreen();
  services.travelProvider.setResponseMode('pending');
  await runSteps([{ press: 'Opnieuw proberen' }]);
  expect(await screen.findByLabelText('Bezig met laden')).toBeOnTheScreen();
});

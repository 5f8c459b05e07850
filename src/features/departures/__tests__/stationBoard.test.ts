import { screen } from '@testing-library/react-native';
import { overrideBoards } from '../../../../dev/scenarios/boards';
import { createBoardLink } from '../../../../dev/scenarios/departures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../domain/time/time';

const link = createBoardLink('utrecht-centraal');
const DELAYED_TRAIN =
  /^Intercity naar Den Haag Centraal, over \d minuten, 2 min/;

test('a train row leads with its clock time, and keeps its main calls between polls', async () => {
  const { advanceClock } = await renderApp({ link });

  await advanceClock(MINUTE_MS);

  expect(screen.getByLabelText(DELAYED_TRAIN)).toHaveTextContent(
    '10:01+210:03Den Haag CentraalICvia Goudaspoor9',
  );
});

test('a bus row on a station board also leads with its clock time', async () => {
  await renderApp({ link });

  expect(screen.getAllByLabelText(/^Bus \d+ naar/)[0]).toHaveTextContent(
    /^\d\d:\d\d/,
  );
});

test('"Stopt in…" keeps only the trains that call at the chosen station', async () => {
  const { runSteps } = await renderApp({ link });

  await runSteps([
    { press: 'Stopt in…' },
    { type: 'culem', into: 'Zoek een station' },
    { press: 'Culemborg' },
  ]);

  const headings = screen
    .getAllByLabelText(/ naar /)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
  expect(new Set(headings)).toEqual(new Set(['Sprinter naar Tiel']));
});

test('without laterCalls a station board has its rows and no "Stopt in…"', async () => {
  const { advanceClock } = await renderApp({
    link,
    configure: overrideBoards(board => ({
      ...board,
      departures: board.departures.map(row => ({ ...row, laterCalls: null })),
    })),
  });

  await advanceClock(MINUTE_MS);

  expect(screen.getByLabelText(DELAYED_TRAIN)).toHaveTextContent(/ICspoor9$/);
  expect(screen.queryByLabelText('Stopt in…')).toBeNull();
});

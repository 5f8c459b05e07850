import { screen } from '@testing-library/react-native';
import { parseTestTime } from '../../../../dev/testing/factories';
import { MINUTE_MS } from '../../../domain/time/time';
import { getRows, renderBoard } from './renderBoard';

const START_IN_AN_HOUR = [
  { press: 'Tijdstip, Nu' },
  { press: /^(\+|Over )1 uur/ },
  { press: 'Toon ritten vanaf 10:58' },
];

test.each([
  ['Plan vanaf deze halte', /^Van, Leidseplein, Amsterdam/],
  ['Plan naar deze halte', /^Naar, Leidseplein, Amsterdam/],
])(
  '"%s" opens Plan with the stop in its field',
  async (option, expectedLabel) => {
    const { runSteps } = await renderBoard();

    await runSteps([{ press: 'Meer opties' }, { press: option }]);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('pressing a boarding point on the map lists its lines first', async () => {
  const { runSteps } = await renderBoard();

  await runSteps([
    { press: 'Meer opties' },
    { press: /^Waar stap ik in/ },
    { press: 'Perron B' },
  ]);

  expect(screen.getAllByLabelText(/^Perron \w, /)[0]).toHaveTextContent(
    /^Perron B2Centraal Station/,
  );
});

test('a board can start at another time', async () => {
  const { runSteps, takeRequests } = await renderBoard();

  await runSteps([...START_IN_AN_HOUR, { waitFor: /^Tram 7 .*om 10:58/ }]);

  expect(takeRequests().at(-1).startTime).toBe(parseTestTime('10:58'));
  expect(getRows()[0]).toHaveTextContent(/10:58/);
});

test('a start time that has passed becomes "Nu"', async () => {
  const { advanceClock, runSteps, services } = await renderBoard();
  await runSteps([...START_IN_AN_HOUR, { waitFor: 'Tijdstip, 10:58' }]);

  services.clock.advanceTime(60 * MINUTE_MS);
  await advanceClock(MINUTE_MS);

  expect(screen.getByLabelText('Tijdstip, Nu')).toBeOnTheScreen();
});

test('a notice marks only the rows of its line', async () => {
  const { runSteps } = await renderBoard();

  await runSteps([{ press: 'Tram' }]);

  const labels = screen
    .getAllByLabelText(/met een melding$/)
    .map(row => row.props.accessibilityLabel.split(' naar ')[0]);
  expect(new Set(labels)).toEqual(new Set(['Tram 1']));
});

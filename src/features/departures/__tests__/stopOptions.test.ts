import { screen } from '@testing-library/react-native';
import {
  createDeparture,
  createFavourite,
} from '../../../../dev/testing/factories';
import { LINE_SEARCH_ROW_COUNT } from '../../../data/boards/boardQueries';
import { createTabLink } from '../../../domain/links';
import type { LineDirection } from '../../../domain/types';
import { getRows, renderBoard } from './renderBoard';

const link = createTabLink('departures');
const nightBus: LineDirection = {
  mode: 'bus',
  line: 'N84',
  destination: 'Amstelveen',
};
const filteredUserData = {
  favourites: [createFavourite({ lineFilter: [nightBus] })],
};
const OPEN_EDITOR_STEPS = [
  { press: 'Meer opties' },
  { press: /^Alleen mijn lijnen/ },
];

test('a card shows only the chosen line and direction', async () => {
  const { restartApp, runSteps } = await renderBoard({
    userData: { favourites: [createFavourite()] },
  });

  await runSteps([...OPEN_EDITOR_STEPS, { press: 'Tram 2 naar Nieuw Sloten' }]);
  await restartApp(link);

  expect(
    screen.getByLabelText(/^Leidseplein, Amsterdam, Mijn lijnen/),
  ).toHaveTextContent(/2Nieuw Sloten\+46 min2Nieuw Sloten12 min$/);
});

test('the board of a favourite ignores its line filter', async () => {
  await renderBoard({ userData: filteredUserData });

  expect(getRows()[0]).toHaveTextContent(/Azartplein/);
});

test('a chosen line that is not running stays listed, also once it is unchecked', async () => {
  const { runSteps } = await renderBoard({ userData: filteredUserData });

  await runSteps([...OPEN_EDITOR_STEPS, { press: 'Bus N84 naar Amstelveen' }]);

  expect(screen.getByLabelText('Bus N84 naar Amstelveen')).not.toBeChecked();
  expect(screen.getByLabelText('Alle lijnen')).toBeChecked();
});

test('a card requests more rows when the first page lacks its lines', async () => {
  const { takeRequests } = await renderBoard({
    link,
    userData: filteredUserData,
    getBoard: ({ mode }) => ({
      departures: [createDeparture(mode === 'bus' ? nightBus : {})],
      nextCursor: 'page-2',
    }),
  });

  expect(await screen.findByText('N84')).toBeOnTheScreen();
  expect(takeRequests()).toMatchObject([
    { mode: null },
    { mode: 'bus', rowCount: LINE_SEARCH_ROW_COUNT },
  ]);
});

test('a card says so when none of its lines departs', async () => {
  await renderBoard({ link, userData: filteredUserData });

  expect(
    await screen.findByText('Voorlopig geen vertrekken van jouw lijnen'),
  ).toBeOnTheScreen();
});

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

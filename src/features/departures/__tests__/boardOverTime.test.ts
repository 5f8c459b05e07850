import { screen } from '@testing-library/react-native';
import { createBoardLink } from '../../../../dev/scenarios/departures';
import { serveWireEntries } from '../../../../dev/scenarios/disruptions';
import {
  createBoardPage,
  createHubDepartures,
  createTimedDeparture,
} from '../../../../dev/testing/boardFactories';
import { createWireEntry } from '../../../../dev/testing/disruptionFactories';
import { createFavourite } from '../../../../dev/testing/factories';
import { resumeApp } from '../../../../dev/testing/resumeApp';
import { createTabLink } from '../../../domain/links';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import { getRows, renderBoard } from './renderBoard';

async function resumeBoard(app, durationMs) {
  await resumeApp(app, durationMs);
  await app.advanceClock(SECOND_MS);
}

test('a scrolled board has no departed rows after 20 minutes in the background', async () => {
  const departures = createHubDepartures();
  const app = await renderBoard({
    userData: { favourites: [createFavourite()] },
    getBoard: request => createBoardPage(departures, request, Date.now()),
  });
  await app.user.scrollTo(screen.getByTestId('board-list'), { y: 250 });

  await resumeBoard(app, 20 * MINUTE_MS);

  expect(getRows()).not.toHaveLength(0);
  expect(screen.queryAllByText('Weg')).toHaveLength(0);
});

test('a failing board keeps its rows after the clock is set back', async () => {
  const app = await renderBoard();
  app.services.travelProvider.setResponseMode('failing');

  await resumeBoard(app, -MINUTE_MS);

  expect(getRows()).not.toHaveLength(0);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test.each([
  [1, 1],
  [8, 0],
])(
  'a disruption that was last listed %i hours ago gives a station board %i cards',
  async (hours, expectedCount) => {
    const app = await renderBoard({
      link: createBoardLink('utrecht-centraal'),
      configure: serveWireEntries(createWireEntry()),
    });
    app.services.travelProvider.getDisruptions = () =>
      Promise.reject(new ProviderError('server', 'status 503'));

    await resumeBoard(app, hours * HOUR_MS);

    expect(screen.queryAllByLabelText(/^Storing, /)).toHaveLength(
      expectedCount,
    );
  },
);

test('a call that a train drops leaves its row within 11 minutes', async () => {
  let callNames = ['Gouda', 'Den Haag'];
  const app = await renderBoard({
    getBoard: ({ mode }) => ({
      departures: [
        createTimedDeparture('10:30', {
          mode: 'train',
          laterCalls:
            mode === 'train'
              ? callNames.map(name => ({ name, importance: 1 }))
              : null,
        }),
      ],
    }),
  });
  await app.runSteps([{ waitFor: /via.Gouda/ }]);

  callNames = ['Den Haag'];
  await app.advanceClock(11 * MINUTE_MS);

  expect(screen.queryByText(/via.Gouda/)).toBeNull();
});

test('a board keeps its notices after a poll of Nearby, which has none', async () => {
  const { advanceClock, runSteps } = await renderBoard({
    link: createTabLink('nearby'),
    position: { lat: 52.3657, lon: 4.8815 },
    getBoard: () => ({
      departures: [createTimedDeparture('10:10')],
      notices: [{ title: 'Halte verplaatst', text: '' }],
    }),
  });
  const openBoard = { press: /^Leidseplein, 200 m/ };
  await runSteps([
    openBoard,
    { waitFor: '1 melding' },
    { press: 'Dichtbij', index: -1 },
  ]);

  await advanceClock(MINUTE_MS);
  await runSteps([
    { run: ({ networkMonitor }) => networkMonitor.setOnline(false) },
    openBoard,
  ]);

  expect(screen.getByLabelText('1 melding')).toBeOnTheScreen();
});

test('a render after the clock is set back does not postpone the next poll', async () => {
  const { advanceClock, runSteps, services, takeRequests } =
    await renderBoard();
  await advanceClock(20 * SECOND_MS);
  services.clock.advanceTime(-HOUR_MS);
  takeRequests();

  await runSteps([{ press: 'Meer opties' }]);
  await advanceClock(10 * SECOND_MS);

  expect(takeRequests()).not.toHaveLength(0);
});

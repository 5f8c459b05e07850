import { screen } from '@testing-library/react-native';
import { createBoardLink } from '../../../../dev/scenarios/departures';
import { serveWireEntries } from '../../../../dev/scenarios/disruptions';
import {
  createBoardPage,
  createHubDepartures,
} from '../../../../dev/testing/boardFactories';
import { createWireEntry } from '../../../../dev/testing/disruptionFactories';
import { createFavourite } from '../../../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import { getRows, renderBoard } from './renderBoard';

async function resumeAfter({ advanceClock, updateServices }, durationMs) {
  await updateServices(({ appStateMonitor }) =>
    appStateMonitor.setActive(false),
  );
  await updateServices(({ appStateMonitor, clock }) => {
    clock.advanceTime(durationMs);
    appStateMonitor.setActive(true);
  });
  await advanceClock(SECOND_MS);
}

test('a scrolled board has no departed rows after 20 minutes in the background', async () => {
  const departures = createHubDepartures();
  const app = await renderBoard({
    userData: { favourites: [createFavourite()] },
    getBoard: request => createBoardPage(departures, request, Date.now()),
  });
  await app.user.scrollTo(screen.getByTestId('board-list'), { y: 250 });

  await resumeAfter(app, 20 * MINUTE_MS);

  expect(getRows()).not.toHaveLength(0);
  expect(screen.queryAllByText('Weg')).toHaveLength(0);
});

test('a failing board keeps its rows after the clock is set back', async () => {
  const app = await renderBoard();
  app.services.travelProvider.setResponseMode('failing');

  await resumeAfter(app, -MINUTE_MS);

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

    await resumeAfter(app, hours * HOUR_MS);

    expect(screen.queryAllByLabelText(/^Storing, /)).toHaveLength(
      expectedCount,
    );
  },
);

import { screen, within } from '@testing-library/react-native';
import {
  createBoardPage,
  createHubDepartures,
  createTimedDeparture,
} from '../../../../dev/testing/boardFactories';
import {
  createFavourite,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/time';
import { ProviderError } from '../../../services/ProviderError';
import { getRows, renderBoard } from './renderBoard';

const firstDeparture = createTimedDeparture('10:10');
const laterDeparture = createTimedDeparture('10:30');
const HUB_DEPARTURES = createHubDepartures();
const getHubBoard = request =>
  createBoardPage(HUB_DEPARTURES, request, Date.now());

/** The first page does not fill the screen, so the board requests the second at once. */
function getTwoPageBoard({ startTime }) {
  return startTime === null
    ? { departures: [firstDeparture], endTime: parseTestTime('10:11') }
    : { departures: [laterDeparture] };
}

function failLaterPage(request) {
  if (request.startTime !== null) {
    throw new ProviderError('server', 'status 500');
  }
  return getTwoPageBoard(request);
}

/** In Jest, the list is 900 dp high and each row 100 dp. */
async function scrollToRow({ advanceClock, user }, rowIndex) {
  await user.scrollTo(screen.getByTestId('board-list'), { y: 100 * rowIndex });
  await advanceClock(SECOND_MS);
}

test('scrolling to the end requests the rows after the first page', async () => {
  const app = await renderBoard({ getBoard: getHubBoard });
  app.takeRequests();

  await scrollToRow(app, 14);

  expect(app.takeRequests()).toMatchObject([
    { startTime: parseTestTime('10:05') },
  ]);
});

test('a board scrolled 3 pages sends 3 requests a minute', async () => {
  const app = await renderBoard({ getBoard: getHubBoard });
  await scrollToRow(app, 14);
  await scrollToRow(app, 44);
  app.takeRequests();

  await app.advanceClock(MINUTE_MS);

  expect(app.takeRequests()).toHaveLength(3);
});

test('paging pauses after 4 pages without new rows', async () => {
  const { advanceClock, takeRequests } = await renderBoard({
    getBoard: ({ startTime }) => ({
      departures: [firstDeparture],
      endTime: (startTime ?? parseTestTime('10:10')) + MINUTE_MS,
    }),
  });

  await advanceClock(20 * SECOND_MS);

  expect(takeRequests()).toHaveLength(5);
  expect(getRows()).toHaveLength(1);
});

test('the retry button loads a failed later page', async () => {
  const getBoard = jest.fn(failLaterPage);
  const { advanceClock, runSteps } = await renderBoard({ getBoard });
  await advanceClock(SECOND_MS);
  getBoard.mockImplementation(getTwoPageBoard);
  await advanceClock(10 * SECOND_MS);
  expect(getRows()).toHaveLength(1);

  await runSteps([{ press: 'Opnieuw proberen' }]);
  await advanceClock(SECOND_MS);

  expect(getRows()).toHaveLength(2);
});

test('when only later pages fail, only their rows lose the live mark', async () => {
  const getBoard = jest.fn(getTwoPageBoard);
  const { advanceClock } = await renderBoard({ getBoard });
  await advanceClock(SECOND_MS);

  getBoard.mockImplementation(failLaterPage);
  await advanceClock(MINUTE_MS);

  expect(
    getRows().map(row => within(row).queryByTestId('live-mark') !== null),
  ).toEqual([true, false]);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the end of an offline board explains why no later rows follow', async () => {
  const app = await renderBoard();
  await app.updateServices(services =>
    services.networkMonitor.setOnline(false),
  );
  app.takeRequests();

  await scrollToRow(app, 14);

  expect(
    screen.getByText('Voor latere ritten heb je verbinding nodig.'),
  ).toBeOnTheScreen();
  expect(app.takeRequests()).toEqual([]);
});

test('a board that spans a day continues from its end', async () => {
  const endTime = Date.parse('2027-01-09T12:00:00+01:00');
  const { runSteps, takeRequests } = await renderBoard({
    getBoard: () => ({ departures: [firstDeparture], endTime }),
  });
  takeRequests();

  await runSteps([{ press: 'Verder vanaf morgen 12:00' }]);

  expect(takeRequests()[0].startTime).toBe(endTime);
});

test('the board of a favourite at a hub has rows after 59 minutes offline', async () => {
  const { restartApp, services } = await renderBoard({
    userData: { favourites: [createFavourite()] },
    getBoard: getHubBoard,
  });
  const link = await services.deepLinkService.getInitialUrl();
  await screen.unmountAsync();
  services.networkMonitor.setOnline(false);
  services.clock.advanceTime(59 * MINUTE_MS);

  await restartApp(link);

  expect(getRows()[0]).toHaveTextContent(/10:57/);
});

test('a visible row of a scrolled board stays after its departure', async () => {
  const app = await renderBoard({ getBoard: getHubBoard });
  await scrollToRow(app, 2.5);

  await app.advanceClock(MINUTE_MS);

  expect(
    screen.getByLabelText('Bus 3 naar Wijk 2, om 09:58'),
  ).toHaveTextContent(/Weg$/);
});

test('a board that is not scrolled starts with the next vehicle after each minute', async () => {
  const { advanceClock } = await renderBoard({ getBoard: getHubBoard });

  await advanceClock(MINUTE_MS);

  expect(screen.queryByText('09:58')).toBeNull();
});

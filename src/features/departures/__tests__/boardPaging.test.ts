import { screen } from '@testing-library/react-native';
import {
  createDeparture,
  createFavourite,
  createIsoTime,
} from '../../../../dev/testing/factories';
import { ProviderError } from '../../../services/ProviderError';
import { MAX_LATER_PAGE_COUNT } from '../../../data/boards/boardQueries';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import type { BoardRequest } from '../../../services/TravelProvider';
import { SECOND_MS } from '../../../domain/time/time';
import { getRows, renderBoard } from './renderBoard';

const firstDeparture = createDeparture();
const laterDeparture = createDeparture({
  tripId: 'trip-2',
  plannedTime: createIsoTime('10:30'),
});

/** The first page does not fill the screen, so the list requests the second at once. */
function getTwoPageBoard({ cursor }: BoardRequest) {
  return cursor === null
    ? { departures: [firstDeparture], nextCursor: 'page-2' }
    : { departures: [firstDeparture, laterDeparture] };
}

test('scrolling to the end requests 1 later page', async () => {
  const { advanceClock, takeRequests, user } = await renderBoard();
  takeRequests();

  await user.scrollTo(screen.getByTestId('board-list'), { y: 2400 });
  await advanceClock(SECOND_MS);

  expect(takeRequests()).toMatchObject([{ cursor: expect.any(String) }]);
});

test('a departure on two pages has one row', async () => {
  const { advanceClock } = await renderBoard({ getBoard: getTwoPageBoard });

  await advanceClock(SECOND_MS);

  expect(getRows()).toHaveLength(2);
});

test('paging ends after MAX_LATER_PAGE_COUNT pages without new rows', async () => {
  const { advanceClock, takeRequests } = await renderBoard({
    getBoard: ({ cursor }) => ({
      departures: [firstDeparture],
      nextCursor: `${cursor}+`,
    }),
  });

  await advanceClock(20 * SECOND_MS);

  expect(takeRequests()).toHaveLength(1 + MAX_LATER_PAGE_COUNT);
});

test('a failed later page is requested again only by the retry button', async () => {
  const getBoard = jest
    .fn(getTwoPageBoard)
    .mockImplementationOnce(getTwoPageBoard)
    .mockImplementationOnce(() => {
      throw new ProviderError('server', 'status 500');
    });
  const { advanceClock, runSteps } = await renderBoard({ getBoard });
  await advanceClock(10 * SECOND_MS);
  expect(getRows()).toHaveLength(1);

  await runSteps([{ press: 'Opnieuw proberen' }]);
  await advanceClock(SECOND_MS);

  expect(getRows()).toHaveLength(2);
});

test('scrolling to the end offline explains why no later rows follow', async () => {
  const { takeRequests, updateServices, user } = await renderBoard();
  await updateServices(services => services.networkMonitor.setOnline(false));
  takeRequests();

  await user.scrollTo(screen.getByTestId('board-list'), { y: 2400 });

  expect(
    screen.getByText('Voor latere ritten heb je verbinding nodig.'),
  ).toBeOnTheScreen();
  expect(takeRequests()).toEqual([]);
});

test('a refresh requests later pages from the new cursor of the first page', async () => {
  const getBoard = jest.fn(getTwoPageBoard);
  const { advanceClock, takeRequests } = await renderBoard({ getBoard });
  await advanceClock(SECOND_MS);
  getBoard.mockReturnValueOnce({
    departures: [firstDeparture],
    nextCursor: 'advanced',
  });
  takeRequests();

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(takeRequests().map(({ cursor }) => cursor)).toEqual([
    null,
    'advanced',
  ]);
});

test('a card polls only the first page after its board loaded later pages', async () => {
  const { advanceClock, runSteps, takeRequests } = await renderBoard({
    userData: { favourites: [createFavourite()] },
    getBoard: getTwoPageBoard,
  });
  await runSteps([
    { waitFor: '10:30' },
    { press: 'Vertrek', index: -1 },
    { waitFor: 'Favorieten' },
  ]);
  takeRequests();

  await advanceClock(LIVE_REFRESH_INTERVAL_MS + SECOND_MS);

  expect(takeRequests().map(({ cursor }) => cursor)).toEqual([null]);
});

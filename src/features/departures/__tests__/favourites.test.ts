import { screen } from '@testing-library/react-native';
import { COMMUTER } from '../../../../dev/scenarios/commuter';
import { FULL_FAVOURITES } from '../../../../dev/scenarios/departures';
import { createFavourite, createStop } from '../../../../dev/testing/factories';
import { LIVE_REFRESH_INTERVAL_MS } from '../../../data/providerQuery';
import { createStopLink, createTabLink } from '../../../domain/links';
import { loadUserData } from '../../../store';
import { getRows, renderBoard } from './renderBoard';

test('the star stores the stop of the response when a link opened the board', async () => {
  const { runSteps, services } = await renderBoard({
    link: createStopLink(createStop({ name: 'leidse plein', lat: 52.364 })),
  });

  await runSteps([
    { press: 'Toevoegen aan favorieten' },
    { waitFor: 'Verwijderen uit favorieten' },
  ]);

  const { favourites } = await loadUserData(services.storage);
  expect(favourites).toEqual([createFavourite()]);
});

test('the star is rejected with a message when 20 favourites are stored', async () => {
  const { runSteps, services } = await renderBoard({
    userData: { favourites: FULL_FAVOURITES },
  });

  await runSteps([{ press: 'Toevoegen aan favorieten' }]);

  expect(
    await screen.findByText(/^Je hebt al 20 favorieten/),
  ).toBeOnTheScreen();
  const { favourites } = await loadUserData(services.storage);
  expect(favourites).toEqual(FULL_FAVOURITES);
});

test.each(['Ongedaan maken', 'Toevoegen aan favorieten'])(
  '"%s" restores a removed favourite at its index',
  async label => {
    const { runSteps, services } = await renderBoard(COMMUTER);

    await runSteps([
      { press: 'Verwijderen uit favorieten' },
      { waitFor: 'Toevoegen aan favorieten' },
      { press: label },
      { waitFor: 'Verwijderen uit favorieten' },
    ]);

    const { favourites } = await loadUserData(services.storage);
    expect(favourites).toEqual(COMMUTER.userData.favourites);
  },
);

test.each([
  ['is unknown', 'previous-feed-id'],
  ['denotes a distant stop', 'nijmegen'],
])(
  'a favourite whose id %s opens, and only its id changes',
  async (_, stopId) => {
    const favourite = createFavourite({
      stopId,
      lat: 52.36419,
      order: 4,
      inWidget: false,
    });
    const { runSteps, services } = await renderBoard({
      link: createTabLink('departures'),
      userData: { favourites: [favourite] },
    });

    await runSteps([{ press: /^Leidseplein/ }]);

    expect(getRows()[0]).toHaveTextContent(/Azartplein/);
    const { favourites } = await loadUserData(services.storage);
    expect(favourites).toEqual([{ ...favourite, stopId: 'leidseplein' }]);
  },
);

test('a board polls with the id of its response', async () => {
  const { advanceClock, takeRequests } = await renderBoard({
    link: createStopLink(createStop({ id: 'previous-feed-id' })),
  });

  await advanceClock(LIVE_REFRESH_INTERVAL_MS);

  expect(takeRequests().map(({ stop }) => stop.id)).toEqual([
    'previous-feed-id',
    'leidseplein',
  ]);
});

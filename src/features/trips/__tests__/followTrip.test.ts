import { screen } from '@testing-library/react-native';
import {
  cancelStops,
  FOLLOW_TRIP,
  LEIDSEPLEIN_LINK,
  OPEN_RIJKSMUSEUM,
  OPEN_TRAM_2,
  overrideTrips,
} from '../../../../dev/scenarios/trips';
import { renderApp } from '../../../../dev/testing/renderApp';
import { loadUserData } from '../../../store';

async function followTram2() {
  const app = await renderApp({ link: LEIDSEPLEIN_LINK });
  await app.runSteps([
    OPEN_TRAM_2,
    OPEN_RIJKSMUSEUM,
    FOLLOW_TRIP,
    { waitFor: 'richting Nieuw Sloten' },
  ]);
  return app;
}

test('following a trip saves a journey of one leg', async () => {
  const { services } = await followTram2();
  expect((await loadUserData(services.storage)).savedJourneys).toMatchObject([
    {
      legs: [
        { fromName: 'Leidseplein', toName: 'Rijksmuseum', itineraryId: null },
      ],
    },
  ]);
});

test('a followed trip warns when its last stop is skipped', async () => {
  const { services, advanceClock } = await followTram2();
  overrideTrips(trip =>
    cancelStops(trip, index => trip.stops[index].name === 'Rijksmuseum'),
  )(services);
  await advanceClock(31_000);
  expect(
    screen.getAllByText(/stopt niet in Rijksmuseum/i)[0],
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { getSampleStop } from '../../../../dev/fakes/travel/sampleData';
import {
  cancelStops,
  LEIDSEPLEIN_LINK,
  OPEN_RIJKSMUSEUM,
  OPEN_TRAM_2,
  overrideTrips,
} from '../../../../dev/scenarios/trips';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createStopLink } from '../../../domain/links';
import { MINUTE_MS } from '../../../domain/time/time';
import { lightColors } from '../../../theme';

async function openTram2(configure) {
  const app = await renderApp({ link: LEIDSEPLEIN_LINK, configure });
  await app.runSteps([OPEN_TRAM_2]);
  return app;
}

test('a board row opens its trip with the stop marked', async () => {
  await openTram2();
  expect(
    await screen.findByLabelText(
      /^Leidseplein, Jouw halte, 10:00, 4 minuten vertraging/,
    ),
  ).toBeOnTheScreen();
});

test('a stop is dimmed once the vehicle has passed it', async () => {
  const { advanceClock } = await openTram2();
  expect(await screen.findByText('Koningsplein')).toHaveStyle({
    color: lightColors.text,
  });
  await advanceClock(6 * MINUTE_MS);
  expect(screen.getByText('Koningsplein')).toHaveStyle({
    color: lightColors.captionText,
  });
});

describe('a shortened trip', () => {
  const endAtLeidseplein = overrideTrips(trip =>
    cancelStops(
      trip,
      index =>
        index > trip.stops.findIndex(stop => stop.name === 'Leidseplein'),
    ),
  );

  test('names its actual terminus', async () => {
    await openTram2(endAtLeidseplein);
    expect(
      await screen.findByText('Rijdt niet verder dan Leidseplein'),
    ).toBeOnTheScreen();
  });

  test('strikes through the cancelled stops', async () => {
    await openTram2(endAtLeidseplein);
    expect(await screen.findByText('Rijksmuseum')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });
});

test('a train has no map button', async () => {
  const { runSteps } = await renderApp({
    link: createStopLink(getSampleStop('utrecht-centraal')),
  });
  await runSteps([{ press: /^Intercity naar/ }, { waitFor: 'Jouw station' }]);
  expect(screen.queryByLabelText('Volg op de kaart')).toBeNull();
});

test('the stop sheet opens the board of its stop', async () => {
  const { runSteps } = await openTram2();
  await runSteps([OPEN_RIJKSMUSEUM, { press: 'Vertrektijden' }]);
  expect(
    await screen.findByRole('header', { name: /^Rijksmuseum/ }),
  ).toBeOnTheScreen();
});

test('the stop sheet plans on from its stop at the expected arrival', async () => {
  const { runSteps } = await openTram2();
  await runSteps([OPEN_RIJKSMUSEUM, { press: 'Plan verder' }]);
  expect(await screen.findByLabelText(/^Van.*Rijksmuseum/)).toBeOnTheScreen();
  expect(screen.getByText(/10:06/)).toBeOnTheScreen();
});

test('a trip from an arrivals board has its origin in the title', async () => {
  const { runSteps } = await renderApp({ link: LEIDSEPLEIN_LINK });
  await runSteps([
    { press: 'Aankomst' },
    { press: /^Tram 2 uit Nieuw Sloten/ },
  ]);
  expect(
    await screen.findByRole('header', { name: /^Tram 2 uit Nieuw Sloten/ }),
  ).toBeOnTheScreen();
});

test('the share button shares the ride to the open stop', async () => {
  const { runSteps, services } = await openTram2();
  const shareText = jest.spyOn(services.shareService, 'shareText');
  await runSteps([OPEN_RIJKSMUSEUM, { press: 'Rit delen' }]);
  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Leidseplein.*Rijksmuseum/s),
  );
});

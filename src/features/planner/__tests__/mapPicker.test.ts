import { screen } from '@testing-library/react-native';
import { OPEN_MAP_STEPS } from '../../../../dev/scenarios/search';
import { dragMap } from '../../../../dev/testing/dragMap';
import { renderApp } from '../../../../dev/testing/renderApp';
import { calculateDistanceMeters } from '../../../domain/places/geometry';

const DOMPLEIN = { lat: 52.0908, lon: 5.1214 };
const AT_DOMPLEIN = {
  permissions: { location: 'granted' },
  position: DOMPLEIN,
};

test('the map starts at the device position and names its address', async () => {
  const { runSteps } = await renderApp(AT_DOMPLEIN);

  await runSteps([
    ...OPEN_MAP_STEPS,
    { waitFor: 'Domplein 9, Utrecht' },
    { press: 'Kies als bestemming' },
  ]);

  expect(screen.getByLabelText('Naar, Domplein 9, Utrecht')).toBeOnTheScreen();
});

test('a plan goes to the point under the pin, not to its nearest address', async () => {
  const { services, runSteps, advanceClock } = await renderApp(AT_DOMPLEIN);
  const planSpy = jest.spyOn(services.travelProvider, 'planJourney');
  await runSteps([...OPEN_MAP_STEPS, { waitFor: 'Domplein 9, Utrecht' }]);

  dragMap(0, -120);
  await runSteps([
    { waitFor: 'Bij Domplein 9, Utrecht' },
    { press: 'Kies als bestemming' },
    { press: 'Plan je reis' },
  ]);
  await advanceClock(0);

  const [{ to }] = planSpy.mock.lastCall;
  expect(calculateDistanceMeters(to, DOMPLEIN)).toBeCloseTo(200, -1);
});

test('a point can be chosen when its address cannot be loaded', async () => {
  const { services, runSteps } = await renderApp(AT_DOMPLEIN);
  services.travelProvider.setResponseMode('timeout');

  await runSteps([
    ...OPEN_MAP_STEPS,
    { waitFor: 'Punt op de kaart' },
    { press: 'Kies als bestemming' },
  ]);

  expect(screen.getByLabelText('Naar, Punt op de kaart')).toBeOnTheScreen();
});

test('without a map, the search does not offer one', async () => {
  const { runSteps } = await renderApp({
    configure: services => {
      services.MapView = null;
    },
  });

  await runSteps([{ press: /^Naar,/ }, { waitFor: /^Typ een adres/ }]);

  expect(screen.queryByText('Kies op de kaart')).toBeNull();
});

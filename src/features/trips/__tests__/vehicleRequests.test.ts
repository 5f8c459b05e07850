import {
  LEIDSEPLEIN_LINK,
  OPEN_VEHICLE_MAP,
} from '../../../../dev/scenarios/trips';
import { renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/time';

test('a map that is resumed hours after its trip requests no position', async () => {
  const { advanceClock, runSteps, services } = await renderApp({
    link: LEIDSEPLEIN_LINK,
  });
  await runSteps([
    ...OPEN_VEHICLE_MAP,
    { waitFor: /^Laatst bijgewerkt/ },
    { run: ({ appStateMonitor }) => appStateMonitor.setActive(false) },
    { run: ({ clock }) => clock.advanceTime(8 * HOUR_MS) },
  ]);
  const getPositions = jest.spyOn(
    services.travelProvider,
    'getVehiclePositions',
  );

  await runSteps([
    { run: ({ appStateMonitor }) => appStateMonitor.setActive(true) },
  ]);
  await advanceClock(MINUTE_MS);

  expect(getPositions).not.toHaveBeenCalled();
});

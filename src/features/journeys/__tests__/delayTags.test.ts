import { screen } from '@testing-library/react-native';
import {
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { RESULTS_LINK } from '../../../../dev/scenarios/journeysResults';
import {
  injectVehicleDeviation,
  VEHICLE_INDEXES,
} from '../../../../dev/scenarios/underWayData';
import { renderApp } from '../../../../dev/testing/renderApp';

const { imminent, underWay } = SAMPLE_JOURNEYS;

test.each([
  ['its result', { link: RESULTS_LINK }],
  ['its card in Saved', createSavedOptions([underWay, imminent])],
  ['its guidance card', createSavedOptions([imminent])],
])(
  'a journey that ends with a walk has the delay of its last vehicle on %s',
  async (_, options) => {
    await renderApp({
      ...options,
      configure: injectVehicleDeviation(VEHICLE_INDEXES.bus, {
        delayMinutes: 12,
      }),
    });

    expect(screen.getAllByText('Bus 2 +12')[0]).toBeOnTheScreen();
  },
);

import {
  createIsoTime,
  createTrip,
  createTripStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createTripStopModels } from '../tripStopModel';

const OTHER_STOP = {
  stopId: 'dam',
  plannedTime: createIsoTime('09:50'),
  direction: 'departures',
};

test.each([
  ['10:05', '10:07', 'Vertrek 10:07'],
  ['10:05', '10:05', null],
])(
  'a stop planned from 10:02 to 10:04 and expected from %s to %s has dwellText %j',
  (arrival, departure, expectedText) => {
    const stop = createTripStop({
      time: createIsoTime('10:02'),
      departureTime: createIsoTime('10:04'),
      expectedTime: createIsoTime(arrival),
      expectedDepartureTime: createIsoTime(departure),
    });

    const [model] = createTripStopModels(
      createTrip({ stops: [stop] }),
      OTHER_STOP,
      parseTestTime('09:58'),
    );

    expect(model.dwellText).toBe(expectedText);
  },
);

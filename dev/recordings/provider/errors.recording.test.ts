import { createStop, createTestJourney } from '../../testing/factories';
import { PROVIDER_PATHS } from '../../testing/loopbackServer';
import { readRecordingIndex } from '../recordingServer';
import { createRecordedPlanRequest, replayRecording } from '../replayRecording';

const CALLS_BY_ENDPOINT = {
  geocode: provider =>
    provider.searchLocations({ text: 'Delft', scope: 'all' }),
  stopTimes: provider =>
    provider.getDepartures({
      stop: createStop(),
      direction: 'departures',
      mode: null,
      rowCount: 10,
      startTime: null,
      periodMs: 0,
    }),
  stop: provider => provider.getStopLines(createStop()),
  plan: provider =>
    provider.planJourney(
      createRecordedPlanRequest('motis-local/delft-plan-stop-ids.json'),
      null,
    ),
  refreshItinerary: provider => provider.refreshJourney(createTestJourney()),
  trip: provider => provider.getTrip('trip-1'),
};

const KINDS_BY_STATUS = {
  400: 'rejected',
  404: 'notFound',
  422: 'rejected',
  503: 'server',
};
const KINDS_BY_NAME = {
  'delft-stop-unknown': 'notFound',
  'delft-plan-after-timetable': 'outsideTimetable',
  'delft-plan-before-timetable': 'outsideTimetable',
};

describe.each(Object.entries(CALLS_BY_ENDPOINT))(
  '%s',
  (endpoint, callProvider) => {
    const errorCases = readRecordingIndex()
      .filter(
        ({ path, status }) =>
          path === PROVIDER_PATHS[endpoint] && status !== 200,
      )
      .map(({ name, status }) => [
        name,
        KINDS_BY_NAME[name] ?? KINDS_BY_STATUS[status],
      ]);

    test.each(errorCases)('%s rejects with kind "%s"', async (name, kind) => {
      await expect(
        replayRecording(endpoint, `motis-local/${name}.json`, callProvider),
      ).rejects.toMatchObject({ kind });
    });
  },
);

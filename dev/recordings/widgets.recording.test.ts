import {
  CONFIGURATION_KEY,
  handleWatchRequest,
  SNAPSHOT_KEY,
  updateCompanions,
} from '../../src/companion';
import { createDataLayer } from '../../src/data/createDataLayer';
import {
  buildWidgetScript,
  loadWidgetScript,
  runExtensionRefresh,
} from '../companion/widgetScript';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFavourite } from '../testing/factories';
import { PROVIDER_PATHS } from '../testing/loopbackServer';
import { readRecording, startRecordingServer } from './recordingServer';

const BOARD_FILE = 'motis-public/stoptimes_utrecht_centraal.json';
const BOARD_TIME = Date.parse('2026-11-26T10:07:00+01:00');
const DISRUPTIONS_FILE = 'disruptions/2025-05-27.json';
const DISRUPTIONS_TIME = Date.parse('2025-05-27T23:00:00+02:00');

const utrechtCentraal = createFavourite({
  stopId: 'de-DELFI_000008400621',
  stopName: 'Utrecht Centraal',
  lat: 52.089397,
  lon: 5.109861,
});

let server;

beforeEach(async () => {
  server = await startRecordingServer();
  server.serveRecording(PROVIDER_PATHS.stopTimes, BOARD_FILE);
  server.serveRecording(PROVIDER_PATHS.disruptions, DISRUPTIONS_FILE);
});

afterEach(() => server.close());

function launchDataLayer(now) {
  const clock = { getCurrentTime: () => now };
  return createDataLayer({
    ...createFakeServices({ userData: { favourites: [utrechtCentraal] } }),
    clock,
    travelProvider: server.createProvider(clock),
  });
}

async function refreshSnapshot(now) {
  const dataLayer = launchDataLayer(now);
  await updateCompanions(dataLayer, 'background');
  const records = dataLayer.services.sharedStore.getRecords();
  return {
    configuration: JSON.parse(records[CONFIGURATION_KEY]),
    snapshot: JSON.parse(records[SNAPSHOT_KEY]),
  };
}

test('the disruptions widget counts 1 for disruptions/2025-05-27.json', async () => {
  const { snapshot } = await refreshSnapshot(DISRUPTIONS_TIME);
  expect(snapshot.disruptions.count).toBe(1);
});

test('the cancelled train to Venlo precedes its replacement', async () => {
  const { snapshot } = await refreshSnapshot(BOARD_TIME);
  const { rows } = snapshot.boards[0];
  const index = rows.findIndex(
    row => row.destination === 'Venlo' && row.status === 'cancelled',
  );
  expect(rows.slice(index, index + 2)).toMatchObject([
    { statusText: 'Rijdt niet' },
    { note: { text: 'Vervangende trein' }, destination: 'Venlo' },
  ]);
});

test("the extension's script builds the same snapshot as the app", async () => {
  const { configuration, snapshot } = await refreshSnapshot(BOARD_TIME);
  const [boardRequest, disruptionsRequest] = configuration.requests;
  const source = buildWidgetScript();
  const { widgetSnapshot } = runExtensionRefresh(
    () => loadWidgetScript(source),
    {
      nowEpochSeconds: BOARD_TIME / 1000,
      configurationJson: JSON.stringify(configuration),
      responseBodies: {
        [boardRequest.key]: readRecording(BOARD_FILE).toString(),
        [disruptionsRequest.key]: readRecording(DISRUPTIONS_FILE).toString(),
      },
    },
  );
  expect(JSON.parse(widgetSnapshot)).toEqual(snapshot);
});

test("the watch's list starts with the counted disruption", async () => {
  const reply = await handleWatchRequest(
    launchDataLayer(DISRUPTIONS_TIME),
    '{"version":2,"type":"disruptions"}',
  );
  const kinds = JSON.parse(reply).items.map(item => item.kind);
  expect(kinds.lastIndexOf('disruption')).toBe(0);
});

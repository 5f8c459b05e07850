import { handleWatchRequest, refreshWidgets } from '../../src/companion';
import { buildWidgetConfiguration } from '../../src/companion/widgets/buildWidgetConfiguration';
import {
  readSnapshot,
  storeConfiguration,
} from '../../src/companion/widgets/widgetStore';
import {
  buildWidgetScript,
  evaluateWidgetScript,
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

function createServices(now) {
  const clock = { getCurrentTime: () => now };
  return {
    ...createFakeServices(),
    clock,
    travelProvider: server.createProvider(clock),
  };
}

async function refreshSnapshot(now) {
  const services = createServices(now);
  const configuration = buildWidgetConfiguration(services.travelProvider, [
    utrechtCentraal,
  ]);
  await storeConfiguration(services, configuration);
  await refreshWidgets(services);
  return { configuration, snapshot: await readSnapshot(services.sharedStore) };
}

test('Widget C counts 1 for disruptions/2025-05-27.json', async () => {
  const { snapshot } = await refreshSnapshot(DISRUPTIONS_TIME);
  expect(snapshot.disruptions.count).toBe(1);
});

test('the cancelled train to Venlo precedes its replacement', async () => {
  const { snapshot } = await refreshSnapshot(BOARD_TIME);
  const { rows } = snapshot.boards[0];
  const index = rows.findIndex(
    row => row.destination === 'Venlo' && row.isCancelled,
  );
  expect(rows.slice(index, index + 2)).toMatchObject([
    { statusText: 'Rijdt niet' },
    { statusText: 'Vervangende trein', destination: 'Venlo' },
  ]);
});

test("the extension's script builds the same snapshot as the app", async () => {
  const { configuration, snapshot } = await refreshSnapshot(BOARD_TIME);
  const [boardRequest, disruptionsRequest] = configuration.requests;
  const scriptSnapshot = evaluateWidgetScript(buildWidgetScript(), {
    nowEpochSeconds: BOARD_TIME / 1000,
    configurationJson: JSON.stringify(configuration),
    responseBodies: {
      [boardRequest.key]: readRecording(BOARD_FILE).toString(),
      [disruptionsRequest.key]: readRecording(DISRUPTIONS_FILE).toString(),
    },
  });
  expect(scriptSnapshot).toEqual(snapshot);
});

test("the watch's list starts with the counted disruption", async () => {
  const reply = await handleWatchRequest(
    createServices(DISRUPTIONS_TIME),
    '{"version":1,"type":"disruptions"}',
  );
  const kinds = JSON.parse(reply).items.map(item => item.kind);
  expect(kinds.lastIndexOf('disruption')).toBe(0);
});

import { screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createStopLink, createTabLink } from '../../src/domain/links';
import { loadUserData } from '../../src/store';
import { createFavourite } from '../testing/factories';
import { getItemIndex } from '../testing/getItemIndex';
import { PROVIDER_PATHS } from '../testing/loopbackServer';
import type { RenderAppOptions } from '../testing/renderApp';
import { startRecordingServer, type RecordingServer } from './recordingServer';
import { renderRecordedApp } from './renderRecordedApp';

const DELFT = {
  id: 'nl-OpenOV_stoparea:18316',
  name: 'Delft',
  lat: 52.00654,
  lon: 4.35652,
};
const UTRECHT = {
  id: 'de-DELFI_000008400621',
  name: 'Utrecht Centraal',
  lat: 52.089397,
  lon: 5.109861,
};
const ROW_LABEL = / naar .*, (nu|over|om)/;

let server: RecordingServer;

beforeEach(async () => {
  server = await startRecordingServer();
  server.serveRecording(
    PROVIDER_PATHS.stop,
    'motis-local/delft-stop-parent.json',
  );
  server.serveRecording(
    PROVIDER_PATHS.stopTimes,
    'motis-local/delft-stoptimes-departures.json',
  );
});

afterEach(() => server.close());

function openBoard(options = {}) {
  return renderRecordedApp(server, { link: createStopLink(DELFT), ...options });
}

/** Scrolls through the board, and returns the text of each row in display order. */
async function readBoardRows(options?: RenderAppOptions) {
  const { user } = await openBoard(options);
  await screen.findAllByLabelText(ROW_LABEL);
  const rows: { text: string; isStruckThrough: boolean }[] = [];
  for (let y = 0; y <= 4200; y += 600) {
    await user.scrollTo(screen.getByTestId('board-list'), { y });
    for (const row of screen.getAllByLabelText(ROW_LABEL)) {
      const texts = within(row).getAllByText(/./);
      rows[getItemIndex(row)] = {
        text: texts.map(text => text.children.join('')).join(' '),
        isStruckThrough: texts.some(
          text =>
            StyleSheet.flatten(text.props.style).textDecorationLine ===
            'line-through',
        ),
      };
    }
  }
  return rows;
}

describe('delft-stoptimes-departures.json at 07:58', () => {
  test('the Sprinter to Den Haag Centraal shows 08:04 +7 and is sorted at 08:11', async () => {
    const texts = (await readBoardRows()).map(row => row.text);

    expect(texts.slice(16, 19)).toEqual([
      '08:10 Dordrecht SPR Rijdt niet',
      '08:04 +7 08:11 Den Haag Centraal SPR spoor 2',
      "08:11 +1 08:12 's-Gravenzande 455 perron G",
    ]);
  });

  test.each([
    ['08:06 8 min Vlissingen IC was 3 4', false],
    ['08:05 → 08:03 Zoetermeer Centrum West 455 perron F', false],
    ['08:10 Dordrecht SPR Rijdt niet', true],
  ])(
    'the board has the row "%s" with isStruckThrough %s',
    async (text, isStruckThrough) => {
      expect(await readBoardRows()).toContainEqual({ text, isStruckThrough });
    },
  );

  test('no row shows "?"', async () => {
    const rows = await readBoardRows();

    expect(rows).toHaveLength(41);
    expect(rows.filter(row => row.text.includes('?'))).toEqual([]);
  });

  test('the board has filters for Bus, Tram and Trein', async () => {
    await openBoard();
    await screen.findAllByLabelText(ROW_LABEL);

    expect(
      screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
    ).toEqual(['Alle', 'Trein', 'Bus', 'Tram']);
  });
});

test('the added train to Venlo follows the cancelled train as its replacement', async () => {
  server.serveRecording(
    PROVIDER_PATHS.stopTimes,
    'motis-public/stoptimes_utrecht_centraal.json',
  );

  const rows = await readBoardRows({
    link: createStopLink(UTRECHT),
    clockStartTime: '2026-11-26T10:07:00+01:00',
  });

  expect(rows.slice(21, 23)).toEqual([
    { text: '10:24 Venlo IC Rijdt niet', isStruckThrough: true },
    { text: '10:24 17 min Venlo IC Vervangende trein', isStruckThrough: false },
  ]);
});

test('a favourite with an unknown id receives the id of the recorded response', async () => {
  server.serveRecording(
    PROVIDER_PATHS.stopTimes,
    'motis-local/delft-stoptimes-unknown-stop-center-fallback.json',
  );
  const favourite = createFavourite({
    stopId: 'nl-OpenOV_0',
    stopName: DELFT.name,
    lat: DELFT.lat,
    lon: DELFT.lon,
  });

  const { services } = await renderRecordedApp(server, {
    link: createTabLink('departures'),
    userData: { favourites: [favourite] },
  });

  await waitFor(async () => {
    const { favourites } = await loadUserData(services.storage);
    expect(favourites).toEqual([{ ...favourite, stopId: DELFT.id }]);
  });
});

test('Nearby lists the stops of delft-map-stops-grouped.json by distance', async () => {
  server.serveRecording(
    PROVIDER_PATHS.mapStops,
    'motis-local/delft-map-stops-grouped.json',
  );

  await renderRecordedApp(server, {
    link: createTabLink('nearby'),
    position: DELFT,
  });

  const rows = await screen.findAllByLabelText(/ lopen\. /);
  expect(rows.map(row => row.props.accessibilityLabel.split('.')[0])).toEqual([
    'Delft, 10 m, 1 minuut lopen',
    'Delft Station, 150 m, 2 minuten lopen',
    'Bolwerk, 370 m, 5 minuten lopen',
    'Prinsenhof, 620 m, 9 minuten lopen',
  ]);
});

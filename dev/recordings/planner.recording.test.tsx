import { screen } from '@testing-library/react-native';
import { createContact } from '../scenarios/places';
import { createSearchSteps } from '../scenarios/planner';
import { PROVIDER_PATHS } from '../testing/loopbackServer';
import { startRecordingServer, type RecordingServer } from './recordingServer';
import { renderRecordedApp } from './renderRecordedApp';

let server: RecordingServer;

beforeEach(async () => {
  server = await startRecordingServer();
});

afterEach(() => server.close());

function serveGeocode(name: string) {
  server.serveRecording(PROVIDER_PATHS.geocode, `motis-local/${name}.json`);
}

async function searchText(text: string) {
  const { runSteps } = await renderRecordedApp(server);
  await runSteps(createSearchSteps(text));
}

async function selectContact(address: string) {
  const { services, runSteps } = await renderRecordedApp(server);
  services.contactService.setContacts([createContact('Kapper', address)]);
  await runSteps([{ press: 'Contacten' }, { press: /^Kapper/ }]);
}

test.each([
  ['roterdam centrall', 'delft-geocode-misspelled', 'Rotterdam Centraal'],
  ['Voldersgracht', 'delft-geocode-street', 'Fietsenstalling Voldersgracht'],
  ['qqqqxxxx', 'delft-geocode-no-match', 'Niets gevonden'],
  ['de', 'delft-geocode-two-characters', 'Typ nog even door'],
  ['2611 GS 87', 'delft-geocode-postcode', 'Zoek op straat en plaats'],
])(
  'a search for "%s" on %s shows "%s"',
  async (text, recording, expectedText) => {
    serveGeocode(recording);

    await searchText(text);

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  },
);

test('a search for "station delft" lists the railway station first', async () => {
  serveGeocode('delft-geocode-station');
  server.serveRecording(
    PROVIDER_PATHS.mapStops,
    'motis-options/mapstops-all-stations.json',
  );

  await searchText('station delft');

  const [firstRow] = await screen.findAllByLabelText(/Delft/);
  expect(firstRow).toHaveAccessibleName(/^Delft, Station/);
});

test.each([
  [
    'oude delft 95\n2611 bd delft\nnederland',
    'delft-geocode-address',
    'Oude Delft 95',
  ],
  ['Voldersgracht, Delft', 'delft-geocode-street', 'Voldersgracht'],
  [
    'Prinsengracht 263 hs, Amsterdam',
    'amsterdam-geocode-address',
    'Prinsengracht 263, Amsterdam',
  ],
  [
    'Prinsengracht 263-A, 1016 GV Amsterdam',
    'amsterdam-geocode-address',
    'Prinsengracht 263A, Amsterdam',
  ],
])(
  'the contact address %j on %s resolves to "%s"',
  async (address, recording, expectedLabel) => {
    serveGeocode(recording);

    await selectContact(address);

    expect(
      await screen.findByLabelText(`Naar, ${expectedLabel}`),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['Kalverstraat 95, Amsterdam', 'delft-geocode-address'],
  ['Delftseweg 95, Delft', 'delft-geocode-address'],
  ['Prinsengracht 265, Amsterdam', 'amsterdam-geocode-address'],
  ['Prinsengracht 263, Den Haag', 'amsterdam-geocode-address'],
  ['Prinsenhof 1, Delft', 'delft-geocode-stop'],
])(
  'the contact address %j on %s is not accepted',
  async (address, recording) => {
    serveGeocode(recording);

    await selectContact(address);

    expect(await screen.findByText('Adres niet gevonden')).toBeOnTheScreen();
  },
);

test('the request for a contact has type ADDRESS and no postcode or country', async () => {
  serveGeocode('delft-geocode-address');

  await selectContact('Oude Delft 95, 2611 BD Delft, Nederland');
  await screen.findByLabelText('Naar, Oude Delft 95');

  const requests = server.requests.filter(
    ({ path }) => path === PROVIDER_PATHS.geocode,
  );
  expect(requests).toMatchObject([
    { query: { text: 'Oude Delft 95, Delft', type: 'ADDRESS' } },
  ]);
});

test('a place at the Markt in Delft is labelled with the nearest address', async () => {
  server.serveRecording(
    PROVIDER_PATHS.reverseGeocode,
    'motis-local/delft-reverse-geocode-address.json',
  );
  const { runSteps } = await renderRecordedApp(server, {
    position: { lat: 52.0118, lon: 4.3592 },
  });

  await runSteps([
    { press: 'Thuis instellen' },
    { press: 'Gebruik huidige locatie' },
  ]);

  expect(await screen.findByText('Thuis is nu Markt 36')).toBeOnTheScreen();
});

import { parseProviderConfig } from '../parseProviderConfig';

const MOTIS_URL = 'https://motis.invalid';

test('parseProviderConfig names MOTIS_URL when it is empty', () => {
  expect(() => parseProviderConfig({ MOTIS_URL: '' }, null)).toThrow(
    'MOTIS_URL',
  );
});

test('parseProviderConfig returns null for each empty optional variable', () => {
  const config = parseProviderConfig(
    {
      MOTIS_URL,
      VEHICLE_POSITIONS_URL: '',
      DISRUPTIONS_URL: '',
      DISRUPTIONS_API_KEY: '',
    },
    null,
  );

  expect(config).toMatchObject({
    vehiclePositionsUrl: null,
    disruptionsUrl: null,
    disruptionsApiKey: null,
  });
});

test.each([
  ['30', 30_000],
  ['', undefined],
  ['-5', undefined],
])(
  'parseProviderConfig converts the feed interval "%s" to %s',
  (text, expectedIntervalMs) => {
    const config = parseProviderConfig(
      { MOTIS_URL, VEHICLE_FEED_INTERVAL_SECONDS: text },
      null,
    );

    expect(config.vehicleFeedIntervalMs).toBe(expectedIntervalMs);
  },
);

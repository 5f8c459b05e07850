import { PROVIDER_PATHS } from '../../../../dev/testing/loopbackServer';
import { setUpProvider } from '../../http/__tests__/setUpProvider';
import {
  createAddressMatch,
  createStopMatch,
  DELFT,
  moveNorth,
} from './motisFactories';

const context = setUpProvider();

function searchLocations(text, matches = [], scope = 'all') {
  context.serveBody('geocode', matches);
  return context.provider.searchLocations({ text, scope });
}

describe('the geocoder request', () => {
  test('has a bounding box around the Netherlands', async () => {
    await searchLocations('Markt');
    expect(context.getQueries('geocode')).toEqual([
      { text: 'Markt', min: '50.7,3.3', max: '53.6,7.3', language: 'nl' },
    ]);
  });

  test.each([
    ['’s-hertogenbosch', "'s-hertogenbosch"],
    ['den  bosch ', "'s-Hertogenbosch"],
    ['utrecht cs', 'utrecht Centraal'],
    ['Marie\u0308nberg', 'Mariënberg'],
    ['Markt 87 2611GS Delft', 'Markt 87 Delft'],
    ['Neude 11, 3512 AE Utrecht', 'Neude 11, Utrecht'],
    ['P+R Noord #2 & 100%', 'P+R Noord #2 & 100%'],
    ['Markt \ud83d', 'Markt'],
  ])('for %j has the text "%s"', async (typedText, expectedText) => {
    await searchLocations(typedText);
    expect(context.getQueries('geocode')).toMatchObject([
      { text: expectedText },
    ]);
  });

  test('has at most 200 characters of text', async () => {
    await searchLocations('a'.repeat(10_000));
    expect(context.getQueries('geocode')[0].text).toHaveLength(200);
  });

  test.each(['de', '   ', '2741JV', '2741 jv', '2741 jv 12', '2741JV 12a'])(
    'is not sent for "%s"',
    async text => {
      expect(await searchLocations(text, [createStopMatch()])).toEqual([]);
      expect(context.server.requests).toEqual([]);
    },
  );
});

describe('searchLocations', () => {
  test.each([
    ["'s-Hertogenbosch", "'s-Hertogenbosch"],
    ['’s-hertogenbosch', "'s-Hertogenbosch"],
    ['den bosch', "'s-Hertogenbosch"],
    ['marienberg', 'Mariënberg'],
    ['utrecht cs', 'Utrecht Centraal'],
  ])('lists the station first for "%s"', async (text, name) => {
    const results = await searchLocations(text, [
      createAddressMatch({ type: 'PLACE', name }),
      createStopMatch({ name }),
    ]);
    expect(results).toMatchObject([
      { stop: { name, kind: 'station' } },
      { category: 'pointOfInterest' },
    ]);
  });

  test('finds the railway station "Delft" for "station delft"', async () => {
    const matchesByText = {
      'station delft': [
        createStopMatch({
          id: 'nl_tram',
          name: 'Station Delft',
          modes: ['TRAM'],
        }),
      ],
      delft: [
        createStopMatch({ id: 'nl_delfzijl', name: 'Delfzijl' }),
        createStopMatch(),
      ],
    };
    context.server.setHandler(PROVIDER_PATHS.geocode, ({ query }, response) =>
      response.end(JSON.stringify(matchesByText[query.text])),
    );
    const results = await context.provider.searchLocations({
      text: 'station delft',
      scope: 'stops',
    });
    expect(results.map(result => result.name)).toEqual([
      'Delft',
      'Station Delft',
    ]);
  });

  test('returns an address with its parts and a label with the town', async () => {
    expect(
      await searchLocations('Markt 87', [
        createAddressMatch({ zip: '2611 GS' }),
      ]),
    ).toEqual([
      {
        category: 'address',
        name: 'Markt 87',
        town: 'Delft',
        location: {
          label: 'Markt 87, Delft',
          type: 'address',
          stopId: null,
          ...DELFT,
        },
        stop: null,
        address: { street: 'Markt', houseNumber: '87', postcode: '2611GS' },
      },
    ]);
  });

  test('returns an address without a house number as a street', async () => {
    const match = createAddressMatch({
      name: 'Markt',
      street: undefined,
      houseNumber: undefined,
    });
    expect(await searchLocations('Markt', [match])).toMatchObject([
      { category: 'street', address: { street: 'Markt', houseNumber: null } },
    ]);
  });

  test('prefers the town to its municipality', async () => {
    const areas = [
      { name: 'Midden-Delfland', adminLevel: 8, default: true },
      { name: 'Schipluiden', adminLevel: 10 },
    ];
    expect(
      await searchLocations('Markt', [createAddressMatch({ areas })]),
    ).toMatchObject([{ town: 'Schipluiden' }]);
  });

  test('does not use the country as the town', async () => {
    const areas = [{ name: 'Nederland', adminLevel: 2, default: true }];
    expect(
      await searchLocations('Markt', [createAddressMatch({ areas })]),
    ).toMatchObject([{ town: '' }]);
  });

  test('identifies addresses by label, since their ids are empty', async () => {
    const matches = ['Markt 1', 'Markt 2', 'Markt 1'].map(name =>
      createAddressMatch({ name }),
    );
    expect(await searchLocations('Markt', matches)).toMatchObject([
      { name: 'Markt 1' },
      { name: 'Markt 2' },
    ]);
  });

  test('merges the copies of a stop', async () => {
    const results = await searchLocations('Prinsenhof', [
      createStopMatch({ id: 'nl_1', name: 'Prinsenhof', modes: ['TRAM'] }),
      createStopMatch({
        id: 'nl_2',
        name: 'Delft, Prinsenhof',
        modes: ['BUS'],
        ...moveNorth(DELFT, 30),
      }),
    ]);
    expect(results).toMatchObject([
      {
        location: { label: 'Prinsenhof, Delft', stopId: 'nl_1' },
        stop: { modes: ['bus', 'tram'] },
      },
    ]);
  });

  test('keeps a Dutch station from a foreign feed', async () => {
    const match = createStopMatch({ id: 'be-sncb_1', name: 'Maastricht (NL)' });
    expect(await searchLocations('Maastricht', [match])).toMatchObject([
      { stop: { id: 'be-sncb_1', name: 'Maastricht' } },
    ]);
  });

  test.each([
    ['a stop without modes', createStopMatch({ modes: undefined })],
    ['a foreign address', createAddressMatch({ country: 'BE' })],
  ])('omits %s', async (_name, match) => {
    expect(await searchLocations('Markt', [match])).toEqual([]);
  });

  test.each([
    ['stops', 'STOP', 'stop'],
    ['addresses', 'ADDRESS', 'address'],
  ])('limits scope "%s" to type %s', async (scope, type, category) => {
    expect(
      await searchLocations(
        'Markt',
        [createStopMatch(), createAddressMatch()],
        scope,
      ),
    ).toMatchObject([{ category }]);
    expect(context.getQueries('geocode')).toMatchObject([{ type }]);
  });
});

describe('findNearestAddress', () => {
  test('returns the closest address', async () => {
    context.serveBody('reverseGeocode', [
      createStopMatch(),
      createAddressMatch({ name: 'Markt 1', ...moveNorth(DELFT, 40) }),
      createAddressMatch(moveNorth(DELFT, 10)),
    ]);
    expect(await context.provider.findNearestAddress(DELFT)).toMatchObject({
      label: 'Markt 87, Delft',
    });
  });

  test('returns null without a match', async () => {
    context.serveBody('reverseGeocode', []);
    expect(await context.provider.findNearestAddress(DELFT)).toBeNull();
  });
});

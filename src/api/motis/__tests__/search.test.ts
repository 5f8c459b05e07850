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

function createNumberMatch(houseNumber) {
  return createAddressMatch({ name: `Markt ${houseNumber}`, houseNumber });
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
    ['mekelweg4', 'mekelweg 4'],
    ['breestraat9delft', 'breestraat 9 delft'],
    ['oranjestraat 48 f', 'oranjestraat 48f'],
    ['oranjestraat 48 - F delft', 'oranjestraat 48F delft'],
    ['kanaalweg 3a / 21', 'kanaalweg 3a-21'],
    ['2e Oosterparkstraat 5, 1091 HV', '2e Oosterparkstraat 5'],
    ['Prinsengracht 1001 hs', 'Prinsengracht 1001-hs'],
    ['Rĳswĳk', 'Rijswijk'],
    ['bushalte Markt', 'Markt'],
    ['2741 jv', '2741JV'],
    ['2741jv12 a', '2741JV 12a'],
    ['delft 2611gs 87', '2611GS 87 delft'],
    ['2611 GS Delft', '2611GS Delft'],
    ['2611GS Delft, Markt 87', 'Delft, Markt 87'],
    ['P+R Noord #2 & 100%', 'P+R Noord #2 & 100%'],
    ['Markt \ud83d', 'Markt'],
  ])('for %j has the text "%s"', async (typedText, expectedText) => {
    await searchLocations(typedText);
    expect(context.getQueries('geocode')[0].text).toBe(expectedText);
  });

  test('is biased towards the position', async () => {
    context.serveBody('geocode', []);
    await context.provider.searchLocations({
      text: 'Markt',
      scope: 'all',
      position: { lat: 52.01, lon: 4.36 },
    });
    expect(context.getQueries('geocode')).toMatchObject([
      { place: '52.01000,4.36000', placeBias: '3' },
    ]);
  });

  test('has at most 200 characters of text', async () => {
    await searchLocations('a'.repeat(10_000));
    expect(context.getQueries('geocode')[0].text).toHaveLength(200);
  });

  test.each(['de', '   '])('is not sent for "%s"', async text => {
    expect(await searchLocations(text, [createStopMatch()])).toEqual([]);
    expect(context.server.requests).toEqual([]);
  });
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

  test('lists the typed house number first', async () => {
    const matches = ['23-I', '23-II'].map(createNumberMatch);
    const [result] = await searchLocations('markt 23 II', matches);
    expect(result.name).toBe('Markt 23-II');
    expect(context.getQueries('geocode')).toHaveLength(1);
  });

  test('finds a suffix that the geocoder misses through the bare number', async () => {
    context.serveSequence('geocode', [
      [[]],
      [['6', '6-I'].map(createNumberMatch)],
    ]);
    const [result] = await context.provider.searchLocations({
      text: 'markt 6-I delft',
      scope: 'all',
    });
    expect(result.name).toBe('Markt 6-I');
    expect(context.getQueries('geocode')[1].text).toBe('markt 6 delft');
  });

  test('accepts for a postcode only the results that have it', async () => {
    const results = await searchLocations('2611 gs 87', [
      createStopMatch(),
      createAddressMatch({ name: 'Markt 1', zip: '2801 JG' }),
      createAddressMatch({ name: '2611GS 87', street: '2611GS' }),
      createAddressMatch({ zip: '2611 GS' }),
    ]);
    expect(results.map(({ name }) => name).sort()).toEqual([
      '2611GS 87',
      'Markt 87',
    ]);
  });

  test('lists the address with the typed postcode first', async () => {
    const [result] = await searchLocations('markt 87 2611gs', [
      createAddressMatch({ ...moveNorth(DELFT, 5000), zip: '2631 EE' }),
      createAddressMatch({ zip: '2611 GS' }),
    ]);
    expect(result.address.postcode).toBe('2611GS');
  });

  test.each(['markt 87 delft', 'delft markt 87'])(
    'finds "%s" without the town when that hides the street',
    async text => {
      context.serveSequence('geocode', [
        [[createStopMatch()]],
        [[createAddressMatch()]],
      ]);
      const [result] = await context.provider.searchLocations({
        text,
        scope: 'all',
      });
      expect(result.name).toBe('Markt 87');
      expect(context.getQueries('geocode')[1].text).toBe('markt 87');
    },
  );

  test('removes the separators of the source from a name', async () => {
    const match = createAddressMatch({ type: 'PLACE', name: 'Bruna;PostNL ,' });
    expect(await searchLocations('bruna', [match])).toMatchObject([
      { name: 'Bruna / PostNL' },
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

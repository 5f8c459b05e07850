import fc from 'fast-check';
import {
  buildAddressQuery,
  formatAddress,
  parseAddress,
} from '../addressParsing';

test('parseAddress splits an address that is stored on one line', () => {
  expect(parseAddress('Neude 11-A, 3512 AE Utrecht')).toEqual({
    street: 'Neude',
    houseNumber: '11',
    houseNumberSuffix: '-A',
    postcode: '3512AE',
    town: 'Utrecht',
  });
});

test.each([
  'Neude 11 Utrecht',
  'Neude, 11, Utrecht',
  '  Neude   11 ,  Utrecht ',
  'Neude 11 3512AE Utrecht Nederland',
  'Neude 11\r\n3512 AE  Utrecht\r\nThe Netherlands',
  'Neude 11, Utrecht 3512 AE, NL',
  'Bibliotheek\nt.a.v. de balie\nNeude 11\nUtrecht',
  'Gebouw 3, Neude 11, Kamer 2.14, Utrecht',
  '🏠 Neude 11\u200e, Utrecht',
  'Neude 11–A, Utrecht',
  'Neude nr. 11; Utrecht',
  'Neude 11 - Utrecht',
  'Neude 11 te Utrecht',
  'Neude 11, NL-3512 AE Utrecht',
  'p/a Neude 11, Utrecht',
  'Neude 11a Utrecht',
  'Neude 11-A, Utrecht',
  'Neude 11 hs Utrecht',
  'Neude 11 III, Utrecht',
  'Neude 11-2 hoog, Utrecht',
  'Neude 11 3e etage, Utrecht',
])('buildAddressQuery reduces %j to street, number and town', text => {
  expect(buildAddressQuery(parseAddress(text))).toBe('Neude 11, Utrecht');
});

test.each([
  ['2e Jan Steenstraat', '10', 'Amsterdam'],
  ['Plein 1940', '12', 'Rotterdam'],
  ["Plein '40-'45", '1', 'Amsterdam'],
  ['Markt', '1', "'s-Hertogenbosch"],
  ['Rijksstraatweg', '1200', 'De Meern'],
  ['Strandweg', '5', 'Hoek van Holland'],
  ['Kamerlingh Onneslaan', '3', 'Amsterdam'],
])(
  'parseAddress separates street "%s", number %s and town "%s"',
  (street, houseNumber, town) => {
    expect(parseAddress(`${street} ${houseNumber} ${town}`)).toMatchObject({
      street,
      houseNumber,
      town,
    });
  },
);

test('parseAddress does not read a four-digit number with suffix "hs" as the postcode', () => {
  expect(
    parseAddress('Prinsengracht 1001 hs, 1017 KN Amsterdam'),
  ).toMatchObject({
    houseNumber: '1001',
    postcode: '1017KN',
    town: 'Amsterdam',
  });
});

test('parseAddress prefers knownTown to the line after the street', () => {
  expect(parseAddress('Neude 11\nachterom', 'Utrecht').town).toBe('Utrecht');
});

test('parseAddress drops the addressee of an address without a house number', () => {
  expect(formatAddress(parseAddress('Kapper\nKalverstraat\nAmsterdam'))).toBe(
    'Kalverstraat, Amsterdam',
  );
});

test('formatAddress shows the postcode when the town is missing', () => {
  expect(formatAddress(parseAddress('Neude 11, 3512 ae'))).toBe(
    'Neude 11, 3512AE',
  );
});

test('parseAddress returns five strings for any text', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(Object.values(parseAddress(text))).toEqual(
        Array(5).fill(expect.any(String)),
      );
    }),
    { seed: 1 },
  );
});

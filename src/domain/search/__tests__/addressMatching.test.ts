import { createLocation } from '../../../../dev/testing/factories';
import { resolveAddress } from '../addressMatching';
import { parseAddress } from '../addressParsing';
import type { SearchResult } from '../../types';

function createResult(
  street: string,
  houseNumber: string | null,
  town: string,
  postcode: string | null = null,
): SearchResult {
  return {
    category: 'address',
    name: street,
    town,
    location: createLocation(),
    stop: null,
    address: { street, houseNumber, postcode },
  };
}

const neude = createResult('Neude', '11', 'Utrecht', '3512AE');

test.each([
  ['neude 11 utrecht', neude],
  ['Neude 11 hs, Utrecht', neude],
  ['Neude 11, 3512 AE', neude],
  ["Spui 70, 's-Gravenhage", createResult('Spui', '70', 'Den Haag')],
  ['Spui 70, Den Haag', createResult('Spui', '70', "'s-Gravenhage")],
  ['Markt 1, Den Bosch', createResult('Markt', '1', "'s-Hertogenbosch")],
  [
    'Burg. Reigerstr. 5, Utrecht',
    createResult('Burgemeester Reigerstraat', '5', 'Utrecht'),
  ],
  ['Belgielaan 2, Haarlem', createResult('Belgiëlaan', '2', 'Haarlem')],
  [
    'Strandweg 1, 2586 JK Scheveningen',
    createResult('Strandweg', '1', 'Den Haag', '2586JK'),
  ],
  ['Markt 1, Rijswijk (ZH)', createResult('Markt', '1', 'Rijswijk')],
  ['Oude Delft 95, Delft', createResult('Oude Delft', '95', '')],
  ['Kalverstraat, Amsterdam', createResult('Kalverstraat', null, 'Amsterdam')],
])('resolveAddress accepts the same building for "%s"', (text, result) => {
  expect(resolveAddress(parseAddress(text), [result]).match).toBe(result);
});

test.each([
  [
    'a similar street',
    'Kalverstraat 1, Amsterdam',
    createResult('Kalkoenstraat', '1', ''),
  ],
  ['another house number', 'Neude 1, Utrecht', neude],
  [
    'the street without the number',
    'Neude 11, Utrecht',
    createResult('Neude', null, 'Utrecht'),
  ],
  ['another town', 'Neude 11, Zeist', neude],
  ['another postcode district', 'Neude 11, 3701 AE', neude],
  ['any town for an address without an area', 'Neude 11', neude],
  [
    'a result that is not an address',
    'Neude 11, Utrecht',
    { ...neude, address: null },
  ],
])('resolveAddress rejects %s', (_, text, result) => {
  expect(resolveAddress(parseAddress(text), [result]).match).toBeNull();
});

test.each([
  ['11A', '11-A'],
  ['11A', '11 a'],
  ['11', '11'],
  ['11-2', '11/2'],
])(
  'resolveAddress selects number %s for "%s"',
  (expectedNumber, typedNumber) => {
    const results = ['11B', '11A', '11', '11-2'].map(houseNumber =>
      createResult('Neude', houseNumber, 'Utrecht'),
    );

    const { match } = resolveAddress(
      parseAddress(`Neude ${typedNumber}, Utrecht`),
      results,
    );

    expect(match?.address?.houseNumber).toBe(expectedNumber);
  },
);

const delft = createResult('Markt', '1', 'Delft', '2611GP');
const gouda = createResult('Markt', '1', 'Gouda', '2801JG');

test.each([[[delft]], [[gouda]], [[delft, gouda]]])(
  'resolveAddress leaves the choice when town and postcode disagree (%#)',
  results => {
    expect(
      resolveAddress(parseAddress('Markt 1, 2801 JG Delft'), results),
    ).toEqual({ match: null, errorKind: 'conflict', candidates: results });
  },
);

describe('one address in two towns named Rijswijk', () => {
  const results = ['2282AA', '4023AA'].map((postcode, index) => ({
    ...createResult('Kerkstraat', '5', 'Rijswijk', postcode),
    location: createLocation({ lon: 4.3 + index }),
  }));

  test('is ambiguous without a postcode', () => {
    expect(
      resolveAddress(parseAddress('Kerkstraat 5, Rijswijk'), results),
    ).toEqual({ match: null, errorKind: 'ambiguous', candidates: results });
  });

  test('is resolved by the postcode', () => {
    const address = parseAddress('Kerkstraat 5, 4023 AA Rijswijk');

    expect(resolveAddress(address, results).match).toBe(results[1]);
  });
});

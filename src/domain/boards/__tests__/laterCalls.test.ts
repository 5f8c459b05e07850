import { createDeparture } from '../../../../dev/testing/factories';
import { getMainCallNames, searchCallNames } from '../laterCalls';

const train = createDeparture({
  mode: 'train',
  laterCalls: [
    { name: 'Alphen a/d Rijn', importance: 0.1 },
    { name: 'Houten', importance: 0.1 },
    { name: "'s-Hertogenbosch", importance: 0.5 },
    { name: 'Mariënberg', importance: 0.2 },
    { name: 'Eindhoven Centraal', importance: 0.7 },
    { name: 'Maastricht', importance: 0.9 },
  ],
});

test('getMainCallNames returns the 2 most important calls before the destination, in order of travel', () => {
  expect(getMainCallNames(train)).toEqual([
    "'s-Hertogenbosch",
    'Eindhoven Centraal',
  ]);
});

test.each([
  ['den bosch', "'s-Hertogenbosch"],
  [' MARIENBERG ', 'Mariënberg'],
  ['eindhoven cs', 'Eindhoven Centraal'],
  ['maastricht centraal', 'Maastricht'],
  ['ns station houten', 'Houten'],
  ['alphen aan den rijn', 'Alphen a/d Rijn'],
  ['station maas', 'Maastricht'],
])('searchCallNames finds "%s"', (query, expectedName) => {
  expect(searchCallNames([train, train], query)).toEqual([expectedName]);
});

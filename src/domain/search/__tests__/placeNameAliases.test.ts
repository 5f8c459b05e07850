import { expandPlaceNameAliases } from '../placeNameAliases';

test.each([
  ['utrecht c.s.', 'utrecht Centraal'],
  ['C.S. Adama van Scheltemaplein', 'C.S. Adama van Scheltemaplein'],
  ['station Den  Bosch', "station 's-Hertogenbosch"],
  ['’s-Gravenhage', 'Den Haag'],
  ['a’dam cs', 'Amsterdam Centraal'],
  ["R'dam Blaak", 'Rotterdam Blaak'],
  ['Johannes van den Bosch', 'Johannes van den Bosch'],
  ['den-bosch', "'s-Hertogenbosch"],
  ['a‘dam c.s. ', 'Amsterdam Centraal'],
  ['Olympics', 'Olympics'],
])('expandPlaceNameAliases("%s") returns "%s"', (text, expectedText) => {
  expect(expandPlaceNameAliases(text)).toBe(expectedText);
});

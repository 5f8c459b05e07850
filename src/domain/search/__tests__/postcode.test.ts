import { containsPostcode, findPostcode, removePostcode } from '../postcode';

test.each([
  '2741JV',
  '2741 JV',
  '2741 jv 12',
  '2741 Jv',
  '2741jv12',
  '2741\u00a0JV',
  'Kerkweg 12, 2741  JV Waddinxveen',
])('findPostcode returns "2741JV" for "%s"', text => {
  expect(findPostcode(text)).toBe('2741JV');
});

test('findPostcode returns null for text without a postcode', () => {
  expect(findPostcode('Neude 11')).toBeNull();
});

test.each([
  ['3512 DE Utrecht', true],
  ['2741', false],
  ['0741JV', false],
  ['12741JV', false],
  ['Plein 1944 Nijmegen', false],
  ['Plein 1944 te Nijmegen', false],
  ['Rijksstraatweg 1200 De Meern', false],
])('containsPostcode("%s") returns %s', (text, expectedResult) => {
  expect(containsPostcode(text)).toBe(expectedResult);
});

test.each([
  ['Neude 11, 3512 AE Utrecht', 'Neude 11, Utrecht'],
  ['Neude 11, 3512AE, Utrecht', 'Neude 11, Utrecht'],
  ['Markt 87 2611gs Delft', 'Markt 87 Delft'],
  ['2741 jv 12', '12'],
  ['2741JV', ''],
  ['Neude 11', 'Neude 11'],
])('removePostcode("%s") returns "%s"', (text, expectedText) => {
  expect(removePostcode(text)).toBe(expectedText);
});

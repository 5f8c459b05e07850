import { cleanPlaceName } from '../ownPlaces';

test.each([
  ['  Oma\u00a0 en opa ', 'Oma en opa'],
  ['\u200b', ''],
  ['👩‍🎓', '👩‍🎓'],
])('cleanPlaceName(%j) returns %j', (text, expectedName) => {
  expect(cleanPlaceName(text)).toBe(expectedName);
});

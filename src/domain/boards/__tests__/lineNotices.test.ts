import { isNoticeAboutLine } from '../lineNotices';

test.each([
  ['Tram 5 stopt hier niet', '5', true],
  ['Tram 5 stopt hier niet', '2', false],
  ['Tram 12 rijdt om', '2', false],
  ['Bussen N84 en N88 rijden om', 'N88', true],
  ['Halte 50 meter verplaatst', '2', true],
])('"%s" is about line %s: %s', (title, line, expectedResult) => {
  expect(isNoticeAboutLine(title, { line })).toBe(expectedResult);
});

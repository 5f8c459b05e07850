import { buildUrl } from '../buildUrl';

test.each([
  ['https://example.test', 'https://example.test/api?n=1'],
  [' https://example.test/ ', 'https://example.test/api?n=1'],
  ['https://example.test/motis/', 'https://example.test/motis/api?n=1'],
  [
    'https://example.test/?token=a%2Bb',
    'https://example.test/api?token=a%2Bb&n=1',
  ],
  ['https://example.test?n=5#top', 'https://example.test/api?n=1'],
])('buildUrl extends "%s" to "%s"', (baseUrl, expectedUrl) => {
  expect(buildUrl(baseUrl, '/api', { n: 1 })).toBe(expectedUrl);
});

test('buildUrl percent-encodes "+", "#", "|" and "&"', () => {
  expect(buildUrl('', '/api', { id: 'a+b#c|d&e' })).toBe(
    '/api?id=a%2Bb%23c%7Cd%26e',
  );
});

test('buildUrl sends an array as one comma-separated value', () => {
  expect(buildUrl('', '/api', { mode: ['BUS', 'COACH'] })).toBe(
    '/api?mode=BUS%2CCOACH',
  );
});

test('buildUrl removes a configured parameter whose value is undefined', () => {
  expect(buildUrl('/list?isActive=true', '', { isActive: undefined })).toBe(
    '/list',
  );
});

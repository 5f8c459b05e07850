import { parsePreviewParameters } from '../parsePreviewParameters';

test('parsePreviewParameters selects the commuter scenario by default', () => {
  expect(parsePreviewParameters('').scenario.name).toBe('commuter');
});

test('parsePreviewParameters accepts an unescaped plus sign in clockStartTime', () => {
  const { clockStartTime } = parsePreviewParameters(
    '?clockStartTime=2026-10-09T07:58+02:00',
  );

  expect(clockStartTime).toBe('2026-10-09T07:58+02:00');
});

test('parsePreviewParameters converts position to coordinates', () => {
  expect(parsePreviewParameters('?position=52.09, 5.11').position).toEqual({
    lat: 52.09,
    lon: 5.11,
  });
});

test.each([
  ['scenario', 'missing'],
  ['clockStartTime', 'tomorrow'],
  ['position', '52.09'],
  ['position', '95,5'],
  ['link', 'saved'],
  ['motisUrl', 'localhost:8080'],
])(
  'parsePreviewParameters names the invalid parameter %s=%s',
  (name, value) => {
    expect(() => parsePreviewParameters(`?${name}=${value}`)).toThrow(
      `${name}="${value}"`,
    );
  },
);

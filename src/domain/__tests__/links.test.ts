import fc from 'fast-check';
import { createStopLink, parseLink } from '../links';

test.each(['departures', 'nearby', 'disruptions', 'saved'])(
  'parseLink reads the %s tab',
  tab => {
    expect(parseLink(`zometeen://${tab}`)).toEqual({ kind: 'tab', tab });
  },
);

test('parseLink decodes the ends of a results link', () => {
  expect(
    parseLink(
      'zometeen://results?from=52.1,4.3&fromLabel=P%2BR%20%26%20Zo&to=52.2%2C4.4',
    ),
  ).toEqual({
    kind: 'results',
    from: { lat: 52.1, lon: 4.3, label: 'P+R & Zo' },
    to: { lat: 52.2, lon: 4.4, label: null },
  });
});

test.each([
  'other://departures',
  'zometeen://',
  'zometeen://unknown',
  'zometeen://stop/1?name=Dam',
  'zometeen://stop/1?name=Dam&lat=&lon=',
  'zometeen://stop/1?name=Dam&lat=91&lon=4',
  'zometeen://stop/%E0%A4%A?name=Dam&lat=52&lon=4',
  'zometeen://results?from=52&to=52,4',
])('parseLink returns null for %s', url => {
  expect(parseLink(url)).toBeNull();
});

test('parseLink returns null for an oversized name', () => {
  expect(
    parseLink(`zometeen://stop/1?name=${'a'.repeat(10_000)}&lat=52&lon=4`),
  ).toBeNull();
});

test('parseLink reverses createStopLink for any id and name', () => {
  const textArbitrary = fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom(...'a/?&=+#%|:') }),
    )
    .map(text => `a${text}z`);
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (id, name) => {
      const stop = { id, name, lat: 52.3641, lon: 4.8829 };
      expect(parseLink(createStopLink(stop))).toEqual({ kind: 'stop', stop });
    }),
    { seed: 1 },
  );
});

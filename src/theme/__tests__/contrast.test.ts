import fc from 'fast-check';
import { darkColors, lightColors, SEVERITY_COLORS } from '../colors';
import { calculateContrastRatio } from '../contrast';
import { getContrastingTextColor, getVisibleStrokeColor } from '../lineColors';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'captionText',
  'primaryText',
  'danger',
  'warning',
  'success',
];
const SURFACE_COLORS = [
  'screenBackground',
  'cardBackground',
  'inputBackground',
  'primaryBackground',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    SURFACE_COLORS.map(surface => [text, surface]),
  ),
  ...Object.values(SEVERITY_COLORS).map(({ foreground, background }) => [
    foreground,
    background,
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'dangerFill'],
  ['secondaryText', 'border'],
  ['text', 'raisedBackground'],
  ['primaryText', 'raisedBackground'],
];

test('calculateContrastRatio of black and white returns 21', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBe(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s appearance', (_, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, surface) => {
      expect(
        calculateContrastRatio(colors[text], colors[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a line in the colour of the card gets a grey stroke', () => {
    expect(getVisibleStrokeColor(colors.cardBackground, colors)).toBe(
      colors.captionText,
    );
  });
});

test('badge text has a contrast of at least 4.5 on any line colour', () => {
  const colorArbitrary = fc
    .nat(0xffffff)
    .map(value => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colorArbitrary, color => {
      expect(
        calculateContrastRatio(color, getContrastingTextColor(color)),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, examples: [['#FFFFFF']] },
  );
});

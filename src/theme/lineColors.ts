import { isStoppingTrain } from '../domain/trips/line';
import type { Line, Mode } from '../domain/types';
import type { Colors } from './colors';
import { calculateContrastRatio } from './contrast';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST_RATIO = 4.5;
const MIN_STROKE_CONTRAST_RATIO = 1.3;

export const MODE_COLORS: Record<Mode, string> = {
  train: '#FFC917',
  tram: '#1344FF',
  bus: '#047857',
  metro: '#6D28D9',
  ferry: '#0E7490',
};

export function getLineColor(line: Pick<Line, 'mode' | 'lineColor'>): string {
  return line.lineColor ?? MODE_COLORS[line.mode];
}

/** Black reaches the minimum contrast on every colour on which white does not. */
export function getContrastingTextColor(backgroundColor: string): string {
  const whiteContrast = calculateContrastRatio(backgroundColor, WHITE);
  return whiteContrast >= MIN_TEXT_CONTRAST_RATIO ? WHITE : BLACK;
}

/** Returns `color`, or grey when a stroke in `color` would be invisible on a card. */
export function getVisibleStrokeColor(color: string, colors: Colors): string {
  const contrast = calculateContrastRatio(color, colors.cardBackground);
  return contrast >= MIN_STROKE_CONTRAST_RATIO ? color : colors.captionText;
}

interface BadgeColors {
  backgroundColor: string;
  borderColor: string;
  textColor: string;
}

/** The grey of a cancelled or past trip. */
export function getMutedBadgeColors(colors: Colors): BadgeColors {
  return {
    backgroundColor: colors.border,
    borderColor: colors.border,
    textColor: colors.secondaryText,
  };
}

/** A stopping train's badge is outlined in the line colour; every other badge is filled. */
export function getBadgeColors(
  line: Pick<Line, 'mode' | 'line' | 'lineColor'>,
  colors: Colors,
): BadgeColors {
  const color = getLineColor(line);
  const borderColor = getVisibleStrokeColor(color, colors);
  return isStoppingTrain(line)
    ? {
        backgroundColor: colors.cardBackground,
        borderColor,
        textColor: colors.text,
      }
    : {
        backgroundColor: color,
        borderColor,
        textColor: getContrastingTextColor(color),
      };
}

// The parts that a board's row and a journey's step share.
import { hasPlatformChanged } from '../../domain/places/stop';
import { isStoppingTrain } from '../../domain/trips/line';
import type { Line } from '../../domain/types';
import { formatPlatform, type PlatformFields } from '../../i18n/formatTransit';
import { getContrastingTextColor, getLineColor } from '../../theme/lineColors';
import type { BadgeSnapshot, PlatformSnapshot } from '../types';

export function buildBadge(line: Line): BadgeSnapshot {
  const color = getLineColor(line);
  return {
    mode: line.mode,
    text: line.line,
    color,
    textColor: getContrastingTextColor(color),
    isOutlined: isStoppingTrain(line),
  };
}

export function buildPlatform(fields: PlatformFields): PlatformSnapshot | null {
  const { platform, plannedPlatform } = fields;
  const text = formatPlatform(fields);
  return text && platform
    ? {
        text,
        compactText: platform,
        hasChanged: hasPlatformChanged(platform, plannedPlatform),
      }
    : null;
}

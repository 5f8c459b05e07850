import type { Line } from '../types';

/** Matches "SPR", "ST", and regional line codes such as "RS18" and "RB51". */
const STOPPING_TRAIN_PATTERN = /^(SPR|ST|(RS|RB|S|L)\d*)$/;

/** A stopping train has an outlined badge on every surface. */
export function isStoppingTrain({
  mode,
  line,
}: Pick<Line, 'mode' | 'line'>): boolean {
  return mode === 'train' && STOPPING_TRAIN_PATTERN.test(line);
}

/** Returns only the Line fields of a departure, trip or leg. */
export function extractLine(source: Line): Line {
  return {
    mode: source.mode,
    line: source.line,
    lineColor: source.lineColor,
    trainCategory: source.trainCategory,
    isReplacementBus: source.isReplacementBus,
    isReservationRequired: source.isReservationRequired,
  };
}

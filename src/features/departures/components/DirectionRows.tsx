import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../../components/ui';
import type { DirectionSummary } from '../hooks/useDirectionSummary';
import {
  DirectionRow,
  DirectionRowSkeleton,
  LATER_TIMES_WIDTH,
} from './DirectionRow';

// In dp at font scale 1.
/** Fits "48 min, 20:48". */
const LATER_CLOCK_TIMES_WIDTH = 84;
/** In a narrower window, a column of later times leaves too little for the destination. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 370;

/** The directions of one stop, with their times in shared columns. */
export function DirectionRows({
  rows,
  message,
}: Pick<DirectionSummary, 'rows' | 'message'>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (message !== null) {
    return <Text color="captionText">{message}</Text>;
  }
  if (rows.length === 0) {
    return <DirectionRowSkeleton />;
  }
  const hasClockTime = rows.some(({ laterText }) =>
    /\d.*, \d+:/.test(laterText),
  );
  // A train has a second line anyway, for its platform.
  const hasTwoLines =
    width / fontScale < MIN_SINGLE_LINE_WINDOW_WIDTH ||
    rows[0].line.mode === 'train';
  const laterTimesWidth = hasTwoLines
    ? null
    : fontScale * (hasClockTime ? LATER_CLOCK_TIMES_WIDTH : LATER_TIMES_WIDTH);
  // Index keys let the list reuse these views when it recycles the parent.
  return rows.map((row, index) => (
    <DirectionRow key={index} {...row} laterTimesWidth={laterTimesWidth} />
  ));
}

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { LiveRow } from '../../../data/hooks/useBoards';
import { getDepartureTime } from '../../../domain/boards/board';
import { getExpiryTime, MINUTE_MS } from '../../../domain/time/time';

/** Up to this offset in dp, the list counts as not scrolled. */
const TOP_OFFSET = 8;
/** During a scroll, the row to which the list is anchored can lie above the viewport. */
const ANCHOR_MARGIN_ROW_COUNT = 8;
/** After a longer absence, departed rows in the viewport send the board to its top. */
const MAX_ANCHOR_AGE_MS = 5 * MINUTE_MS;
const POSITION_OPTIONS = { autoscrollToTopThreshold: TOP_OFFSET };

interface AnchoredRows {
  rows: LiveRow[];
  listProps: Pick<
    FlashListProps<LiveRow>,
    'maintainVisibleContentPosition' | 'onScroll'
  > & { ref: Ref<FlashListRef<LiveRow>> };
}

/**
 * Keeps the visible rows of a scrolled board in position. The list compensates
 * for rows above them, and a visible row stays until it has left the viewport.
 * A board that is not scrolled always starts with the next vehicle.
 */
export function useAnchoredRows(
  currentRows: LiveRow[],
  now: number,
): AnchoredRows {
  const listRef = useRef<FlashListRef<LiveRow>>(null);
  const isScrolledRef = useRef(false);
  const renderedRowsRef = useRef(currentRows);
  const [expired, setExpired] = useState({
    now,
    rows: [] as LiveRow[],
    isOutdated: false,
  });

  if (expired.now !== now) {
    const range =
      isScrolledRef.current && listRef.current?.computeVisibleIndices();
    const visibleRows = range
      ? renderedRowsRef.current.slice(
          Math.max(0, range.startIndex - ANCHOR_MARGIN_ROW_COUNT),
          range.endIndex + 1,
        )
      : [];
    const rows = visibleRows.filter(
      ({ departure }) => getExpiryTime(getDepartureTime(departure)) <= now,
    );
    const isOutdated = rows.length > 0 && now - expired.now > MAX_ANCHOR_AGE_MS;
    setExpired({ now, rows: isOutdated ? [] : rows, isOutdated });
  }
  const rows = expired.rows
    .filter(({ key }) => !currentRows.some(row => row.key === key))
    .concat(currentRows);

  useEffect(() => {
    const hasNewFirstRow =
      rows.at(0)?.key !== renderedRowsRef.current.at(0)?.key;
    renderedRowsRef.current = rows;
    // The list would follow a delayed first row, past earlier rows.
    if (hasNewFirstRow && !isScrolledRef.current) {
      listRef.current?.scrollToTop({ animated: false });
    }
  });

  useEffect(() => {
    if (expired.isOutdated) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [expired]);

  return {
    rows,
    listProps: {
      ref: listRef,
      maintainVisibleContentPosition: POSITION_OPTIONS,
      onScroll({ nativeEvent }) {
        isScrolledRef.current = nativeEvent.contentOffset.y > TOP_OFFSET;
      },
    },
  };
}

// The provider cannot filter by line or call, so a search reads the other rows too.
// Its limits are sizes, in which an ordinary row counts as 1.
import type { BoardSelection } from '../../domain/boards/boardSelection';
import { hasEveryLine } from '../../domain/boards/lineFilter';
import type { Departure } from '../../domain/types';

/** A response for trains includes their later calls. */
const TRAIN_ROW_SIZE = 3;
const MAX_PAGE_SIZE = 150;
const MAX_SIZE_PER_RESULT = 8;
/** The limit while a chosen line has no row at all: 2.5 hours at 3 rows a minute. */
const MAX_TOTAL_SIZE = 450;

/** Returns the row count of the next page, after `results` in `readRowCount` rows; 0 ends the search. */
export function calculateSearchRowCount(
  { rowCount, mode, lineFilter = [] }: BoardSelection,
  results: Departure[],
  readRowCount: number,
): number {
  const rowSize = mode === 'train' ? TRAIN_ROW_SIZE : 1;
  const readSize = readRowCount * rowSize;
  const maxRowCount = MAX_PAGE_SIZE / rowSize;
  const isLineMissing =
    results.length === 0 || !hasEveryLine(results, lineFilter);
  if (isLineMissing && readSize < MAX_TOTAL_SIZE) {
    return maxRowCount;
  }
  if (readSize >= rowCount * MAX_SIZE_PER_RESULT) {
    return 0;
  }
  const missingResultCount = Math.max(0, rowCount - results.length);
  const rowsPerResult = readRowCount / Math.max(1, results.length);
  return Math.min(maxRowCount, Math.ceil(missingResultCount * rowsPerResult));
}

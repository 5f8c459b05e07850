/**
 * Returns `responseCursor` when it leads to another page, else null. MOTIS
 * rejects its own empty cursor, and without rows its cursor does not advance.
 */
export function getNextCursor(
  responseCursor: string | null | undefined,
  requestCursor: string | null,
  rowCount: number,
): string | null {
  const hasAdvanced = rowCount > 0 && responseCursor !== requestCursor;
  return hasAdvanced && responseCursor ? responseCursor : null;
}

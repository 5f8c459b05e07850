/** Resolves with the values of the fulfilled `promises`. Rejects only when all of them reject. */
export async function collectFulfilledValues<Value>(
  promises: Promise<Value>[],
): Promise<Value[]> {
  const results = await Promise.allSettled(promises);
  if (
    results.length > 0 &&
    results.every(result => result.status === 'rejected')
  ) {
    throw results[0].reason;
  }
  return results
    .filter(result => result.status === 'fulfilled')
    .map(result => result.value);
}

/** A stop id starts with its feed tag; a trip id has the tag after its start time. */
const DUTCH_FEED_PATTERN = /^(\d{8}_\d+:\d\d_)?nl[-_]/;

/** Orders stop ids or trip ids, those of the Dutch feed first: it has the local spelling. */
export function compareFeedIds(first: string, second: string): number {
  return (
    Number(DUTCH_FEED_PATTERN.test(second)) -
      Number(DUTCH_FEED_PATTERN.test(first)) ||
    Number(first > second) - Number(first < second)
  );
}

import { removeDuplicates } from '../collections';
import { normalizeText } from '../search/text';
import type { Departure, Line } from '../types';
import { getLineKey } from './lineFilter';
import { compareLines } from './lineOptions';

/** Matches "tram 5 stopt hier niet" and "bus n84 en n88 rijden om". */
const LINE_SUBJECT_PATTERN = /^(tram|bus|metro|veer|lijn)[a-z]* [a-z]?\d/;

/** Operators attach a notice about one line to a boarding point, and so to all its rows. */
export function isNoticeAboutLine(title: string, { line }: Line): boolean {
  const text = normalizeText(title);
  return (
    !LINE_SUBJECT_PATTERN.test(text) ||
    text.split(' ').includes(normalizeText(line))
  );
}

/** Returns the lines that the notice with `title` concerns. */
export function listNoticeLines(
  title: string,
  departures: Departure[],
): Line[] {
  const rows = departures.filter(row => row.noticeTitles.includes(title));
  return removeDuplicates(rows, getLineKey).sort(compareLines);
}

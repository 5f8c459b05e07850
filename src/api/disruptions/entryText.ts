import { capitalizeFirstLetter } from '../../domain/search/text';
import { convertHtmlToText } from '../http/convertHtmlToText';

type OptionalText = string | null | undefined;

export function formatHeading(sentence: OptionalText): string {
  return convertHtmlToText(sentence ?? '').replace(/\.$/, '');
}

/** Some labels are sentence fragments: "er rijden stopbussen". */
export function formatSentence(label: OptionalText): string | null {
  const text = formatHeading(label);
  return text === '' ? null : `${capitalizeFirstLetter(text)}.`;
}

/** Returns each non-empty text once, as plain text. */
export function listDistinctTexts(texts: OptionalText[]): string[] {
  return [...new Set(texts)]
    .map(html => convertHtmlToText(html ?? ''))
    .filter(text => text !== '');
}

export function joinParagraphs(paragraphs: OptionalText[]): string {
  return listDistinctTexts(paragraphs).join('\n\n');
}

/**
 * Turns "Zwolle-Assen.; Ede-Wageningen - Arnhem." into "Zwolle – Assen,
 * Ede-Wageningen – Arnhem". A hyphen within one of `stationNames` stays.
 */
export function formatSection(title: string, stationNames: string[]): string {
  const allNames = stationNames.join('|');
  const lines = title.split(';').map(line =>
    formatHeading(line)
      .replace(/ - ?|- /g, ' – ')
      .replace(/([^\s-]+)-(?=([^\s-]+))/g, (match, first, second) =>
        /^['’]s$/.test(first) || allNames.includes(`${first}-${second}`)
          ? match
          : `${first} – `,
      ),
  );
  return listDistinctTexts(lines).join(', ');
}

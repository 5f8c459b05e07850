import { decodeHTMLStrict } from 'entities/lib/decode.js';

/** Returns plain text in which a blank line separates the paragraphs. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<br\b[^<>]*>/gi, '\n')
    .replace(/<li\b[^<>]*>/gi, '\n• ')
    .replace(/<\/(p|div|ul|ol|tr|h[1-6])>/gi, '\n\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeHTMLStrict(text)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

import { typography, type TextVariant } from './typography';

/** As a fraction of the font size, in the semi-bold weight. */
function estimateCharacterWidth(character: string): number {
  if ("fijlrtI'.,:- \u00a0".includes(character)) {
    return 0.32;
  }
  if ('mwMW'.includes(character)) {
    return 0.88;
  }
  return character === character.toUpperCase() ? 0.66 : 0.58;
}

/** Returns the width in dp at font scale 1, for a layout that is chosen before measuring. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const widthInEm = [...text].reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    0,
  );
  return widthInEm * typography[variant].fontSize;
}

/** Returns the width in dp at font scale 1 below which a word of `text` breaks. */
export function estimateLongestWordWidth(
  text: string,
  variant: TextVariant,
): number {
  return Math.max(
    ...text.split(/[ \n]/).map(word => estimateTextWidth(word, variant)),
  );
}

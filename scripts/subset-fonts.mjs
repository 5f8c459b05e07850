// Writes the Latin subset of Pretendard Std to src/assets/fonts.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'node_modules/pretendard-std/dist/public/static';
const OUTPUT_DIRECTORY = 'src/assets/fonts';
const WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold'];

/** The end of Latin Extended-A. The platform's font draws any other character. */
const LAST_LATIN_CODE_POINT = 0x17f;
const EXTRA_CHARACTERS = 'ẞȘșȚț\u2009\u202f‐‑–—‘’‚“”„ʼ•…‹›€←↑→↓↔−≈≤≥';
const LAYOUT_FEATURES = ['calt', 'kern', 'tnum'];

// The licence reserves the original name. Each replacement has the length of
// its original, so all offsets in the font stay valid.
const NAME_REPLACEMENTS = [
  ['Pretendard Std', 'Zometeen Latin'],
  ['PretendardStd', 'ZometeenLatin'],
];

function encodeUtf16BigEndian(asciiText) {
  return asciiText.replace(/./g, '\0$&');
}

/** The CFF table holds names in ASCII, and the name table in UTF-16. */
function renameFont(font) {
  const renamedFont = NAME_REPLACEMENTS.flatMap(names => [
    names,
    names.map(encodeUtf16BigEndian),
  ]).reduce(
    (bytes, [oldName, newName]) => bytes.replaceAll(oldName, newName),
    font.toString('latin1'),
  );
  return Buffer.from(renamedFont, 'latin1');
}

const characters =
  String.fromCodePoint(...Array(LAST_LATIN_CODE_POINT + 1).keys()) +
  EXTRA_CHARACTERS;

process.chdir(path.join(import.meta.dirname, '..'));
for (const weight of WEIGHTS) {
  const font = readFileSync(`${SOURCE_DIRECTORY}/PretendardStd-${weight}.otf`);
  // Subsetting comes last, because it recalculates the checksums.
  const subset = await subsetFont(renameFont(font), characters, {
    keepFeatures: LAYOUT_FEATURES,
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/ZometeenLatin-${weight}.otf`, subset);
}

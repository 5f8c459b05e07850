import { readdirSync, readFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import { fontFamilies } from '../typography';

const ACCENTED_LETTERS = {
  Dutch: 'áàäéèëêíìïóòöúùüĳ',
  Frisian: 'âêéôûú',
  German: 'äöüß',
  French: 'àâæçéèêëîïôœùûüÿ',
  Polish: 'ąćęłńóśźż',
  Turkish: 'çğıİöşü',
};

const wording = readdirSync('src/i18n', { recursive: true })
  .filter(fileName => /(?<!\.test)\.ts$/.test(fileName))
  .map(fileName => readFileSync(`src/i18n/${fileName}`, 'utf8'))
  .join('')
  .replaceAll('\n', '');

describe.each(Object.values(fontFamilies))('%s', family => {
  const font = createFont(readFileSync(`src/assets/fonts/${family}.otf`));
  const findMissingCharacters = text =>
    [...new Set(text)].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );

  test('has its file name as its PostScript name', () => {
    expect(font.postscriptName).toBe(family);
  });

  test('does not have the reserved name in its name table', () => {
    expect(JSON.stringify(font.name.records)).not.toContain('Pretendard');
  });

  test.each(Object.entries(ACCENTED_LETTERS))(
    'has the %s letters in both cases',
    (_, letters) => {
      expect(findMissingCharacters(letters + letters.toUpperCase())).toEqual(
        [],
      );
    },
  );

  test('has every character of src/i18n', () => {
    expect(findMissingCharacters(`${wording}→–·…’•×©`)).toEqual([]);
  });

  test('has tabular figures of one width', () => {
    const widths = [...'0123456789'].map(
      digit => font.layout(digit, ['tnum']).advanceWidth,
    );

    expect(new Set(widths).size).toBe(1);
  });
});

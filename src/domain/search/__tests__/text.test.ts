import { normalizeText } from '../text';

test.each([
  ['Łukasz', 'lukasz'],
  ['SØREN', 'soren'],
  ['Straße', 'strasse'],
  ['Yıldız İpek', 'yildiz ipek'],
  ['Đorđe', 'dorde'],
  ['Æbelø', 'aebelo'],
  ['Ĳsbrand Dĳk', 'ijsbrand dijk'],
  ['Haar\u00adlem', 'haarlem'],
  ['Cœur', 'coeur'],
  ['Þórður', 'thordur'],
  ['Аптека (Noord)', 'аптека noord'],
])('normalizeText("%s") returns "%s"', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

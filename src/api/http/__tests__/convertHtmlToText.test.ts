import { convertHtmlToText } from '../convertHtmlToText';

test.each([
  ['<p>Eén</p> <p>Twee</p>', 'Eén\n\nTwee'],
  ['Eén<br/>Twee', 'Eén\nTwee'],
  ['Via:<ul><li>Gouda</li><li>Leiden</li></ul>', 'Via:\n• Gouda\n• Leiden'],
  ['Zie <a href="/planner">de planner</a>.', 'Zie de planner.'],
  ['Mari&euml;nberg&nbsp;&amp; Vis&#233;', 'Mariënberg & Visé'],
  ['Vertraging < 5 of > 10 min', 'Vertraging < 5 of > 10 min'],
  ['P&R', 'P&R'],
])('convertHtmlToText converts %j to %j', (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Text } from '../Text';

const initialWindow = Dimensions.get('window');

async function getMaxFontScale(text, props = {}) {
  await render(
    <Text variant="rowTitle" {...props}>
      {text}
    </Text>,
  );
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

beforeAll(() =>
  Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 2 } }),
);

afterAll(() => Dimensions.set({ window: initialWindow }));

test('Text leaves the font scale unlimited when every word fits', async () => {
  expect(await getMaxFontScale('Tram 2 naar Nieuw Sloten')).toBeUndefined();
});

test('Text limits the font scale at which a word would break', async () => {
  expect(await getMaxFontScale('Muiderpoortstation')).toBeCloseTo(1.4, 1);
});

test('Text keeps a lower maxFontSizeMultiplier', async () => {
  expect(
    await getMaxFontScale('Muiderpoortstation', { maxFontSizeMultiplier: 1.2 }),
  ).toBe(1.2);
});

import {
  darkColors,
  fontFamilies,
  lightColors,
  type ColorName,
} from '../../src/theme';

/** Resolves when the fonts have loaded, so that no layout uses a fallback font. */
async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.values(fontFamilies).map(async family => {
      const url = new URL(
        `../../src/assets/fonts/${family}.otf`,
        import.meta.url,
      );
      // Each family is one file; the full weight range prevents synthetic bold.
      const font = new FontFace(family, `url(${url})`, { weight: '100 900' });
      document.fonts.add(await font.load());
    }),
  );
}

/** Exposes the app's colours to preview.css as variables and loads its fonts. */
export async function applyPageTheme(): Promise<void> {
  for (const name of Object.keys(lightColors) as ColorName[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${lightColors[name]}, ${darkColors[name]})`,
    );
  }
  await loadFonts();
}

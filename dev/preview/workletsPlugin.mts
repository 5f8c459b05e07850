import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync, type TransformOptions } from '@babel/core';
import type { Plugin } from 'vite';
import packageJson from '../../package.json' with { type: 'json' };

const CACHE_DIRECTORY = new URL(
  `../../node_modules/.vite/worklets-${packageJson.dependencies['react-native-worklets']}/`,
  import.meta.url,
);

/** Babel takes most of the time of a build, so its results are stored. */
function compileWorklets(code: string, filename: string): string {
  const options: TransformOptions = {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  };
  const cacheKey = hash('sha1', JSON.stringify([options, code]));
  const cacheFile = new URL(cacheKey, CACHE_DIRECTORY);
  if (!existsSync(cacheFile)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cacheFile, transformSync(code, options)?.code ?? code);
  }
  return readFileSync(cacheFile, 'utf8');
}

/** Compiles Reanimated's worklets, as babel.config.js does for Metro. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /node_modules\/\.vite\// },
      code: /['"]worklet['"]|react-native-(reanimated|worklets)/,
    },
    handler: (code, filename) => ({
      code: compileWorklets(code, filename),
      map: null,
    }),
  },
};

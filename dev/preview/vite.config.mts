import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// The libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Some libraries ship JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Servers that share a dependency cache invalidate each other's modules. */
const cachePerPortPlugin: Plugin = {
  name: 'cache-per-port',
  config: ({ server }) => ({
    cacheDir: `${PROJECT_DIRECTORY}node_modules/.vite/${server?.port}`,
  }),
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  envDir: PROJECT_DIRECTORY,
  envPrefix: ['MOTIS_', 'VEHICLE_', 'DISRUPTIONS_', 'DATA_SOURCES_'],
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173) },
  plugins: [workletsPlugin, cachePerPortPlugin],
  define: { global: 'globalThis', __DEV__: 'true' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    // The default includes "jsnext:main", which loads moment and its locale twice.
    mainFields: ['browser', 'module', 'main'],
  },
  // Playwright uses a build: one bundle loads much faster than hundreds of modules.
  build: {
    minify: false,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
});

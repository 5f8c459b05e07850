import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.test.*', '**/*.spec.*'];

const BASE_LAYERS = ['domain', 'i18n', 'theme', 'services'];
const SCREEN_LAYERS = [
  ...BASE_LAYERS,
  'store',
  'hooks',
  'data/hooks',
  'components',
];

/** Maps each directory of src/ to the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  theme: ['domain'],
  services: ['domain'],
  api: ['domain', 'services'],
  store: ['domain', 'services'],
  hooks: [...BASE_LAYERS, 'store'],
  data: ['domain', 'i18n', 'services', 'store', 'hooks'],
  companion: [...BASE_LAYERS, 'api', 'store', 'data'],
  components: [...BASE_LAYERS, 'hooks', 'data/hooks'],
  platform: [...BASE_LAYERS, 'api', 'data', 'components', 'companion'],
  features: SCREEN_LAYERS,
  navigation: [...SCREEN_LAYERS, 'features'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, 'assets', 'types', ...allowed].map(name => `./${name}`),
  message: `src/${layer} may import only from: ${[layer, ...allowed].join(', ')}.`,
}));

const featureNames = readdirSync(new URL('src/features', import.meta.url));
const featureZones = featureNames.map(featureName => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [
    `./${featureName}`,
    ...featureNames.map(name => `./${name}/index.ts`),
  ],
  message: 'Import another feature through its index.ts.',
}));

const WRAPPED_IMPORTS = [
  {
    name: '@shopify/flash-list',
    allowTypeImports: true,
    message: 'Use List from src/components/ui.',
  },
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'moment-timezone', message: 'Use src/domain/time/timeZone.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
];

const NATIVE_IMPORTS = [
  '@env',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-contacts',
  'react-native-geolocation-service',
  'react-native-maps',
  'react-native-permissions',
  'react-native-watch-connectivity',
].map(name => ({ name, message: 'Only src/platform imports this module.' }));

const QUERY_IMPORT = {
  name: '@tanstack/react-query',
  message: 'Use a hook from src/data/hooks or src/hooks.',
};

export default defineConfig(
  globalIgnores(['**/build', '**/.build', 'ios/Pods', 'vendor', 'coverage']),
  js.configs.recommended,
  {
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.d.ts'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: './dev' },
            ...layerZones,
            ...featureZones,
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...WRAPPED_IMPORTS, ...NATIVE_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...WRAPPED_IMPORTS, ...NATIVE_IMPORTS, QUERY_IMPORT] },
      ],
    },
  },
  {
    files: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { paths: WRAPPED_IMPORTS }] },
  },
);

const { version: runtimeVersion } = require('@babel/runtime/package.json');
const { readEnvironment } = require('./scripts/read-environment');

const PRESET = 'module:@react-native/babel-preset';

/** A Babel plugin without a visitor, which fails the build of its file. */
function assertProviderIsConfigured() {
  const { MOTIS_URL } = readEnvironment();
  if (!/^https?:\/\/\S/.test(MOTIS_URL)) {
    throw new Error(
      `A release build requires MOTIS_URL to be an http or https URL, but it is "${MOTIS_URL}". Set it in .env; see .env.example.`,
    );
  }
  return {};
}

module.exports = {
  presets: [PRESET],
  plugins: [
    ['module:react-native-dotenv', { quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Without the version, Babel copies its newer helpers into every module.
      presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]],
    },
  },
  overrides: [
    {
      test: filename => filename === require.resolve('./index.js'),
      plugins: [assertProviderIsConfigured],
    },
  ],
};

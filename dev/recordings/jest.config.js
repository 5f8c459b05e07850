const { existsSync } = require('node:fs');
const { join } = require('node:path');
const rootConfig = require('../../jest.config');

const INDEX_FILE = 'motis-local/index.json';
const directory = process.env.RECORDINGS_DIRECTORY ?? '';

if (directory === '' || !existsSync(join(directory, INDEX_FILE))) {
  throw new Error(
    `RECORDINGS_DIRECTORY must name a directory that contains ${INDEX_FILE}; its value is "${directory}"`,
  );
}

module.exports = {
  ...rootConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/recordings/**/*.recording.test.{ts,tsx}'],
};

const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

function parseFile(fileName) {
  const filePath = path.join(__dirname, '..', fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/**
 * Returns the value of each variable of .env.example, or an empty string. A
 * variable of the process overrides .env, as it does in react-native-dotenv.
 */
function readEnvironment() {
  const fileValues = parseFile('.env');
  return Object.fromEntries(
    Object.keys(parseFile('.env.example')).map(name => [
      name,
      process.env[name] || fileValues[name] || '',
    ]),
  );
}

module.exports = { readEnvironment };

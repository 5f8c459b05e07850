const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
// The parser of react-native-dotenv, so that both read the same values.
const { parse } = require('dotenv');

function parseFile(filePath) {
  return existsSync(filePath) ? parse(readFileSync(filePath, 'utf8')) : {};
}

/**
 * Returns the value of each variable of .env.example, or an empty string. A
 * variable of the process overrides .env, as it does in react-native-dotenv.
 */
function readEnvironment(directory = path.join(__dirname, '..')) {
  const fileValues = parseFile(path.join(directory, '.env'));
  return Object.fromEntries(
    Object.keys(parseFile(path.join(directory, '.env.example'))).map(name => [
      name,
      process.env[name] || fileValues[name] || '',
    ]),
  );
}

module.exports = { readEnvironment };

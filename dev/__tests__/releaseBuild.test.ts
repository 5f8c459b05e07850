import { spawnSync } from 'node:child_process';

// babel.config.js reads the real process environment, which Jest only copies.
function compileFile(fileName, MOTIS_URL) {
  return spawnSync(
    process.execPath,
    ['--eval', `require('@babel/core').transformFileSync('${fileName}')`],
    { env: { ...process.env, MOTIS_URL }, encoding: 'utf8' },
  );
}

test('compiling index.js fails and names MOTIS_URL when it is blank', () => {
  expect(compileFile('index.js', ' ').stderr).toContain(
    'A release build requires MOTIS_URL',
  );
});

test('compiling dev/index.js succeeds when MOTIS_URL is blank', () => {
  expect(compileFile('dev/index.js', ' ').status).toBe(0);
});

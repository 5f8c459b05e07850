// Builds the release bundle of each platform into build/bundles and compiles it
// with hermesc. Fails if a bundle holds a file of dev/ or exceeds the size limit.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { readEnvironment } from './read-environment.js';

const MAX_TOTAL_BYTES = 5_000_000;
const FONT_DIRECTORY = 'src/assets/fonts';
const OUTPUT_DIRECTORY = 'build/bundles';
// The bundles are never run, so any address satisfies the release build.
const PLACEHOLDER_MOTIS_URL = 'https://motis.invalid';

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

function buildBundle(platform, bundlePath) {
  const MOTIS_URL = readEnvironment().MOTIS_URL || PLACEHOLDER_MOTIS_URL;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The native builds also leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      env: { ...process.env, MOTIS_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findDevSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source => source.startsWith(`dev${path.sep}`));
}

function measureFontBytes() {
  return readdirSync(FONT_DIRECTORY)
    .map(fileName => statSync(path.join(FONT_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size, 0);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  execFileSync(HERMESC_PATH, [
    ...HERMESC_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const bytecodeBytes = statSync(bytecodePath).size;
  const fontBytes = measureFontBytes();
  const totalBytes = bytecodeBytes + fontBytes;
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(fontBytes)} fonts = ${formatMegabytes(totalBytes)} (limit ${formatMegabytes(MAX_TOTAL_BYTES)})`,
  );

  if (totalBytes > MAX_TOTAL_BYTES) {
    reportError(
      `${platform}: ${totalBytes} bytes exceeds the limit of ${MAX_TOTAL_BYTES}`,
    );
  }
  for (const source of findDevSources(bundlePath)) {
    reportError(`${platform}: the release bundle contains ${source}`);
  }
}

process.chdir(path.join(import.meta.dirname, '..'));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);

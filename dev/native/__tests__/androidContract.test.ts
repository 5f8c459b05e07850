import path from 'node:path';
import { name as appName } from '../../../app.json';
import { codegenConfig } from '../../../package.json';
import { LINK_PREFIX } from '../../../src/domain/links';
import {
  expectAllDeclared,
  findIntentData,
  readSources,
  readXml,
} from './androidProject';
import {
  findCaptures,
  listFiles,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

const appSources = readSources('app', '.kt');
const coreSources = readSources('core', '.kt');

function readConstant(name: string) {
  const pattern = RegExp(`const val ${name} = "?([^"\\s]+)`, 'g');
  return findCaptures(coreSources, pattern)[0];
}

describe.each(['SharedStore', 'WearChannel'])('%sModule', name => {
  const source = readText(
    `android/app/src/main/java/nl/zometeen/app/bridge/${name}Module.kt`,
  );

  test('imports its spec from the codegen package', () => {
    expect(source).toContain(
      `import ${codegenConfig.android.javaPackageName}.Native${name}Spec`,
    );
  });

  test('overrides each method of its spec', () => {
    const spec = readText(`src/platform/companion/specs/Native${name}.ts`);

    expectAllDeclared(
      findCaptures(spec, /^ {2}(\w+)\(/gm),
      findCaptures(source, /override fun (\w+)/g),
    );
  });
});

test('MainActivity renders the component that app.json names', () => {
  expect(appSources).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('debug builds request the dev entry point', () => {
  expect(appSources).toContain('jsMainModulePath = "dev/index"');
});

test('the manifest declares the scheme of LINK_PREFIX', () => {
  const { scheme } = findIntentData('app', 'android.intent.action.VIEW');

  expect(`${scheme}://`).toBe(LINK_PREFIX);
});

test.each([
  ['app', 'WATCH_REQUEST_PATH', 'REQUEST_RECEIVED'],
  ['wear', 'WATCH_STATE_PATH', 'DATA_CHANGED'],
])('module %s listens on %s', (moduleName, constantName, action) => {
  const actionName = `com.google.android.gms.wearable.${action}`;

  expect(findIntentData(moduleName, actionName).path).toBe(
    readConstant(constantName),
  );
});

test('the phone declares PHONE_CAPABILITY', () => {
  const { resources } = readXml('android/app/src/main/res/values/wear.xml');

  expect(resources[0]['string-array'][0].item).toEqual([
    readConstant('PHONE_CAPABILITY'),
  ]);
});

test('each fixture that a preview names exists', () => {
  const sources = appSources + readSources('wear', '.kt');
  const fixturePaths = listFiles(
    path.join(ROOT_DIRECTORY, 'dev/companion/fixtures'),
  );

  expectAllDeclared(
    findCaptures(sources, /"((?:snapshot|state|reply)-[\w-]+)"/g),
    fixturePaths.map(filePath => path.basename(filePath, '.json')),
  );
});

import path from 'node:path';
import { LINK_PREFIX } from '../../../src/domain/links';
import contract from '../../companion/fixtures/contract.json';
import {
  expectAllDeclared,
  findIntentData,
  readSources,
  readXml,
} from './androidProject';
import { findCaptures, listFiles, ROOT_DIRECTORY } from './projectFiles';

test('the manifest declares the scheme of LINK_PREFIX', () => {
  const { scheme } = findIntentData('app', 'android.intent.action.VIEW');

  expect(`${scheme}://`).toBe(LINK_PREFIX);
});

test.each([
  ['app', contract.android.watchRequestPath, 'REQUEST_RECEIVED'],
  ['wear', contract.android.watchStatePath, 'DATA_CHANGED'],
])('module %s listens on %s', (moduleName, expectedPath, action) => {
  const actionName = `com.google.android.gms.wearable.${action}`;

  expect(findIntentData(moduleName, actionName).path).toBe(expectedPath);
});

test('the phone declares the capability of the contract', () => {
  const { resources } = readXml('android/app/src/main/res/values/wear.xml');

  expect(resources[0]['string-array'][0].item).toEqual([
    contract.android.phoneCapability,
  ]);
});

test('each fixture that a preview names exists', () => {
  const sources = readSources('app', '.kt') + readSources('wear', '.kt');
  const fixturePaths = listFiles(
    path.join(ROOT_DIRECTORY, 'dev/companion/fixtures'),
  );

  expectAllDeclared(
    findCaptures(sources, /"((?:snapshot|state|reply)-[\w-]+)"/g),
    fixturePaths.map(filePath => path.basename(filePath, '.json')),
  );
});

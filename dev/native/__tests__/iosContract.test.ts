import { readdirSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { LINK_PREFIX } from '../../../src/domain/links';
import { fontFamilies } from '../../../src/theme/typography';
import contract from '../../companion/fixtures/contract.json';
import {
  getBuildSettings,
  getSourcePaths,
  readInfoPlist,
  readSources,
  TARGET_NAMES,
} from './iosProject';
import { findCaptures, readText, ROOT_DIRECTORY } from './projectFiles';

// App Store Connect requires a description for an API that is linked but never called.
const LINKED_API_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription', // react-native-geolocation-service
  'NSPhotoLibraryUsageDescription', // react-native-contacts
];

const appInfoPlist = readInfoPlist('Zometeen');

describe('the phone app', () => {
  test('bundles dev/index.js in Debug and index.js in Release', () => {
    const entryFiles = ['Debug', 'Release'].map(
      name => getBuildSettings('Zometeen', name).ENTRY_FILE,
    );

    expect(entryFiles).toEqual([`${contract.debugEntryModule}.js`, 'index.js']);
  });

  test('registers the scheme of LINK_PREFIX', () => {
    const [scheme] = appInfoPlist.CFBundleURLTypes[0].CFBundleURLSchemes;

    expect(`${scheme}://`).toBe(LINK_PREFIX);
  });

  test('registers each font of the theme', () => {
    const expectedFontNames = Object.values(fontFamilies).map(
      name => `${name}.otf`,
    );

    expect(appInfoPlist.UIAppFonts).toEqual(expectedFontNames.sort());
  });

  test('has exactly the usage descriptions that its libraries require', () => {
    const [handlerList] = findCaptures(
      readText('ios/Podfile'),
      /setup_permissions\((.+)\)/g,
    );
    const handlerKeys = findCaptures(handlerList, /'(\w+)'/g).flatMap(name =>
      findCaptures(
        readText(
          `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
        ),
        /@"(\w+UsageDescription\w*)"/g,
      ),
    );
    const expectedKeys = [...handlerKeys, ...LINKED_API_USAGE_KEYS];
    const keys = Object.keys(appInfoPlist).filter(key =>
      key.includes('UsageDescription'),
    );

    expect(keys.sort()).toEqual(expectedKeys.sort());
  });
});

// No compiler checks the Objective-C++ files against their generated protocols.
test.each(Object.entries(codegenConfig.ios.modulesProvider))(
  '%s is implemented by %s with each method of its spec',
  (moduleName, className) => {
    const expectedMethodNames = findCaptures(
      readText(`${codegenConfig.jsSrcsDir}/${moduleName}.ts`),
      /^ {2}(\w+)\(/gm,
    );
    const sourcePath = getSourcePaths('Zometeen').find(filePath =>
      filePath.endsWith(`/${className}.mm`),
    );

    expect(expectedMethodNames).not.toHaveLength(0);
    expect(findCaptures(readText(sourcePath), /^- \(void\)(\w+)/gm)).toEqual(
      expectedMethodNames,
    );
  },
);

test('the complication declares that it uses the location that the watch app describes', () => {
  expect(readInfoPlist('ZometeenComplication').NSWidgetWantsLocation).toBe(
    true,
  );
  expect(readInfoPlist('ZometeenWatch')).toHaveProperty(
    'NSLocationWhenInUseUsageDescription',
  );
});

test('each fixture that a preview names exists', () => {
  const expectedFileNames = findCaptures(
    TARGET_NAMES.map(readSources).join('\n'),
    /"((?:snapshot|state|reply)-[a-z-]+)"/g,
  ).map(name => `${name}.json`);

  expect(expectedFileNames).not.toHaveLength(0);
  expect(
    readdirSync(path.join(ROOT_DIRECTORY, 'dev/companion/fixtures')),
  ).toEqual(expect.arrayContaining(expectedFileNames));
});

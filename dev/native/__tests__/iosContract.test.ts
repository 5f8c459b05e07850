import { readdirSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../../app.json';
import { codegenConfig } from '../../../package.json';
import { PAYLOAD_VERSION } from '../../../src/companion/types';
import { LINK_PREFIX } from '../../../src/domain/links';
import { MODES } from '../../../src/domain/types';
import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../../src/theme/colors';
import { fontFamilies } from '../../../src/theme/typography';
import {
  getBuildSettings,
  IOS_DIRECTORY,
  readInfoPlist,
  readSources,
  TARGET_NAMES,
} from './iosProject';
import {
  findCaptures,
  listFiles,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

// App Store Connect requires a description for an API that is linked but never called.
const LINKED_API_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription', // react-native-geolocation-service
  'NSPhotoLibraryUsageDescription', // react-native-contacts
];

const appSources = readSources('Zometeen');
const appInfoPlist = readInfoPlist('Zometeen');
const packageSources = listFiles(
  path.join(IOS_DIRECTORY, 'ZometeenCore/Sources'),
)
  .map(readText)
  .join('\n');

describe('the phone app', () => {
  test('starts the component that app.json names', () => {
    expect(appSources).toContain(`withModuleName: "${appName}"`);
  });

  test('bundles dev/index.js in Debug and index.js in Release', () => {
    const entryFiles = ['Debug', 'Release'].map(
      name => getBuildSettings('Zometeen', name).ENTRY_FILE,
    );

    expect(entryFiles).toEqual(['dev/index.js', 'index.js']);
  });

  test('requests the Debug entry file from Metro', () => {
    const [bundleRoot] = findCaptures(appSources, /forBundleRoot: "(.+)"/g);

    expect(`${bundleRoot}.js`).toBe(
      getBuildSettings('Zometeen', 'Debug').ENTRY_FILE,
    );
  });

  test('registers the scheme of LINK_PREFIX', () => {
    const [scheme] = appInfoPlist.CFBundleURLTypes[0].CFBundleURLSchemes;

    expect(`${scheme}://`).toBe(LINK_PREFIX);
  });

  test('passes a cold-start link in a prop that the root component declares', () => {
    const [propName] = findCaptures(appSources, /initialProperties\["(\w+)"/g);

    expect(readText('src/platform/registerApp.tsx')).toContain(
      `${propName}?: string`,
    );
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

describe('the shared-store module', () => {
  test('has the class that codegenConfig names', () => {
    const className = codegenConfig.ios.modulesProvider.NativeSharedStore;

    expect(appSources).toContain(`@implementation ${className}\n`);
  });

  test('implements each method of its spec', () => {
    const expectedMethodNames = findCaptures(
      readText(`${codegenConfig.jsSrcsDir}/NativeSharedStore.ts`),
      /^ {2}(\w+)\(/gm,
    );

    expect(expectedMethodNames).not.toHaveLength(0);
    expect(findCaptures(appSources, /^- \(void\)(\w+):/gm)).toEqual(
      expectedMethodNames,
    );
  });
});

describe('the Swift package', () => {
  const widgetStoreSource = readText('src/companion/widgets/widgetStore.ts');

  test('declares each store key of TypeScript', () => {
    const expectedKeys = findCaptures(widgetStoreSource, /_KEY = '(\w+)'/g);

    expect(expectedKeys).not.toHaveLength(0);
    expect(findCaptures(packageSources, /case (widget\w+)/g)).toEqual(
      expectedKeys,
    );
  });

  test('has the minimum refresh interval of TypeScript', () => {
    const [expectedSeconds] = findCaptures(
      widgetStoreSource,
      /MIN_REFRESH_INTERVAL_SECONDS = (\d+)/g,
    );

    expect(packageSources).toContain(
      `minimumIntervalSeconds: EpochSeconds = ${expectedSeconds}\n`,
    );
  });

  test('accepts PAYLOAD_VERSION', () => {
    expect(packageSources).toContain(`let version = ${PAYLOAD_VERSION}\n`);
  });

  test('declares each mode', () => {
    expect(packageSources).toContain(`case ${MODES.join(', ')}\n`);
  });
});

test('the watch and the phone use the same message key', () => {
  const [messageKey] = findCaptures(
    readSources('ZometeenWatch'),
    /payloadKey = "(\w+)"/g,
  );

  expect(
    readText('src/platform/companion/nativeWatchChannel.ios.ts'),
  ).toContain(`{ ${messageKey}: `);
});

test('each colour of Theme.swift equals the colour of the same name in src/theme', () => {
  const themeSource = readText('ios/Shared/Views/Theme.swift');
  const names = findCaptures(themeSource, /static let (\w+) = Color\(/g);
  const expectedArguments = (names as ColorName[]).map(
    name => `light: "${lightColors[name]}", dark: "${darkColors[name]}"`,
  );

  expect(names).not.toHaveLength(0);
  expect(findCaptures(themeSource, / = Color\((.+)\)/g)).toEqual(
    expectedArguments,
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

import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { apple } from '../../companion/fixtures/contract.json';
import {
  getBuildSettings,
  getResourcePaths,
  getScriptPhases,
  IOS_DIRECTORY,
  readInfoPlist,
  readSources,
  TARGET_NAMES,
} from './iosProject';
import { findCaptures, listFiles, readText } from './projectFiles';

function getResourceNames(targetName: string) {
  return getResourcePaths(targetName).map(filePath => path.basename(filePath));
}

function getAssetNames(targetName: string) {
  return getResourcePaths(targetName)
    .filter(filePath => filePath.endsWith('.xcassets'))
    .flatMap(catalogPath => readdirSync(catalogPath))
    .map(fileName => path.parse(fileName).name);
}

/** Runs the script phase that writes `fileName`, and returns the file's text. */
function buildResource(targetName: string, fileName: string, variables = {}) {
  const phase = getScriptPhases(targetName).find(({ outputPaths }) =>
    outputPaths?.[0]?.endsWith(`/${fileName}`),
  );
  if (!phase) {
    throw new Error(`No script phase of ${targetName} writes "${fileName}"`);
  }

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'build products '));
  const outputPath = path.join(outputDirectory, fileName);
  try {
    execFileSync(phase.shellPath, ['-c', phase.shellScript], {
      stdio: ['ignore', 'ignore', 'pipe'],
      env: {
        PATH: process.env.PATH,
        SRCROOT: IOS_DIRECTORY,
        SCRIPT_OUTPUT_FILE_0: outputPath,
        ...variables,
      },
    });
    return readText(outputPath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe.each(TARGET_NAMES)('%s', targetName => {
  test('bundles exactly the fonts that its Info.plist names', () => {
    const fontNames = getResourceNames(targetName).filter(name =>
      name.endsWith('.otf'),
    );

    expect(fontNames.sort()).toEqual(readInfoPlist(targetName).UIAppFonts);
  });

  test('bundles a privacy manifest', () => {
    expect(getResourceNames(targetName)).toContain('PrivacyInfo.xcprivacy');
  });
});

test.each(['ZometeenWidgets', 'ZometeenWatch', 'ZometeenComplication'])(
  '%s registers the fonts that its views use',
  targetName => {
    const expectedFontNames = apple.fontNames.map(name => `${name}.otf`);

    expect(readInfoPlist(targetName).UIAppFonts).toEqual(
      expectedFontNames.sort(),
    );
  },
);

test.each(['Zometeen', 'ZometeenWatch'])(
  '%s has the icon and accent colour that its build settings name',
  targetName => {
    const buildSettings = getBuildSettings(targetName);

    expect(getAssetNames(targetName)).toEqual(
      expect.arrayContaining([
        buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME,
        buildSettings.ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME,
      ]),
    );
  },
);

test('the launch screen names existing assets', () => {
  const { UIColorName, UIImageName } = readInfoPlist('Zometeen').UILaunchScreen;

  expect(getAssetNames('Zometeen')).toEqual(
    expect.arrayContaining([UIColorName, UIImageName]),
  );
});

test('each image that an asset catalog names exists', () => {
  const imagePaths = listFiles(IOS_DIRECTORY)
    .filter(filePath => filePath.endsWith('Contents.json'))
    .flatMap(filePath =>
      findCaptures(readText(filePath), /"filename" : "(.+)"/g).map(fileName =>
        path.join(path.dirname(filePath), fileName),
      ),
    );

  expect(imagePaths).not.toHaveLength(0);
  expect(imagePaths.filter(imagePath => !existsSync(imagePath))).toEqual([]);
});

test('the scene manifest names an existing class', () => {
  const { UISceneConfigurations } =
    readInfoPlist('Zometeen').UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();

  expect(readSources('Zometeen')).toContain(`class ${className}:`);
});

test('the Maps phase writes GOOGLE_MAPS_API_KEY and no other variable', () => {
  const resourceText = buildResource('Zometeen', apple.mapsKeyFileName, {
    GOOGLE_MAPS_API_KEY: 'maps-key',
    DISRUPTIONS_API_KEY: 'disruptions-key',
  });

  expect(resourceText).toBe('maps-key');
});

test('the widget phase writes a script with the functions that Swift calls', () => {
  const globalObject: Record<string, unknown> = {};

  runInNewContext(
    buildResource('ZometeenWidgets', apple.widgetScriptFileName),
    globalObject,
  );

  expect(Object.keys(globalObject)).toEqual(
    expect.arrayContaining(apple.widgetScriptFunctionNames),
  );
});

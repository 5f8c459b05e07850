import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXCopyFilesBuildPhase } from '@bacons/xcode';
import { version } from '../../../package.json';
import contract from '../../companion/fixtures/contract.json';
import {
  fileReferences,
  getBuildSettings,
  getSourcePaths,
  getTarget,
  IOS_DIRECTORY,
  readInfoPlist,
  readSources,
  TARGET_NAMES,
} from './iosProject';
import { findCaptures, listFiles, readText } from './projectFiles';

const PLUG_INS_DESTINATION = { dstSubfolderSpec: 13, dstPath: '' };
const WATCH_DESTINATION = {
  dstSubfolderSpec: 16,
  dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
};

function getBundleId(targetName: string) {
  return String(getBuildSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER);
}

test('each source file outside the Swift package belongs to a target', () => {
  const expectedPaths = listFiles(IOS_DIRECTORY).filter(
    filePath =>
      /\.(swift|mm?)$/.test(filePath) &&
      !filePath.startsWith(path.join(IOS_DIRECTORY, 'ZometeenCore')),
  );

  expect(new Set(TARGET_NAMES.flatMap(getSourcePaths))).toEqual(
    new Set(expectedPaths),
  );
});

test('each file reference exists, except those that pod install creates', () => {
  const missingPaths = fileReferences
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getRealPath())
    .filter(filePath => !filePath.startsWith(path.join(IOS_DIRECTORY, 'Pods')))
    .filter(filePath => !existsSync(filePath));

  expect(missingPaths).toEqual([]);
});

test('the watch app names the phone app as its companion', () => {
  expect(readInfoPlist('ZometeenWatch').WKCompanionAppBundleIdentifier).toBe(
    getBundleId('Zometeen'),
  );
});

describe.each([
  ['ZometeenWidgets', 'Zometeen', PLUG_INS_DESTINATION],
  ['ZometeenWatch', 'Zometeen', WATCH_DESTINATION],
  ['ZometeenComplication', 'ZometeenWatch', PLUG_INS_DESTINATION],
])('%s in %s', (targetName, hostName, expectedDestination) => {
  const target = getTarget(targetName);
  const host = getTarget(hostName);

  test('is a dependency of its host', () => {
    expect(host.getDependencyForTarget(target)).toBeDefined();
  });

  test('is embedded in its host', () => {
    const copyPhase = host.props.buildPhases
      .filter(PBXCopyFilesBuildPhase.is)
      .find(phase => phase.includesFile(target.props.productReference!));

    expect({
      dstSubfolderSpec: copyPhase?.props.dstSubfolderSpec,
      dstPath: copyPhase?.props.dstPath,
    }).toEqual(expectedDestination);
  });

  test('extends the bundle id of its host by one component', () => {
    const parentId = getBundleId(targetName).replace(/\.[^.]+$/, '');

    expect(parentId).toBe(getBundleId(hostName));
  });
});

describe.each(TARGET_NAMES)('%s', targetName => {
  const buildSettings = getBuildSettings(targetName);

  test('has exactly one entry point', () => {
    expect(readSources(targetName).match(/^@main$/gm)).toHaveLength(1);
  });

  test('links the Swift package', () => {
    const productNames = getTarget(targetName)
      .getFrameworksBuildPhase()
      .props.files.map(file => file.props.productRef?.props.productName);

    expect(productNames).toContain('ZometeenCore');
  });

  test('has the version of package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });

  test('has the same bundle id in Debug and Release', () => {
    const debugSettings = getBuildSettings(targetName, 'Debug');

    expect(debugSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      getBundleId(targetName),
    );
  });

  test('is entitled to the App Group that AppGroupStore opens', () => {
    const entitlements = readText(
      `ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`,
    );

    expect(findCaptures(entitlements, /<string>(group\..+)</g)).toEqual([
      contract.apple.appGroupId,
    ]);
  });

  test('is the first target of its shared scheme', () => {
    const scheme = readText(
      `ios/Zometeen.xcodeproj/xcshareddata/xcschemes/${targetName}.xcscheme`,
    );
    const [targetId] = findCaptures(scheme, /BlueprintIdentifier = "(.+)"/g);

    expect(targetId).toBe(getTarget(targetName).uuid);
  });
});

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import {
  ANDROID_DIRECTORY,
  APPLICATION_MODULES,
  expectAllDeclared,
  listComponents,
  listSourceFiles,
  readGradleSetting,
  readManifest,
  readSources,
} from './androidProject';
import { findCaptures, readText } from './projectFiles';

const moduleNames = readdirSync(ANDROID_DIRECTORY).filter(name =>
  existsSync(path.join(ANDROID_DIRECTORY, name, 'build.gradle')),
);

function listClassNames(moduleName: string) {
  return listSourceFiles(moduleName, '.kt').flatMap(filePath => {
    const source = readText(filePath);
    const [packageName] = findCaptures(source, /^package (.+)/gm);
    return findCaptures(source, /^class (\w+)/gm).map(
      className => `${packageName}.${className}`,
    );
  });
}

/** `mergeRule` is the value of `tools:node`. */
function listPermissions(moduleName: string, mergeRule?: string) {
  const permissions = readManifest(moduleName)['uses-permission'];
  return permissions
    .filter(({ node }) => node === mergeRule)
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();
}

test('settings.gradle includes every module', () => {
  const settings = readText('android/settings.gradle');

  expect(findCaptures(settings, /^include ":(\w+)"/gm)).toEqual(moduleNames);
});

test('the version catalog declares exactly the libraries that modules use', () => {
  const catalog = readText('android/gradle/libs.versions.toml');
  const [, libraries] = catalog.split('[libraries]');
  const usedAliases = moduleNames.flatMap(name =>
    findCaptures(readText(`android/${name}/build.gradle`), /libs\.(\w+)/g),
  );

  expect(new Set(usedAliases)).toEqual(
    new Set(findCaptures(libraries, /^(\w+) =/gm)),
  );
});

test('only the release key is assigned to a build type', () => {
  const scripts = ['application', 'app/build', 'wear/build']
    .map(name => readText(`android/${name}.gradle`))
    .join('\n');

  expect(findCaptures(scripts, /\bsigningConfig[ =]+(.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

describe.each(APPLICATION_MODULES)('module %s', moduleName => {
  test('applicationId is nl.zometeen.app', () => {
    expect(readGradleSetting(moduleName, 'applicationId')).toBe(
      'nl.zometeen.app',
    );
  });

  test('build.gradle applies the shared version and signing', () => {
    expect(readText(`android/${moduleName}/build.gradle`)).toContain(
      'apply from: rootProject.file("application.gradle")',
    );
  });

  test('each class in the manifest exists', () => {
    const namespace = readGradleSetting(moduleName, 'namespace');

    expectAllDeclared(
      listComponents(moduleName).map(({ name }) => namespace + name),
      listClassNames(moduleName),
    );
  });

  test('each activity, receiver and service is in the manifest', () => {
    const componentPattern = /^class (\w+(?:Activity|Receiver|Service))\b/gm;

    expectAllDeclared(
      findCaptures(readSources(moduleName, '.kt'), componentPattern),
      listComponents(moduleName).map(({ name }) => name.split('.').pop()),
    );
  });
});

// Without the SDK, no compiler checks a TurboModule against its generated class.
describe.each(['SharedStore', 'TaskRunner', 'WearChannel'])(
  '%sModule',
  name => {
    const source = readText(
      `android/app/src/main/java/nl/zometeen/app/bridge/${name}Module.kt`,
    );

    test('imports its spec from the codegen package', () => {
      expect(findCaptures(source, /^import (.+)/gm)).toContain(
        `${codegenConfig.android.javaPackageName}.Native${name}Spec`,
      );
    });

    test('overrides each method of its spec', () => {
      const spec = readText(`${codegenConfig.jsSrcsDir}/Native${name}.ts`);

      expectAllDeclared(
        findCaptures(spec, /^ {2}(\w+)\(/gm),
        findCaptures(source, /override fun (\w+)/g),
      );
    });
  },
);

test('the phone requests only the permissions that it uses', () => {
  expect(listPermissions('app')).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the phone removes the unused permissions of its libraries', () => {
  expect(listPermissions('app', 'remove')).toEqual([
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
  ]);
});

test('the phone requests or removes each permission of an npm dependency', () => {
  const { dependencies } = JSON.parse(readText('package.json'));
  const libraryManifests = Object.keys(dependencies)
    .map(name =>
      path.join(
        ANDROID_DIRECTORY,
        `../node_modules/${name}/android/src/main/AndroidManifest.xml`,
      ),
    )
    .filter(existsSync)
    .map(readText);

  expectAllDeclared(
    findCaptures(libraryManifests.join(), /android\.permission\.(\w+)/g),
    [...listPermissions('app'), ...listPermissions('app', 'remove')],
  );
});

test('the watch requests only the permissions that it uses', () => {
  expect(listPermissions('wear')).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

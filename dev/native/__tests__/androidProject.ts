import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import {
  findCaptures,
  listFiles,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

export const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android');
export const APPLICATION_MODULES = ['app', 'wear'];
export const RESOURCE_MODULES = [...APPLICATION_MODULES, 'common'];

// An attribute becomes a string without its namespace prefix, and an element an array.
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws when the file is not well-formed. */
export function readXml(filePath: string) {
  return xmlParser.parse(readText(filePath), true);
}

export function readManifest(moduleName: string) {
  return readXml(`android/${moduleName}/src/main/AndroidManifest.xml`)
    .manifest[0];
}

/** Returns the application element and its activities, receivers and services. */
export function listComponents(moduleName: string) {
  const [application] = readManifest(moduleName).application;
  const { activity = [], receiver = [], service = [] } = application;
  return [application, ...activity, ...receiver, ...service];
}

/** Returns the data element of the intent filter that has `actionName`. */
export function findIntentData(moduleName: string, actionName: string) {
  return listComponents(moduleName)
    .flatMap(component => component['intent-filter'] ?? [])
    .find(filter => filter.action[0].name === actionName).data[0];
}

export function listSourceFiles(moduleName: string, extension: string) {
  return listFiles(path.join(ANDROID_DIRECTORY, moduleName, 'src')).filter(
    filePath => filePath.endsWith(extension),
  );
}

/** Returns the concatenated source files of a module. */
export function readSources(moduleName: string, extension: string) {
  return listSourceFiles(moduleName, extension).map(readText).join('\n');
}

export function readGradleSetting(moduleName: string, settingName: string) {
  const buildScript = readText(`android/${moduleName}/build.gradle`);
  return findCaptures(buildScript, RegExp(`${settingName} = "(.+)"`, 'g'))[0];
}

/** Returns the resources that a module declares, each as "type/name". */
export function listResources(moduleName: string) {
  return listSourceFiles(moduleName, '.xml')
    .filter(filePath => path.basename(filePath) !== 'AndroidManifest.xml')
    .flatMap(filePath => {
      const [directoryType] = path.basename(path.dirname(filePath)).split('-');
      const document = readXml(filePath);
      if (directoryType !== 'values') {
        return [`${directoryType}/${path.basename(filePath, '.xml')}`];
      }
      return ['color', 'dimen', 'string', 'style'].flatMap(type =>
        (document.resources[0][type] ?? []).map(
          ({ name }) => `${type}/${name}`,
        ),
      );
    });
}

/** Fails for an empty `names`, which means that its pattern no longer matches. */
export function expectAllDeclared(names: string[], declaredNames: string[]) {
  expect(names).not.toEqual([]);
  expect(names.filter(name => !declaredNames.includes(name))).toEqual([]);
}

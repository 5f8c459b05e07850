import { darkColors, lightColors } from '../../../src/theme/colors';
import {
  APPLICATION_MODULES,
  expectAllDeclared,
  listResources,
  readSources,
  readXml,
  RESOURCE_MODULES,
} from './androidProject';
import { findCaptures, readText } from './projectFiles';

/** Omits the resources of AppCompat, whose names start with "abc_". */
function listXmlReferences(moduleName: string) {
  const pattern = /@(\w+\/(?!abc_)[\w.]+)/g;
  return findCaptures(readSources(moduleName, '.xml'), pattern);
}

function listKotlinReferences(moduleName: string, className: string) {
  const pattern = RegExp(`\\b${className}\\.(\\w+\\.\\w+)`, 'g');
  return findCaptures(readSources(moduleName, '.kt'), pattern).map(reference =>
    reference.replace('.', '/'),
  );
}

/** Converts "dark_primary_text" to the value of `darkColors.primaryText`. */
function getThemeColor(resourceName: string) {
  const colors = resourceName.startsWith('dark_') ? darkColors : lightColors;
  const colorName = resourceName
    .replace(/^(light|dark)_/, '')
    .replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
  return colors[colorName];
}

test.each(RESOURCE_MODULES)('each XML reference in %s exists', moduleName => {
  expectAllDeclared(listXmlReferences(moduleName), [
    ...listResources(moduleName),
    ...listResources('common'),
  ]);
});

// R classes are non-transitive: each holds only the resources of its own module.
test.each(RESOURCE_MODULES)('each R reference in %s exists', moduleName => {
  expectAllDeclared(
    listKotlinReferences(moduleName, 'R'),
    listResources(moduleName),
  );
});

test.each(APPLICATION_MODULES)(
  'each CommonR reference in %s exists',
  moduleName => {
    expectAllDeclared(
      listKotlinReferences(moduleName, 'CommonR'),
      listResources('common'),
    );
  },
);

test('each string, drawable and colour is referenced', () => {
  const references = RESOURCE_MODULES.flatMap(moduleName => [
    ...listXmlReferences(moduleName),
    ...listKotlinReferences(moduleName, 'R'),
    ...listKotlinReferences(moduleName, 'CommonR'),
  ]);
  const resources = RESOURCE_MODULES.flatMap(listResources).filter(name =>
    /^(string|drawable|color)\//.test(name),
  );

  expect(resources.filter(name => !references.includes(name))).toEqual([]);
});

test('the colour resources equal the theme', () => {
  const { resources } = readXml(
    'android/common/src/main/res/values/colors.xml',
  );
  const colors = resources[0].color;

  expect(colors.map(color => [color.name, color['#text']])).toEqual(
    colors.map(({ name }) => [name, getThemeColor(name)]),
  );
});

test('the launcher icon has the route of icon.svg', () => {
  const [pathData] = findCaptures(
    readText('src/assets/icon.svg'),
    / d="(.+?)"/g,
  );

  expect(
    readText('android/common/src/main/res/drawable/ic_launcher_foreground.xml'),
  ).toContain(`android:pathData="${pathData}"`);
});

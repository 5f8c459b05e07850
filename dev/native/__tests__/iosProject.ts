import path from 'node:path';
import {
  PBXFileReference,
  PBXNativeTarget,
  PBXShellScriptBuildPhase,
  XcodeProject,
  type AnyBuildPhase,
} from '@bacons/xcode';
import { flattenBuildSettings, parseFile } from '@bacons/xcode/xcconfig';
import { readText, ROOT_DIRECTORY } from './projectFiles';

export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

export const TARGET_NAMES = [
  'Zometeen',
  'ZometeenWidgets',
  'ZometeenWatch',
  'ZometeenComplication',
];

export const project = XcodeProject.open(
  path.join(IOS_DIRECTORY, 'Zometeen.xcodeproj/project.pbxproj'),
);

export const fileReferences = [...project.values()].filter(PBXFileReference.is);

export function getTarget(targetName: string) {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === targetName,
  );
  if (!PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no target named "${targetName}"`);
  }
  return target;
}

/** Merges the project's xcconfig, the project's settings and the target's settings. */
export function getBuildSettings(
  targetName: string,
  configurationName = 'Release',
): Record<string, unknown> {
  const [projectConfiguration, targetConfiguration] = [
    project.rootObject,
    getTarget(targetName),
  ].flatMap(owner =>
    owner.props.buildConfigurationList.props.buildConfigurations.filter(
      ({ props }) => props.name === configurationName,
    ),
  );
  const xcconfigReference =
    projectConfiguration.props.baseConfigurationReference!;
  return {
    ...flattenBuildSettings(parseFile(xcconfigReference.getRealPath())),
    ...projectConfiguration.props.buildSettings,
    ...targetConfiguration.props.buildSettings,
  };
}

export function readInfoPlist(targetName: string) {
  return getTarget(targetName).getDefaultConfiguration().getInfoPlist();
}

function getFilePaths(buildPhase: AnyBuildPhase) {
  return buildPhase.props.files
    .map(buildFile => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map(reference => reference.getRealPath());
}

export function getSourcePaths(targetName: string) {
  return getFilePaths(getTarget(targetName).getSourcesBuildPhase());
}

export function getResourcePaths(targetName: string) {
  return getFilePaths(getTarget(targetName).getResourcesBuildPhase());
}

/** Returns the concatenated source files of a target. */
export function readSources(targetName: string) {
  return getSourcePaths(targetName).map(readText).join('\n');
}

export function getScriptPhases(targetName: string) {
  return getTarget(targetName)
    .props.buildPhases.filter(PBXShellScriptBuildPhase.is)
    .map(phase => phase.props);
}

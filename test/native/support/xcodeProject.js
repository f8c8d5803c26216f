import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

export const PROJECT_FILE = 'ios/NhipNgay.xcodeproj/project.pbxproj';
export const TARGET_NAMES = ['NhipNgay', 'NhipNgayWidget'];
export const { objects } = parse(readText(PROJECT_FILE));

export function findTargetId(targetName) {
  return Object.keys(objects).find(
    id =>
      objects[id].isa === 'PBXNativeTarget' && objects[id].name === targetName,
  );
}

export function getTarget(targetName) {
  return objects[findTargetId(targetName)];
}

export function getBuildPhase(targetName, phaseType) {
  return getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .find(phase => phase.isa === phaseType);
}

/** No group except Pods has a path, so each file's path is relative to ios/. */
export function getFilePath(fileReference) {
  return path.posix.join('ios', fileReference.path);
}

export function listPhaseFiles(targetName, phaseType) {
  return getBuildPhase(targetName, phaseType).files.map(id =>
    getFilePath(objects[objects[id].fileRef]),
  );
}

/** Returns the value of settingName, and throws if the target's configurations disagree on it. */
export function getBuildSetting(targetName, settingName) {
  const { buildConfigurationList } = getTarget(targetName);
  const values = objects[buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings[settingName],
  );
  if (new Set(values).size !== 1) {
    throw new Error(`${settingName} of ${targetName} has the values ${values}`);
  }
  return values[0];
}

import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/vn/nhipngay/app';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const GENERATED_DIRECTORY = /^(build|Pods|xcuserdata|\..*|.*\.xcworkspace)$/;

// Every filePath and directory below is relative to the repository root.

export function hasFile(filePath) {
  return fs.existsSync(path.join(ROOT_DIRECTORY, filePath));
}

export function readText(filePath) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the paths under directory that match pathPattern, without build output. */
export function listFiles(directory, pathPattern = /./) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      if (!entry.isDirectory()) {
        return pathPattern.test(entryPath) ? [entryPath] : [];
      }
      return GENERATED_DIRECTORY.test(entry.name)
        ? []
        : listFiles(entryPath, pathPattern);
    });
}

export function readAllText(directory, pathPattern) {
  return listFiles(directory, pathPattern).map(readText).join('\n');
}

/** Throws on any syntax error; the parser's default is to recover. */
export function parseXml(source) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(source, 'text/xml');
}

export function findElements(filePath, tagName) {
  return [...parseXml(readText(filePath)).getElementsByTagName(tagName)];
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the sorted, distinct values of pattern's first capture group. Throws if there are none. */
export function findCaptures(source, pattern) {
  const captures = [...source.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`source has no match for ${pattern}`);
  }
  return [...new Set(captures)].sort();
}

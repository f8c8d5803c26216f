import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import {
  KOTLIN_DIRECTORY,
  findCaptures,
  readText,
} from './support/projectFiles';

// The widgets select from suggestionsByHour, so they read neither of these.
const UNREAD_KEYS = ['suggestions', 'writtenAt'];

const kotlinSource = readText(`${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`);
const swiftSource = readText('ios/Shared/WidgetSnapshot.swift');
const snapshotJson = JSON.stringify(
  buildWidgetSnapshot({
    runningEntry: null,
    activities: [
      {
        id: 'meeting',
        name: 'Họp',
        icon: '💬',
        defaultHours: [],
        sortOrder: 0,
      },
    ],
    startCounts: new Map(),
    now: Date.UTC(2027, 0, 14),
  }),
);

function findJsonKeys(json) {
  return findCaptures(json, /"(\w+)":/g).filter(
    key => !UNREAD_KEYS.includes(key),
  );
}

function findKotlinKeys(source) {
  return findCaptures(source, /json\.\w+\("(\w+)"\)/g);
}

function findSwiftKeys(source) {
  const structs = findCaptures(source, /struct \w+: Decodable \{([^}]+)\}/g);
  return findCaptures(structs.join('\n'), /let (\w+):/g);
}

const snapshotKeys = findJsonKeys(snapshotJson);

describe.each([
  ['Kotlin', findKotlinKeys, kotlinSource],
  ['Swift', findSwiftKeys, swiftSource],
])('%s', (_language, findNativeKeys, source) => {
  test('reads the keys that JavaScript writes', () => {
    expect(findNativeKeys(source)).toEqual(snapshotKeys);
  });

  test.each(snapshotKeys)('disagrees after a native rename of %s', key => {
    const renamedSource = source.replaceAll(key, 'renamedKey');

    expect(findNativeKeys(renamedSource)).not.toEqual(snapshotKeys);
  });

  test.each(snapshotKeys)('disagrees after a JavaScript rename of %s', key => {
    const renamedJson = snapshotJson.replaceAll(`"${key}"`, '"renamedKey"');

    expect(findNativeKeys(source)).not.toEqual(findJsonKeys(renamedJson));
  });
});

import path from 'node:path';
import { FONT_FAMILIES } from '../../src/constants/theme';
import {
  KOTLIN_DIRECTORY,
  MAIN_MANIFEST,
  RESOURCE_DIRECTORY,
  findCaptures,
  findElements,
  hasFile,
  listFiles,
  readAllText,
  readText,
} from './support/projectFiles';

const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const REMOTE_VIEWS_CLASSES = [
  'Chronometer',
  'FrameLayout',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'TextView',
];

const buildScript = readText('android/app/build.gradle');
const kotlinSource = readAllText(KOTLIN_DIRECTORY);
const xmlSource = readAllText('android/app/src', /\.xml$/);

const getName = element => element.getAttribute('android:name');

/** Returns "type/name" for every resource that the app defines. */
function listDefinedResources() {
  const valueResources = listFiles(`${RESOURCE_DIRECTORY}/values`)
    .flatMap(filePath => findElements(filePath, '*'))
    .filter(element => element.parentNode.nodeName === 'resources')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  const fileResources = listFiles(RESOURCE_DIRECTORY).map(filePath => {
    const { dir, name } = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    return `${type}/${name}`;
  });
  const idResources = findCaptures(xmlSource, /@\+(id\/\w+)/g);
  return [...valueResources, ...fileResources, ...idResources];
}

describe('references', () => {
  const definedResources = listDefinedResources();

  test('every resource that XML names exists', () => {
    // AppCompat defines the abc_ resources.
    const references = findCaptures(xmlSource, /@([a-z]+\/(?!abc_)\w+)/g);

    expect(definedResources).toEqual(expect.arrayContaining(references));
  });

  test('every resource that Kotlin names exists', () => {
    const references = findCaptures(
      kotlinSource,
      /(?<!android\.)\bR\.(\w+\.\w+)/g,
    ).map(reference => reference.replace('.', '/'));

    expect(definedResources).toEqual(expect.arrayContaining(references));
  });

  test('the notification icon is kept from resource shrinking', () => {
    const [rules] = findElements(
      `${RESOURCE_DIRECTORY}/raw/vn_nhipngay_app_keep.xml`,
      'resources',
    );

    expect(rules.getAttribute('tools:keep')).toBe('@drawable/ic_notification');
  });

  test.each(findCaptures(readText(MAIN_MANIFEST), /android:name="\.(\w+)"/g))(
    'the manifest class %s exists',
    className => {
      expect(kotlinSource).toContain(`class ${className} :`);
    },
  );

  test('every Kotlin file is in the namespace of the R class', () => {
    expect(findCaptures(kotlinSource, /^package (.+)$/gm)).toEqual(
      findCaptures(buildScript, /namespace "(.+)"/g),
    );
  });

  test.each(
    findCaptures(kotlinSource, /^import (com\.(?:[a-z]+\.)+[A-Z]\w+)/gm).filter(
      // Autolinking generates PackageList and the entry point.
      className =>
        !/PackageList|ReactNativeApplicationEntryPoint/.test(className),
    ),
  )('the library class %s exists', className => {
    const classPath = className.replaceAll('.', '/');
    const candidatePaths = [
      'react-native/ReactAndroid',
      'react-native-bootsplash/android',
      'react-native-screens/android',
    ].flatMap(directory =>
      ['kt', 'java'].map(
        extension =>
          `node_modules/${directory}/src/main/java/${classPath}.${extension}`,
      ),
    );

    expect(candidatePaths.filter(hasFile)).toHaveLength(1);
  });

  test.each(Object.values(FONT_FAMILIES))('the font %s is an asset', family => {
    const [directory] = findCaptures(buildScript, /assets\.srcDir\("(.+)"\)/g);

    expect(hasFile(`android/app/${directory}/fonts/${family}.ttf`)).toBe(true);
  });

  test("the Maven directory holds Notifee's core library", () => {
    const [directory] = findCaptures(
      readText('android/build.gradle'),
      /uri\("\$rootDir\/(.+)"\)/g,
    );

    expect(hasFile(`android/${directory}/app/notifee/core`)).toBe(true);
  });
});

describe('widget', () => {
  test.each(listFiles(`${RESOURCE_DIRECTORY}/layout`))(
    '%s has only views that RemoteViews inflates',
    filePath => {
      const classNames = findElements(filePath, '*').map(
        ({ tagName }) => tagName,
      );

      expect(REMOTE_VIEWS_CLASSES).toEqual(expect.arrayContaining(classNames));
    },
  );

  test('redraws after a reboot, an update and a clock change', () => {
    expect(findElements(MAIN_MANIFEST, 'action').map(getName)).toEqual(
      expect.arrayContaining([
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
        'android.intent.action.TIME_SET',
        'android.intent.action.TIMEZONE_CHANGED',
      ]),
    );
  });
});

describe('release build', () => {
  test.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE'])(
    'removes the permission %s',
    permission => {
      const element = findElements(RELEASE_MANIFEST, 'uses-permission').find(
        candidate => getName(candidate) === `android.permission.${permission}`,
      );

      expect(element.getAttribute('tools:node')).toBe('remove');
    },
  );

  test('disables backup', () => {
    const [application] = findElements(MAIN_MANIFEST, 'application');

    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the database and the snapshot from %s',
    sectionName => {
      const [section] = findElements(
        `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
        sectionName,
      );
      const domains = [...section.getElementsByTagName('exclude')].map(
        element => element.getAttribute('domain'),
      );

      expect(domains).toEqual(
        expect.arrayContaining(['database', 'sharedpref']),
      );
    },
  );

  test('is never signed with the debug key', () => {
    expect(findCaptures(buildScript, /signingConfig\b[ =]+(.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });
});

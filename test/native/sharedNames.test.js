import appJson from '../../app.json';
import packageJson from '../../package.json';
import {
  STOP_LINK,
  URL_SCHEME,
  buildStartLink,
} from '../../src/domain/commandLinks';
import {
  KOTLIN_DIRECTORY,
  MAIN_MANIFEST,
  RESOURCE_DIRECTORY,
  findCaptures,
  readAllText,
  readPlist,
  readText,
} from './support/projectFiles';
import {
  PROJECT_FILE,
  TARGET_NAMES,
  getBuildSetting,
} from './support/xcodeProject';

const javaScriptSource = readAllText('src/platform');
const kotlinSource = readAllText(KOTLIN_DIRECTORY);
const swiftSource = readAllText('ios', /\.swift$/);
const objectiveCSource = readText('ios/NhipNgay/NhipNgayModuleBridge.m');
const buildScript = readText('android/app/build.gradle');
const infoPlist = readPlist('ios/NhipNgay/Info.plist');

describe('native module', () => {
  test.each([
    ['Kotlin', kotlinSource, /const val NAME = "(\w+)"/g],
    ['Swift', swiftSource, /@objc\((\w+)\)\nclass/g],
    ['Objective-C', objectiveCSource, /RCT_EXTERN_MODULE\((\w+),/g],
  ])(
    'has the name in %s that JavaScript uses',
    (_language, source, pattern) => {
      expect(findCaptures(source, pattern)).toEqual(
        findCaptures(javaScriptSource, /NativeModules\.(\w+)/g),
      );
    },
  );

  test.each([
    [
      'Kotlin',
      kotlinSource,
      /@ReactMethod\s+fun (\w+)\(.*promise: Promise\) \{/g,
    ],
    ['Objective-C', objectiveCSource, /RCT_EXTERN_METHOD\((\w+):/g],
  ])(
    'exports the methods in %s that JavaScript calls',
    (_language, source, pattern) => {
      expect(findCaptures(source, pattern)).toEqual(
        findCaptures(javaScriptSource, /NativeModules\.\w+\.(\w+)/g),
      );
    },
  );

  test('implements the selectors in Swift that Objective-C exports', () => {
    const selectors = findCaptures(
      objectiveCSource,
      /RCT_EXTERN_METHOD\(([\s\S]+?reject:)/g,
    ).map(declaration => declaration.match(/\w+:/g).join(''));

    expect(findCaptures(swiftSource, /@objc\(([\w:]+:)\)/g)).toEqual(selectors);
  });

  test('is registered in MainApplication', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'add(NhipNgayPackage())',
    );
  });
});

describe('links', () => {
  test.each([
    ['Kotlin', kotlinSource],
    ['Swift', swiftSource],
  ])('%s builds the links that JavaScript parses', (_language, source) => {
    expect(findCaptures(source, /"(\w+:\/\/.*?)"/g)).toEqual([
      buildStartLink(''),
      STOP_LINK,
    ]);
  });

  test('the Android manifest declares the URL scheme', () => {
    expect(
      findCaptures(readText(MAIN_MANIFEST), /android:scheme="(\w+)"/g),
    ).toEqual([URL_SCHEME]);
  });

  test('Info.plist declares the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      URL_SCHEME,
    ]);
  });
});

test.each(TARGET_NAMES)(
  '%s is entitled to the App Group that Swift uses',
  targetName => {
    const entitlements = readPlist(
      `ios/${getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS')}`,
    );

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findCaptures(swiftSource, /"(group\..+?)"/g),
    );
  },
);

describe('app identity', () => {
  test.each([
    ['Kotlin', kotlinSource, /getMainComponentName\(\): String = "(\w+)"/g],
    ['Swift', swiftSource, /withModuleName: "(\w+)"/g],
  ])('%s starts the component of app.json', (_language, source, pattern) => {
    expect(findCaptures(source, pattern)).toEqual([appJson.name]);
  });

  test('Android has the display name of app.json', () => {
    const strings = readText(`${RESOURCE_DIRECTORY}/values/strings.xml`);

    expect(findCaptures(strings, /"app_name">(.+)</g)).toEqual([
      appJson.displayName,
    ]);
  });

  test('iOS has the display name of app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(appJson.displayName);
  });

  test('both platforms have the same identifier', () => {
    expect(findCaptures(buildScript, /applicationId "(.+)"/g)).toEqual([
      getBuildSetting('NhipNgay', 'PRODUCT_BUNDLE_IDENTIFIER'),
    ]);
  });

  test.each([
    ['Android', buildScript, /versionName "(.+)"/g],
    ['iOS', readText(PROJECT_FILE), /MARKETING_VERSION = (.+);/g],
  ])('%s has the version of package.json', (_platform, source, pattern) => {
    expect(findCaptures(source, pattern)).toEqual([packageJson.version]);
  });
});

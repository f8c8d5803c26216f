import path from 'node:path';
import { FONT_FAMILIES } from '../../src/constants/theme';
import {
  findCaptures,
  findElements,
  hasFile,
  listFiles,
  readPlist,
  readText,
} from './support/projectFiles';
import {
  PROJECT_FILE,
  TARGET_NAMES,
  findTargetId,
  getBuildPhase,
  getBuildSetting,
  getFilePath,
  getTarget,
  listPhaseFiles,
  objects,
} from './support/xcodeProject';

const listSources = targetName =>
  listPhaseFiles(targetName, 'PBXSourcesBuildPhase');
const listResources = targetName =>
  listPhaseFiles(targetName, 'PBXResourcesBuildPhase');
const readSources = targetName =>
  listSources(targetName).map(readText).join('\n');
const readInfoPlist = targetName =>
  readPlist(`ios/${getBuildSetting(targetName, 'INFOPLIST_FILE')}`);

/** Returns the names of the images and colors in the target's asset catalog. */
function listAssetNames(targetName) {
  const catalog = listResources(targetName).find(filePath =>
    filePath.endsWith('.xcassets'),
  );
  return listFiles(catalog, /set\/Contents\.json$/).map(
    filePath => path.parse(path.dirname(filePath)).name,
  );
}

describe('project file', () => {
  test('defines every object that it references', () => {
    const referencedIds = findCaptures(
      readText(PROJECT_FILE),
      /\b([0-9A-F]{24})\b/g,
    );

    expect(Object.keys(objects).sort()).toEqual(referencedIds);
  });

  test('references only files that exist', () => {
    const missingPaths = Object.values(objects)
      .filter(
        ({ isa, sourceTree }) =>
          isa === 'PBXFileReference' && sourceTree === '<group>',
      )
      .map(getFilePath)
      // pod install generates the xcconfig files.
      .filter(
        filePath => !filePath.endsWith('.xcconfig') && !hasFile(filePath),
      );

    expect(missingPaths).toEqual([]);
  });

  test('is the project of the Podfile target', () => {
    expect(findCaptures(readText('ios/Podfile'), /^target '(\w+)'/gm)).toEqual([
      getTarget('NhipNgay').name,
    ]);
  });

  test('has the target that the scheme builds', () => {
    const scheme = readText(
      'ios/NhipNgay.xcodeproj/xcshareddata/xcschemes/NhipNgay.xcscheme',
    );

    expect(findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g)).toEqual([
      findTargetId('NhipNgay'),
    ]);
  });
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  test('compiles its own sources and the shared ones', () => {
    const expectedPaths = [
      ...listFiles(`ios/${targetName}`, /\.(swift|m)$/),
      ...listFiles('ios/Shared', /\.swift$/),
    ];

    expect(listSources(targetName).sort()).toEqual(expectedPaths.sort());
  });

  test('copies its privacy manifest', () => {
    expect(listResources(targetName)).toContain(
      `ios/${targetName}/PrivacyInfo.xcprivacy`,
    );
  });

  test('copies the fonts that it registers', () => {
    const fontPaths = readInfoPlist(targetName).UIAppFonts.map(
      fileName => `assets/fonts/${fileName}`,
    );

    expect(listResources(targetName)).toEqual(
      expect.arrayContaining(fontPaths),
    );
  });

  test('has the colors and images that Swift names', () => {
    const assetNames = findCaptures(
      readSources(targetName),
      /(?:Color\(|named: |decorative: )"(\w+)"/g,
    );

    expect(listAssetNames(targetName)).toEqual(
      expect.arrayContaining(assetNames),
    );
  });

  test('has Vietnamese as its development region', () => {
    expect(readInfoPlist(targetName).CFBundleDevelopmentRegion).toBe('vi');
  });
});

test.each(listFiles('ios', /\.(imageset|appiconset)\/Contents\.json$/))(
  '%s names files that exist',
  filePath => {
    const { images } = JSON.parse(readText(filePath));
    const imagePaths = images.map(
      ({ filename }) => `${path.dirname(filePath)}/${filename}`,
    );

    expect(imagePaths).toEqual(listFiles(path.dirname(filePath), /\.png$/));
  },
);

describe('app', () => {
  const infoPlist = readInfoPlist('NhipNgay');

  test("registers the theme's fonts", () => {
    expect(infoPlist.UIAppFonts).toEqual(
      Object.values(FONT_FAMILIES).map(family => `${family}.ttf`),
    );
  });

  test('has the scene delegate that Info.plist names', () => {
    const [{ UISceneDelegateClassName }] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(readSources('NhipNgay')).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('copies the launch storyboard', () => {
    expect(listResources('NhipNgay')).toContain(
      `ios/NhipNgay/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );
  });

  test('keeps the launch storyboard as the splash screen', () => {
    expect(
      findCaptures(readSources('NhipNgay'), /initWithStoryboard\("(\w+)"/g),
    ).toEqual([infoPlist.UILaunchStoryboardName]);
  });

  test.each(['image', 'namedColor'])(
    'has the %s of the launch storyboard',
    tagName => {
      const [element] = findElements(
        'ios/NhipNgay/BootSplash.storyboard',
        tagName,
      );

      expect(listAssetNames('NhipNgay')).toContain(
        element.getAttribute('name'),
      );
    },
  );

  test.each([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a Vietnamese %s', key => {
    expect(infoPlist[key]).toContain('thư viện ảnh');
  });
});

describe('widget extension', () => {
  const infoPlist = readInfoPlist('NhipNgayWidget');

  test('is a WidgetKit extension', () => {
    expect(infoPlist.NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  test('is a dependency of the app', () => {
    const targetIds = getTarget('NhipNgay').dependencies.map(
      id => objects[id].target,
    );

    expect(targetIds).toEqual([findTargetId('NhipNgayWidget')]);
  });

  test("is embedded in the app's PlugIns directory", () => {
    const PLUGINS_DESTINATION = 13;
    const { dstSubfolderSpec, files } = getBuildPhase(
      'NhipNgay',
      'PBXCopyFilesBuildPhase',
    );

    expect([dstSubfolderSpec, objects[files[0]].fileRef]).toEqual([
      PLUGINS_DESTINATION,
      getTarget('NhipNgayWidget').productReference,
    ]);
  });

  test("has a bundle identifier under the app's", () => {
    const [appId, widgetId] = TARGET_NAMES.map(targetName =>
      getBuildSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER'),
    );

    expect(widgetId).toBe(`${appId}.widget`);
  });

  test('registers the fonts that it draws with', () => {
    const families = findCaptures(
      readSources('NhipNgayWidget'),
      /\.custom\("(.+?)"/g,
    );

    expect([...infoPlist.UIAppFonts].sort()).toEqual(
      families.map(family => `${family}.ttf`),
    );
  });
});

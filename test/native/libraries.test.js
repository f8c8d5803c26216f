import { execFileSync } from 'node:child_process';
import packageJson from '../../package.json';
import { ROOT_DIRECTORY, hasFile, readText } from './support/projectFiles';

const NATIVE_LIBRARIES = Object.keys(packageJson.dependencies).filter(name =>
  ['android', 'platforms/android'].some(directory =>
    hasFile(`node_modules/${name}/${directory}`),
  ),
);

describe('autolinking', () => {
  let config;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
    );
    config = JSON.parse(output);
  });

  test('finds both projects', () => {
    expect(config.project).toMatchObject({
      android: {
        packageName: 'vn.nhipngay.app',
        mainActivity: '.MainActivity',
      },
      ios: { xcodeProject: { name: expect.stringMatching(/^NhipNgay\./) } },
    });
  });

  test.each(NATIVE_LIBRARIES)('links %s on both platforms', name => {
    expect(config.dependencies[name].platforms).toMatchObject({
      android: { packageInstance: expect.stringMatching(/^new \w+/) },
      ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    });
  });

  test('links exactly the native libraries of package.json', () => {
    expect(Object.keys(config.dependencies).sort()).toEqual(
      [...NATIVE_LIBRARIES].sort(),
    );
  });
});

describe('patches', () => {
  const SQLITE_DIRECTORY = 'node_modules/react-native-sqlite-storage/platforms';

  test('sqlite-storage does not use jcenter', () => {
    expect(readText(`${SQLITE_DIRECTORY}/android/build.gradle`)).not.toContain(
      'jcenter',
    );
  });

  test('sqlite-storage keeps a corrupt database on Android', () => {
    expect(
      readText(
        `${SQLITE_DIRECTORY}/android/src/main/java/org/pgsqlite/SQLitePlugin.java`,
      ),
    ).toContain('openFlags, corruptDatabase -> {})');
  });

  test('sqlite-storage rolls back the transaction of a previous runtime on Android', () => {
    expect(
      readText(
        `${SQLITE_DIRECTORY}/android/src/main/java/org/pgsqlite/SQLitePlugin.java`,
      ),
    ).toContain('r.q.add(new DBQuery(new String[] {"ROLLBACK"}');
  });

  test('sqlite-storage calls back after a failed open on iOS', () => {
    expect(readText(`${SQLITE_DIRECTORY}/ios/SQLite.m`)).not.toMatch(
      /"Unable to open DB"\];\s+return;/,
    );
  });

  test('camera-roll resolves a save without fetching the asset on iOS', () => {
    expect(
      readText(
        'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
      ),
    ).toContain('resolve(@{@"node": @{@"id": placeholder.localIdentifier');
  });
});

const reactNativePreset = require('@react-native/jest-preset/jest-preset');

// These packages publish ES modules, JSX, Flow or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@fortawesome/react-native-fontawesome',
  '@notifee/react-native',
  '@react-native[^/]*',
  '@react-navigation',
  'nativewind',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: [
    '<rootDir>/test/{domain,database,services,localization,constants,native,dev}/**/*.test.js',
  ],
  // NativeWind's preset would load React Native's renderer into every JSX file.
  transform: {
    '\\.jsx?$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
  moduleNameMapper: {
    '^react-native$': '<rootDir>/test/setup/reactNativeStub.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup/setupSqlite.js'],
};

function createPhoneProject(platformName) {
  return {
    ...sharedOptions,
    displayName: platformName,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platformName },
    resolver: '<rootDir>/test/setup/resolveModule.js',
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native'],
    },
    testMatch: [
      '<rootDir>/test/{screens,components,hooks,platform,acceptance}/**/*.test.{js,jsx}',
    ],
    transform: { '\\.jsx$': 'babel-jest' },
    globalSetup: '<rootDir>/test/setup/compileStyles.js',
    globalTeardown: '<rootDir>/test/setup/deleteCompiledStyles.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/setupNativeModules.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/setupSqlite.js',
      '<rootDir>/test/setup/setupRendering.js',
      '<rootDir>/test/setup/setupConsole.js',
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // With an empty transform cache, a file's first render compiles React Native.
  testTimeout: 60000,
};

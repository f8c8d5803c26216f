const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-linear-gradient',
  'react-native-pager-view',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-view-shot',
];
const INDEX_MODULES = ['date-fns', '@fortawesome/free-solid-svg-icons'].map(
  name => ({ name, message: 'Import the single module: the index is large.' }),
);
const REACT_LIBRARIES = ['react', 'react-native', 'react-i18next'];
const UI_DIRECTORIES = ['screens', 'stacks', 'components', 'context', 'hooks'];
const MISSING_IN_HERMES = 'Hermes does not implement this API.';

/** Returns an override that forbids files from importing the given directories and libraries. */
function restrictImports(files, directories, libraries) {
  const group = ['dev', 'test', 'bench', ...directories].map(
    directory => `../**/${directory}/*`,
  );
  const paths = [...INDEX_MODULES, ...libraries];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [{ group }] }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    { files: ['*.js', '*.jsx'], parser: '@babel/eslint-parser' },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['crypto', 'TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: MISSING_IN_HERMES },
          { property: 'groupBy', message: MISSING_IN_HERMES },
          { property: 'PluralRules', message: MISSING_IN_HERMES },
        ],
      },
    },
    restrictImports(
      ['src/**'],
      ['platform', 'database'],
      NATIVE_ONLY_LIBRARIES,
    ),
    restrictImports(
      ['src/components/**', 'src/context/**', 'src/hooks/**'],
      ['platform', 'database', 'screens', 'stacks'],
      NATIVE_ONLY_LIBRARIES,
    ),
    restrictImports(
      ['src/services/**'],
      ['platform', ...UI_DIRECTORIES],
      [...NATIVE_ONLY_LIBRARIES, ...REACT_LIBRARIES],
    ),
    restrictImports(
      ['src/database/**'],
      ['platform', 'services', ...UI_DIRECTORIES],
      [...NATIVE_ONLY_LIBRARIES, ...REACT_LIBRARIES],
    ),
    restrictImports(
      ['src/domain/**', 'src/constants/**'],
      ['platform', 'services', 'database', 'localization', ...UI_DIRECTORIES],
      [...NATIVE_ONLY_LIBRARIES, ...REACT_LIBRARIES],
    ),
    restrictImports(
      ['src/platform/**'],
      ['services', 'database', ...UI_DIRECTORIES],
      [],
    ),
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, node: true, jest: true },
    },
  ],
};

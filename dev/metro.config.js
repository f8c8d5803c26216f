const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '..');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  resolver: {
    platforms: ['web'],
    resolveRequest,
    unstable_conditionsByPlatform: { web: ['browser'] },
    // Playwright creates and deletes directories there faster than the file watcher can read them.
    blockList: [/[/\\]test-results([/\\]|$)/],
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});

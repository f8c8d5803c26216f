const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro bundles Reanimated's source, whose JSX NativeWind compiles. The "main" build
// is compiled without NativeWind, so Animated.View would ignore className.
function selectEntryPoint(packageJson) {
  return packageJson.name === 'react-native-reanimated'
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectEntryPoint,
  });

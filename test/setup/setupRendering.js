import fs from 'node:fs';
import path from 'node:path';
import { Appearance, AppState, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { setUpTests } from 'react-native-reanimated';
import { setAppState, setColorScheme } from './device';

const css = fs.readFileSync(
  path.join(process.env.COMPILED_STYLES_DIRECTORY, `${Platform.OS}.css`),
  'utf8',
);

// The options that withNativeWind passes in metro.config.js.
const CSS_OPTIONS = {
  inlineRem: 16,
  grouping: ['^group(/.*)?'],
  ignorePropertyWarningRegex: ['^--tw-'],
};

setUpTests();
setupAllComponents();

beforeEach(async () => {
  // react-native-css-interop/test clears the registered styles before each test.
  registerCSS(css, CSS_OPTIONS);
  if (AppState.currentState !== 'active') {
    await setAppState('active');
  }
  if (Appearance.getColorScheme() !== 'light') {
    setColorScheme('light');
  }
});

import path from 'node:path';
import {
  BRAND_GRADIENT,
  DARK_COLORS,
  FIXED_COLORS,
  LIGHT_COLORS,
} from '../../src/constants/theme';
import {
  RESOURCE_DIRECTORY,
  findElements,
  listFiles,
  readText,
} from './support/projectFiles';

const SHARED_TOKENS = { ...FIXED_COLORS, brandGradientEnd: BRAND_GRADIENT[1] };

/** Converts theme_on_brand (Android) or ThemeOnBrand (iOS) to onBrand. */
function toTokenName(nativeName) {
  return nativeName
    .replace(/^theme_?(.)/i, (_match, letter) => letter.toLowerCase())
    .replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

function readAndroidColors(directory) {
  const elements = findElements(
    `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
    'color',
  );
  return Object.fromEntries(
    elements.map(element => [
      toTokenName(element.getAttribute('name')),
      // Android writes #AARRGGBB, and the theme #RRGGBBAA.
      element.textContent.replace(/^#(..)(.{6})$/, '#$2$1'),
    ]),
  );
}

function readIosColors(appearance) {
  return Object.fromEntries(
    listFiles('ios', /\.colorset\/Contents\.json$/).map(filePath => {
      const { colors } = JSON.parse(readText(filePath));
      const variant =
        colors.find(
          ({ appearances }) => appearances?.[0].value === appearance,
        ) ?? colors[0];
      const { red, green, blue } = variant.color.components;
      return [
        toTokenName(path.basename(path.dirname(filePath), '.colorset')),
        `#${red}${green}${blue}`.replaceAll('0x', ''),
      ];
    }),
  );
}

test.each([
  ['Android light', readAndroidColors('values'), LIGHT_COLORS],
  [
    'Android dark',
    { ...readAndroidColors('values'), ...readAndroidColors('values-night') },
    DARK_COLORS,
  ],
  ['iOS light', readIosColors('light'), LIGHT_COLORS],
  ['iOS dark', readIosColors('dark'), DARK_COLORS],
])('the %s colors equal the theme tokens', (_name, nativeColors, tokens) => {
  expect({ ...SHARED_TOKENS, ...tokens }).toMatchObject(nativeColors);
});

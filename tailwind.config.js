const {
  DARK_COLORS,
  FIXED_COLORS,
  FONT_FAMILIES,
  FONT_SIZES,
  LIGHT_COLORS,
  RADII,
} = require('./src/constants/theme');

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const toVariableName = name => `--color-${toKebabCase(name)}`;
const mapEntries = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(mapEntry));
const toVariables = colors =>
  mapEntries(colors, ([name, color]) => [toVariableName(name), color]);

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  // These set a CSS variable beside each color, and NativeWind remounts a view that gains one.
  corePlugins: {
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(FIXED_COLORS, ([name, color]) => [
        toKebabCase(name),
        color,
      ]),
      ...mapEntries(LIGHT_COLORS, ([name]) => [
        toKebabCase(name),
        `var(${toVariableName(name)})`,
      ]),
    },
    fontSize: mapEntries(FONT_SIZES, ([name, [fontSize, lineHeight]]) => [
      name,
      [`${fontSize}px`, `${lineHeight}px`],
    ]),
    extend: {
      fontFamily: mapEntries(FONT_FAMILIES, ([weight, family]) => [
        `sans-${weight}`,
        [family],
      ]),
      borderRadius: mapEntries(RADII, ([name, radius]) => [
        name,
        `${radius}px`,
      ]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': {
          ':root': toVariables(DARK_COLORS),
        },
      }),
  ],
};

import {
  BRAND_GRADIENT,
  DARK_COLORS,
  FIXED_COLORS,
  LIGHT_COLORS,
} from '../../src/constants/theme';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...[
    'background',
    'surface',
    'surfaceMuted',
    'primarySurface',
    'warningSurface',
  ].flatMap(surface => [
    ['text', surface],
    ['textMuted', surface],
  ]),
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'primarySurface'],
  ['onPrimary', 'primary'],
  ['danger', 'surface'],
  ['danger', 'dangerSurface'],
  ['background', 'danger'],
  ['warning', 'warningSurface'],
  ['background', 'warning'],
];

/** Returns the relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('keeps %s readable on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

test.each(BRAND_GRADIENT)(
  'keeps muted text readable on the running card at %s',
  surfaceColor => {
    expect(
      getContrast(FIXED_COLORS.onBrandMuted, surfaceColor),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

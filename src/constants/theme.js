export const LIGHT_COLORS = {
  background: '#FAF8F3',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EFE9',
  border: '#E6E3DB',
  text: '#17211B',
  textMuted: '#5F6B63',
  primary: '#2F6F3F',
  onPrimary: '#FFFFFF',
  primarySurface: '#E5F2E9',
  danger: '#C62F2F',
  dangerSurface: '#FDECEA',
  warning: '#8A5A00',
  warningSurface: '#FFF3D9',
};

export const DARK_COLORS = {
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#273549',
  border: '#334155',
  text: '#F1F5F9',
  textMuted: '#A3B1C4',
  primary: '#6FCF85',
  onPrimary: '#0B2413',
  primarySurface: '#17382A',
  danger: '#FB8A8A',
  dangerSurface: '#3F1D24',
  warning: '#F7C566',
  warningSurface: '#3A2E14',
};

/** Colors that are equal in both themes: the brand surfaces and what is drawn on them. */
export const FIXED_COLORS = {
  brand: '#173F27',
  onBrand: '#FFFFFF',
  onBrandMuted: '#DCEBE0',
  brandTrack: '#FFFFFF33',
  brandControl: '#FFFFFF24',
};

export const BRAND_GRADIENT = [FIXED_COLORS.brand, LIGHT_COLORS.primary];

export const RECAP_GRADIENTS = {
  period: ['#10301D', '#2F6F3F'],
  total: ['#12306B', '#2B62C4'],
  topActivities: ['#7A2E0E', '#B5570B'],
  groups: ['#170F33', '#3A2676'],
  longestEntry: ['#6B1433', '#C23A63'],
};

export const GROUP_COLORS = {
  life: '#E8961E',
  work: '#3B78E0',
  self: '#22A38A',
  leisure: '#9163DC',
  family: '#E5557C',
};

/** The choices of the color picker, in hue order. */
export const ACTIVITY_COLORS = {
  amber: GROUP_COLORS.life,
  orange: '#E2672B',
  red: '#D94343',
  pink: GROUP_COLORS.family,
  magenta: '#C256B8',
  violet: GROUP_COLORS.leisure,
  indigo: '#5B63D9',
  blue: GROUP_COLORS.work,
  cyan: '#1E9BC4',
  teal: GROUP_COLORS.self,
  green: '#5FA238',
  brown: '#8A7766',
};

export const FONT_FAMILIES = {
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
  extrabold: 'RedditSans-ExtraBold',
};

/** [fontSize, lineHeight]. Android clips stacked marks (Ễ, Ậ) under a tighter line height. */
export const FONT_SIZES = {
  timer: [44, 54],
  title: [28, 38],
  subtitle: [22, 30],
  heading: [18, 25],
  body: [15, 21],
  caption: [13, 18],
  tile: [12, 16],
  micro: [11, 15],
};

export const PAGE_MARGIN = 16;
export const TAB_BAR_HEIGHT = 68;

export const RADII = { tile: 18, card: 24, sheet: 28 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(23, 33, 27, 0.05)' },
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)' },
};

/** Returns hexColor (#RRGGBB) at 15% opacity, the tint of activity surfaces. */
export function getTintColor(hexColor) {
  return `${hexColor}26`;
}

/** Returns the border and background of a selected tile or chip. */
export function getSelectedStyle(hexColor) {
  return { borderColor: hexColor, backgroundColor: getTintColor(hexColor) };
}

import { PixelRatio, Text } from 'react-native';
import { FONT_SIZES } from '../constants/theme';

const VARIANTS = {
  timer: { sizeClass: 'text-timer', weight: 'extrabold' },
  title: { sizeClass: 'text-title', weight: 'extrabold' },
  subtitle: { sizeClass: 'text-subtitle', weight: 'extrabold' },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  body: { sizeClass: 'text-body', weight: 'medium' },
  caption: { sizeClass: 'text-caption', weight: 'medium' },
  tile: { sizeClass: 'text-tile', weight: 'semibold' },
  micro: { sizeClass: 'text-micro', weight: 'medium' },
};

const WEIGHT_CLASSES = {
  medium: 'font-sans-medium',
  semibold: 'font-sans-semibold',
  bold: 'font-sans-bold',
  extrabold: 'font-sans-extrabold',
};

const TONE_CLASSES = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  danger: 'text-danger',
  warning: 'text-warning',
  background: 'text-background',
  brand: 'text-brand',
  onBrand: 'text-on-brand',
  onBrandMuted: 'text-on-brand-muted',
};

// NativeWind drops the tabular-nums class on the phone.
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

function getScaledSizeStyle(variant, scale) {
  const [fontSize, lineHeight] = FONT_SIZES[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** All text of the app. tone is a color token; className is for layout only. */
export default function AppText({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = 'text',
  isTabular = false,
  className = '',
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = 2,
  ...textProps
}) {
  // Android applies maxFontSizeMultiplier to the font size but not to the line height.
  const isCapped =
    allowFontScaling && PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <Text
      className={`${VARIANTS[variant].sizeClass} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={[
        isTabular && TABULAR_STYLE,
        isCapped && getScaledSizeStyle(variant, maxFontSizeMultiplier),
        style,
      ]}
      allowFontScaling={allowFontScaling && !isCapped}
      {...textProps}
    />
  );
}

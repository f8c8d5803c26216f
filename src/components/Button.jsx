import { ActivityIndicator, Pressable } from 'react-native';
import { useThemeColors } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', tone: 'onPrimary' },
  tonal: { surfaceClass: 'bg-primary-surface', tone: 'primary' },
  neutral: { surfaceClass: 'bg-surface-muted', tone: 'text' },
  outline: { surfaceClass: 'border border-border bg-surface', tone: 'primary' },
  text: { surfaceClass: '', tone: 'primary' },
  danger: { surfaceClass: 'bg-danger', tone: 'background' },
  dangerTonal: { surfaceClass: 'bg-danger-surface', tone: 'danger' },
  warning: { surfaceClass: 'bg-warning', tone: 'background' },
  warningText: { surfaceClass: '', tone: 'warning' },
  onBrand: { surfaceClass: 'bg-on-brand', tone: 'brand' },
  onBrandTonal: { surfaceClass: 'bg-brand-control', tone: 'onBrand' },
};

const SIZES = {
  large: {
    sizeClass: 'min-h-[54px] gap-2 px-5 py-2',
    textVariant: 'body',
    iconSize: 16,
  },
  medium: {
    sizeClass: 'min-h-[44px] gap-2 px-4 py-1.5',
    textVariant: 'caption',
    iconSize: 14,
  },
  // hitSlop brings the touch target to 44 pt.
  small: {
    sizeClass: 'min-h-[32px] min-w-[44px] gap-1.5 px-2.5',
    textVariant: 'caption',
    iconSize: 12,
    hitSlop: { top: 6, bottom: 6 },
  },
};

/** A pill button. While isBusy it shows a spinner in place of icon and ignores presses. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  disabled = false,
  isBusy = false,
  maxFontScale = 2,
  className = '',
  ...pressableProps
}) {
  const colors = useThemeColors();
  const { surfaceClass, tone } = VARIANTS[variant];
  const { sizeClass, textVariant, iconSize, hitSlop } = SIZES[size];
  const stateClass = disabled ? 'opacity-40' : '';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={hitSlop}
      className={`flex-row items-center justify-center rounded-sheet active:opacity-70 ${surfaceClass} ${sizeClass} ${stateClass} ${className}`}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {icon && !isBusy && <Icon icon={icon} size={iconSize} tone={tone} />}
      <AppText
        variant={textVariant}
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

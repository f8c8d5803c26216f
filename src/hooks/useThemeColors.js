import { useColorScheme } from 'react-native';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '../constants/theme';

const LIGHT_THEME = { ...FIXED_COLORS, ...LIGHT_COLORS };
const DARK_THEME = { ...FIXED_COLORS, ...DARK_COLORS };

/** Returns the color tokens, for props that take no class. */
export function useThemeColors() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

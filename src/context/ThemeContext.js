import { createContext, useContext } from 'react';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '../constants/theme';

export const LIGHT_THEME = { ...FIXED_COLORS, ...LIGHT_COLORS };
export const DARK_THEME = { ...FIXED_COLORS, ...DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the color tokens, for props that take no class. */
export function useThemeColors() {
  return useContext(ThemeContext);
}

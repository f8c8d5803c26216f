import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Platform } from 'react-native';
import { TAB_BAR_HEIGHT } from '../constants/theme';

const MIN_BOTTOM_OFFSET = 10;
const CENTER_BUTTON_CLEARANCE = 24;

/** Returns the floating tab bar's bottomOffset, and the clearance that content needs above the screen's edge. */
export function useTabBarLayout() {
  const insets = useSafeAreaInsets();
  // iOS's inset has free space above the home indicator; Android's can be filled with buttons.
  const systemBarHeight =
    Platform.OS === 'android' ? insets.bottom + 4 : insets.bottom - 12;
  const bottomOffset = Math.max(systemBarHeight, MIN_BOTTOM_OFFSET);
  return {
    bottomOffset,
    clearance: bottomOffset + TAB_BAR_HEIGHT + CENTER_BUTTON_CLEARANCE,
  };
}

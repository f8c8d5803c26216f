import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the screen is narrower than minWidth, which grows with the font scale. */
export function useIsScreenNarrow(minWidth) {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}

/** Returns whether illustrations must shrink to keep a screen's main action in view. */
export function useIsScreenShort() {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * fontScale;
}

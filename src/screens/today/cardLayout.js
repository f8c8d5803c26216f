import { useWindowDimensions } from 'react-native';

/** The running card is dense and has one height, so its text grows only this far. */
export const CARD_FONT_SCALE = 1.3;

const MIN_WIDE_CARD_WIDTH = 360;

export function useIsCardNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, CARD_FONT_SCALE) < MIN_WIDE_CARD_WIDTH;
}

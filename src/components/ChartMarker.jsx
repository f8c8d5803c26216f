import { View } from 'react-native';

const BOX_SIZE = 64;

/** Centers a short label or an emoji on the point (x, y) of its parent. */
export default function ChartMarker({ x, y, children }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute items-center justify-center"
      style={{
        left: x - BOX_SIZE / 2,
        top: y - BOX_SIZE / 2,
        width: BOX_SIZE,
        height: BOX_SIZE,
      }}
    >
      {children}
    </View>
  );
}

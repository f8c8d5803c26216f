import { Text } from 'react-native';

/** A decorative emoji of a fixed size. */
export default function Emoji({ symbol, size }) {
  const style = { fontSize: size, lineHeight: Math.round(size * 1.25) };
  // Android multiplies emoji by the text color's alpha, and the default color is translucent.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      className="shrink-0 text-text"
      style={style}
    >
      {symbol}
    </Text>
  );
}

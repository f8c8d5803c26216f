import { View } from 'react-native';

export default function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...viewProps
}) {
  const degrees =
    (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
  const backgroundImage = `linear-gradient(${degrees}deg, ${colors.join()})`;
  return <View {...viewProps} style={[style, { backgroundImage }]} />;
}

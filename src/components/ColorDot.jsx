import { View } from 'react-native';

export default function ColorDot({ color }) {
  return (
    <View
      className="h-2.5 w-2.5 rounded-full"
      style={{ backgroundColor: color }}
    />
  );
}

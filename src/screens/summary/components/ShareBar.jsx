import { View } from 'react-native';

export default function ShareBar({ percent, color }) {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-surface-muted">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color }}
      />
    </View>
  );
}

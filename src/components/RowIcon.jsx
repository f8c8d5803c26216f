import { View } from 'react-native';
import Icon from './Icon';

export default function RowIcon({ icon, tone = 'primary' }) {
  return (
    <View className="w-5 items-center">
      <Icon icon={icon} size={18} tone={tone} />
    </View>
  );
}

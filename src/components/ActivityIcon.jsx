import { View } from 'react-native';
import { getTintColor } from '../constants/theme';
import Emoji from './Emoji';

/** An activity's emoji on its tint. */
export default function ActivityIcon({ activity, size = 40 }) {
  const style = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: getTintColor(activity.color),
  };
  return (
    <View className="items-center justify-center" style={style}>
      <Emoji symbol={activity.icon} size={size * 0.52} />
    </View>
  );
}

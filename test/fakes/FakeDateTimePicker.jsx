import { View } from 'react-native';

/** Tests call fireEvent(picker, 'change', timestamp) and fireEvent(picker, 'close'). */
export default function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

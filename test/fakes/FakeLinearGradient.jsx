import { View } from 'react-native';

export default function FakeLinearGradient({ children, ...props }) {
  if (children) {
    throw new Error('LinearGradient must have no children: they crash on iOS');
  }
  return <View testID="linear-gradient" {...props} />;
}

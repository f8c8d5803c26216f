import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.93;
const SPRING = { damping: 22, stiffness: 420, mass: 0.7 };

/** A Pressable that shrinks under the finger and springs back. containerStyle sizes it. */
export default function SpringPressable({ containerStyle, ...pressableProps }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...pressableProps}
      />
    </Animated.View>
  );
}

import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

/** A switch that looks the same on both platforms. */
export default function Toggle({ label, isOn, onChange, disabled = false }) {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      ],
    }),
    [isOn],
  );

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={`w-[50px] items-start rounded-full p-[3px] ${
          isOn ? 'bg-primary' : 'bg-border'
        }`}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={`rounded-full ${
              isOn ? 'h-6 w-6 bg-on-primary' : 'm-1 h-4 w-4 bg-text-muted'
            }`}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}

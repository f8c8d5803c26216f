import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PAGE_MARGIN } from '../constants/theme';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';

const ANIMATION = { duration: 220 };
const UNLIMITED_HEIGHT = 100000;

export default function CollapsibleSection({
  title,
  color,
  isExpanded,
  onToggle,
  children,
}) {
  const progress = useSharedValue(isExpanded ? 1 : 0);
  const contentHeight = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isExpanded ? 1 : 0, ANIMATION));
  }, [isExpanded, progress]);

  const bodyStyle = useAnimatedStyle(() => ({
    maxHeight:
      progress.get() === 1
        ? UNLIMITED_HEIGHT
        : progress.get() * contentHeight.get(),
    opacity: progress.get(),
  }));
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(1 - progress.get()) * 180}deg` }],
  }));

  return (
    <View>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        hitSlop={{ top: 6, bottom: 6 }}
        onPress={onToggle}
        className="min-h-[32px] flex-row items-center gap-2 px-1 active:opacity-60"
      >
        <ColorDot color={color} />
        <AppText weight="bold" className="flex-1">
          {title}
        </AppText>
        <Animated.View style={chevronStyle}>
          <Icon icon={faChevronUp} size={13} tone="textMuted" />
        </Animated.View>
      </Pressable>
      <Animated.View aria-hidden={!isExpanded} style={[styles.body, bodyStyle]}>
        <View
          className="px-4 pb-1.5"
          onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The body reaches the screen's edges, so that it clips no shadow at the sides.
  body: { overflow: 'hidden', marginHorizontal: -PAGE_MARGIN },
});

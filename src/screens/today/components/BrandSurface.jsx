import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../../constants/theme';
import { usePlatform } from '../../../context/PlatformContext';
import { useIsJustChanged } from '../useIsJustChanged';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export default function BrandSurface({
  isRunning,
  className,
  style,
  children,
  ...viewProps
}) {
  // Undo takes the position of Stop, and the reverse.
  const isJustChanged = useIsJustChanged(isRunning);
  const { LinearGradient } = usePlatform();

  return (
    <View
      className={`overflow-hidden rounded-card bg-brand ${className}`}
      style={[style, isJustChanged && styles.inert]}
      {...viewProps}
    >
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'box-only' } });

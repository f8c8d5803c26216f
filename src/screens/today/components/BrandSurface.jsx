import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../../constants/theme';
import { usePlatform } from '../../../context/PlatformContext';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export default function BrandSurface({ className, children, ...viewProps }) {
  const { LinearGradient } = usePlatform();

  return (
    <View
      className={`overflow-hidden rounded-card bg-brand ${className}`}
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

import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getArcPathData, insetSpan } from './chartGeometry';
import ColorPaths from './ColorPaths';

const GAP_FRACTION = 0.003;

/**
 * arcs is a list of { color, start, end }, in fractions of a turn. children are centered in the ring.
 * Screen readers skip it, so its parent gives the text equivalent.
 */
export default function RingChart({
  arcs,
  size,
  thickness,
  trackColor = 'none',
  children,
}) {
  const shapes = arcs.map(arc => ({
    color: arc.color,
    pathData: getArcPathData(insetSpan(arc, GAP_FRACTION), size, thickness),
  }));

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute left-0 top-0">
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={(size - thickness) / 2}
            fill="none"
            stroke={trackColor}
            strokeWidth={thickness}
          />
          <ColorPaths shapes={shapes} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

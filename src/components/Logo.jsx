import Svg, { Circle, G } from 'react-native-svg';
import { GROUPS } from '../constants/groups';
import { GROUP_COLORS } from '../constants/theme';

const RADIUS = 37.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2.5;
// Where each group's segment begins and ends, as fractions of the ring.
const BOUNDARIES = [0, 0.3, 0.56, 0.68, 0.8, 1];

export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G transform="rotate(-90 50 50)" fill="none" strokeWidth={25}>
        {GROUPS.map((group, index) => (
          <Circle
            key={group}
            cx={50}
            cy={50}
            r={RADIUS}
            stroke={GROUP_COLORS[group]}
            strokeDasharray={[
              (BOUNDARIES[index + 1] - BOUNDARIES[index]) * CIRCUMFERENCE -
                SEGMENT_GAP,
              CIRCUMFERENCE,
            ]}
            strokeDashoffset={
              -BOUNDARIES[index] * CIRCUMFERENCE - SEGMENT_GAP / 2
            }
          />
        ))}
      </G>
    </Svg>
  );
}

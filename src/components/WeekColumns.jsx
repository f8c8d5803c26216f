import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { listDaySpans } from '../domain/summary';
import { useActivityLookup } from '../hooks/coreQueries';
import { MIN_EMOJI_SPAN_RATIO, getColumnPathData } from './chartGeometry';
import ChartMarker from './ChartMarker';
import ColorPaths from './ColorPaths';
import Emoji from './Emoji';

const COLUMN_WIDTH_RATIO = 0.84;
const CORNER_RADIUS_RATIO = 0.22;

/** The drawing of WeekChart: one column per day, each centered in an equal part of width. */
export default function WeekColumns({
  days,
  width,
  height,
  trackColor,
  emojiSize,
}) {
  const clipId = useId();
  const getActivity = useActivityLookup();
  const dayWidth = width / days.length;
  const columnWidth = dayWidth * COLUMN_WIDTH_RATIO;
  const getLeft = index => (index + 0.5) * dayWidth - columnWidth / 2;

  const trackPathData = days
    .map((day, index) =>
      getColumnPathData({
        left: getLeft(index),
        width: columnWidth,
        height,
        radius: columnWidth * CORNER_RADIUS_RATIO,
      }),
    )
    .join('');
  const blocks = days.flatMap((day, index) =>
    listDaySpans(day, getActivity).map(({ activity, start, end }) => ({
      activity,
      left: getLeft(index),
      top: start * height,
      bottom: end * height,
    })),
  );
  const shapes = blocks.map(({ activity, left, top, bottom }) => ({
    color: activity.color,
    pathData: `M${left} ${top}h${columnWidth}V${bottom}H${left}Z`,
  }));
  const markedBlocks = emojiSize
    ? blocks.filter(
        ({ top, bottom }) => bottom - top >= emojiSize * MIN_EMOJI_SPAN_RATIO,
      )
    : [];

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={trackPathData} />
          </ClipPath>
        </Defs>
        <Path d={trackPathData} fill={trackColor} />
        <G clipPath={`url(#${clipId})`}>
          <ColorPaths shapes={shapes} />
        </G>
      </Svg>
      {markedBlocks.map(({ activity, left, top, bottom }) => (
        <ChartMarker
          key={`${left} ${top}`}
          x={left + columnWidth / 2}
          y={(top + bottom) / 2}
        >
          <Emoji symbol={activity.icon} size={emojiSize} />
        </ChartMarker>
      ))}
    </View>
  );
}

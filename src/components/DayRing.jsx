import { HOURS_PER_DAY } from '../constants/time';
import { listDaySpans } from '../domain/summary';
import { useActivityLookup } from '../hooks/coreQueries';
import { t } from '../localization/i18n';
import { MIN_EMOJI_SPAN_RATIO, getRingPoint } from './chartGeometry';
import ChartMarker from './ChartMarker';
import Emoji from './Emoji';
import RingChart from './RingChart';

const LABELED_HOURS = [0, 6, 12, 18];
const LABEL_INSET_RATIO = 0.075;

/** A day of a summary as a 24-hour ring. LabelText renders the hours; emojiSize marks the long spans. */
export default function DayRing({
  day,
  size,
  thickness,
  trackColor,
  emojiSize,
  LabelText,
  children,
}) {
  const getActivity = useActivityLookup();
  const spans = listDaySpans(day, getActivity);
  const center = size / 2;
  const bandRadius = center - thickness / 2;
  const labelRadius = center - thickness - size * LABEL_INSET_RATIO;
  const markedSpans = emojiSize
    ? spans.filter(
        ({ start, end }) =>
          (end - start) * 2 * Math.PI * bandRadius >=
          emojiSize * MIN_EMOJI_SPAN_RATIO,
      )
    : [];

  return (
    <RingChart
      arcs={spans.map(span => ({ ...span, color: span.activity.color }))}
      size={size}
      thickness={thickness}
      trackColor={trackColor}
    >
      {LABELED_HOURS.map(hour => (
        <ChartMarker
          key={hour}
          {...getRingPoint(center, labelRadius, hour / HOURS_PER_DAY)}
        >
          <LabelText>{t('dates.hourLabel', { hour })}</LabelText>
        </ChartMarker>
      ))}
      {markedSpans.map(({ activity, start, end }) => (
        <ChartMarker
          key={start}
          {...getRingPoint(center, bandRadius, (start + end) / 2)}
        >
          <Emoji symbol={activity.icon} size={emojiSize} />
        </ChartMarker>
      ))}
      {children}
    </RingChart>
  );
}

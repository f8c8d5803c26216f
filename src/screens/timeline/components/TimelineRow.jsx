import { memo } from 'react';
import { Pressable, View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import AppText from '../../../components/AppText';
import { useIsScreenNarrow } from '../../../components/screenSize';
import { SHADOWS } from '../../../constants/theme';
import { getClockDuration } from '../../../domain/minutes';
import { getDayRange } from '../../../domain/periods';
import { formatTime } from '../../../localization/formatDates';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { formatRowTimes } from '../formatRowTimes';
import PlusBadge from './PlusBadge';

const MIN_WIDTH_WITH_SIDE_COLUMNS = 260;

const SURFACE_CLASSES = {
  entry: 'border-surface bg-surface',
  running: 'border-primary bg-surface',
  gap: 'border-dashed border-text-muted',
};

function getRowKind({ entry }) {
  if (!entry) {
    return 'gap';
  }
  return entry.endAt === null ? 'running' : 'entry';
}

/** An entry, or a gap if activity is null. The other props are a row of buildTimelineRows. */
function TimelineRow({ activity, dayAt, onPress, ...row }) {
  const isNarrow = useIsScreenNarrow(MIN_WIDTH_WITH_SIDE_COLUMNS);
  const kind = getRowKind(row);
  const title = activity?.name ?? t('common.unlogged');
  const timesText = formatRowTimes(row.entry ?? row, getDayRange(dayAt));
  const note = row.entry?.note;
  const durationMs = getClockDuration(row);
  const tone = kind === 'gap' ? 'textMuted' : 'text';

  return (
    <View className="flex-row items-center gap-2">
      {!isNarrow && (
        <AppText
          aria-hidden
          variant="tile"
          tone="textMuted"
          isTabular
          maxFontSizeMultiplier={1.3}
          className="min-w-[38px]"
        >
          {formatTime(row.startAt)}
        </AppText>
      )}
      <Pressable
        role="button"
        aria-label={[title, timesText, formatDuration(durationMs), note]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={
          kind === 'gap' ? t('timeline.gapHint') : t('entry.editTitle')
        }
        onPress={() => onPress(row)}
        className={`min-h-[60px] flex-1 flex-row items-center gap-2.5 rounded-[22px] border py-2 pl-2.5 pr-3.5 active:opacity-70 ${SURFACE_CLASSES[kind]}`}
        style={kind === 'gap' ? null : SHADOWS.card}
      >
        {activity ? <ActivityIcon activity={activity} /> : <PlusBadge />}
        <View className="flex-1">
          <AppText weight="bold" tone={tone} numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            tone={kind === 'running' ? 'primary' : 'textMuted'}
          >
            {isNarrow
              ? `${timesText} · ${formatShortDuration(durationMs)}`
              : timesText}
          </AppText>
          {note ? (
            <AppText variant="caption" numberOfLines={2}>
              {note}
            </AppText>
          ) : null}
        </View>
        {!isNarrow && (
          <AppText
            variant="caption"
            weight="bold"
            tone={tone}
            maxFontSizeMultiplier={1.3}
          >
            {formatShortDuration(durationMs)}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

export default memo(TimelineRow);

import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { getClockDuration } from '../../../domain/minutes';
import {
  formatLongDate,
  formatTime,
  formatTimeRange,
} from '../../../localization/formatDates';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';

export default function DayEntryList({ day, now }) {
  const navigation = useNavigation();

  function renderSegment(segment) {
    const { entry, startAt, endAt } = segment;
    const durationMs = getClockDuration(segment);
    const title =
      entry.endAt === null && endAt === now
        ? `${formatTime(startAt)} – ${t('timeline.running')}`
        : formatTimeRange(segment);
    return (
      <ListRow
        key={entry.id}
        title={title}
        caption={entry.note}
        trailing={
          <AppText weight="bold" maxFontSizeMultiplier={1.4}>
            {formatShortDuration(durationMs)}
          </AppText>
        }
        aria-label={[title, formatDuration(durationMs), entry.note]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={t('entry.editTitle')}
        onPress={() => navigation.navigate('EntryEdit', { entryId: entry.id })}
      />
    );
  }

  return (
    <Section label={formatLongDate(day.startAt, now)}>
      <ListCard>{day.segments.map(renderSegment)}</ListCard>
    </Section>
  );
}

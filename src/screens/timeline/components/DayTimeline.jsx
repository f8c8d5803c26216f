import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import QueryFallback from '../../../components/QueryFallback';
import { PAGE_MARGIN } from '../../../constants/theme';
import { buildTimelineRows } from '../../../domain/gaps';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { useEntriesInRange } from '../../../hooks/useEntriesInRange';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../localization/i18n';
import DayTotalsCard from './DayTotalsCard';
import EmptyDay from './EmptyDay';
import FillGapSheet from './FillGapSheet';
import TimelineRow from './TimelineRow';

export default function DayTimeline({ dayRange }) {
  const now = useNow();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const getActivity = useActivityLookup();
  const query = useEntriesInRange(dayRange);
  const [openGap, setOpenGap] = useState(null);
  const isToday = now < dayRange.endAt;
  const scrollRef = useRef(null);
  const shouldScrollToEndRef = useRef(isToday);

  function handleContentSizeChange() {
    if (shouldScrollToEndRef.current) {
      shouldScrollToEndRef.current = false;
      scrollRef.current.scrollToEnd({ animated: false });
    }
  }

  const openRow = useCallback(
    ({ entry, startAt, endAt }) => {
      if (entry) {
        navigation.navigate('EntryEdit', { entryId: entry.id });
      } else {
        setOpenGap({ startAt, endAt });
      }
    },
    [navigation],
  );

  if (!query.data?.length) {
    return (
      <ScrollView contentContainerClassName="px-4 py-8">
        {query.data ? (
          <EmptyDay dayAt={dayRange.startAt} isToday={isToday} now={now} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <DayTotalsCard entries={query.data} dayRange={dayRange} now={now} />
      <ScrollView ref={scrollRef} onContentSizeChange={handleContentSizeChange}>
        <View
          className="gap-2 px-4 pt-1"
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          {buildTimelineRows(query.data, dayRange, now).map(row => (
            <TimelineRow
              key={row.entry?.id ?? row.startAt}
              {...row}
              activity={row.entry && getActivity(row.entry.activityId)}
              dayAt={dayRange.startAt}
              onPress={openRow}
            />
          ))}
          <Button
            label={t('tabs.addEntry')}
            icon={faPlus}
            variant="text"
            size="medium"
            onPress={() =>
              navigation.navigate('EntryEdit', { dayAt: dayRange.startAt })
            }
          />
        </View>
      </ScrollView>
      {openGap && (
        <FillGapSheet gap={openGap} onClose={() => setOpenGap(null)} />
      )}
    </>
  );
}

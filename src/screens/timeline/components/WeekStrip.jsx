import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useEffect, useRef } from 'react';
import { View, VirtualizedList, useWindowDimensions } from 'react-native';
import { MIN_ENTRY_TIME } from '../../../constants/limits';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { clamp } from '../../../domain/numbers';
import {
  getDayStart,
  getWeekRange,
  listDayRanges,
} from '../../../domain/periods';
import { useSettings } from '../../../hooks/coreQueries';
import DayButton from './DayButton';

const PAGE_TOLERANCE = 0.02;

/** One page per week, with the current week at index 0. Paging selects the same weekday of the new week. */
export default function WeekStrip({ selectedDayAt, todayAt, onSelectDay }) {
  const { width } = useWindowDimensions();
  const { weekStartsOn } = useSettings();
  const listRef = useRef(null);

  const currentWeekAt = getWeekRange(todayAt, weekStartsOn).startAt;
  const getWeekIndex = dayAt =>
    differenceInCalendarDays(
      currentWeekAt,
      getWeekRange(dayAt, weekStartsOn).startAt,
    ) / DAYS_PER_WEEK;
  const selectedIndex = getWeekIndex(selectedDayAt);
  const visibleIndexRef = useRef(selectedIndex);
  const initialIndex = useRef(selectedIndex).current;

  useEffect(() => {
    if (visibleIndexRef.current !== selectedIndex) {
      visibleIndexRef.current = selectedIndex;
      listRef.current.scrollToIndex({ index: selectedIndex, animated: false });
    }
  }, [selectedIndex]);

  function handleScroll({ nativeEvent }) {
    const position = nativeEvent.contentOffset.x / width;
    const index = Math.round(position);
    if (
      Math.abs(position - index) < PAGE_TOLERANCE &&
      index !== visibleIndexRef.current
    ) {
      visibleIndexRef.current = index;
      const dayAt = getDayStart(
        selectedDayAt,
        (selectedIndex - index) * DAYS_PER_WEEK,
      );
      onSelectDay(clamp(dayAt, MIN_ENTRY_TIME, todayAt));
    }
  }

  function renderWeek({ item: weekAt, index }) {
    return (
      <View
        aria-hidden={index !== selectedIndex}
        className="flex-row gap-1.5 px-4 py-1"
        style={{ width }}
      >
        {listDayRanges(getWeekRange(weekAt, weekStartsOn)).map(
          ({ startAt, endAt }) => (
            <DayButton
              key={startAt}
              dayAt={startAt}
              todayAt={todayAt}
              isSelected={startAt === selectedDayAt}
              disabled={startAt > todayAt || endAt <= MIN_ENTRY_TIME}
              onPress={() => onSelectDay(startAt)}
            />
          ),
        )}
      </View>
    );
  }

  return (
    <View>
      <VirtualizedList
        ref={listRef}
        testID="week-strip"
        horizontal
        inverted
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={currentWeekAt}
        getItemCount={() =>
          Math.max(getWeekIndex(MIN_ENTRY_TIME), selectedIndex) + 1
        }
        getItem={(firstWeekAt, index) =>
          getDayStart(firstWeekAt, -index * DAYS_PER_WEEK)
        }
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        keyExtractor={String}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        renderItem={renderWeek}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      />
    </View>
  );
}

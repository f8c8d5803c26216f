import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { getLateStartDeadline } from '../../../domain/lateStart';
import { useIsBefore } from '../../../hooks/useIsBefore';
import CardMessage from './CardMessage';
import LateStartChoices from './LateStartChoices';
import TodayStrip from './TodayStrip';

/** After a tap: its message if it has one, then the late-start choices. Otherwise the day's strip. */
export default function CardFooter({ runningEntry, recentChange }) {
  const isMessageVisible = runningEntry !== null && recentChange?.isMessageNew;
  // After a tap, the rest of the card is painted first.
  const isLateStartOffered = useDeferredValue(
    useIsBefore(runningEntry ? getLateStartDeadline(runningEntry) : 0),
  );

  return (
    <View className="min-h-[36px] justify-end">
      {isMessageVisible && (
        <View className="grow flex-row items-center">
          <CardMessage message={recentChange.message} />
        </View>
      )}
      {!isMessageVisible &&
        (isLateStartOffered ? <LateStartChoices /> : <TodayStrip />)}
    </View>
  );
}

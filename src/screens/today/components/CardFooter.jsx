import { View } from 'react-native';
import { getLateStartDeadline } from '../../../domain/lateStart';
import { useIsBefore } from '../../../hooks/useIsBefore';
import CardMessage from './CardMessage';
import LateStartChoices from './LateStartChoices';
import TodayStrip from './TodayStrip';

const MESSAGE_VISIBLE_MS = 4000;

/** After a tap: its message if it has one, then the late-start choices. Otherwise the day's strip. */
export default function CardFooter({ runningEntry, recentChange }) {
  const message = runningEntry ? recentChange?.message : null;
  const isMessageVisible = useIsBefore(
    message ? recentChange.changedAt + MESSAGE_VISIBLE_MS : 0,
  );
  const isLateStartOffered = useIsBefore(
    runningEntry ? getLateStartDeadline(runningEntry) : 0,
  );

  return (
    <View className="min-h-[36px] justify-end">
      {isMessageVisible && (
        <View className="grow flex-row items-center">
          <CardMessage message={message} />
        </View>
      )}
      {!isMessageVisible &&
        (isLateStartOffered ? <LateStartChoices /> : <TodayStrip />)}
    </View>
  );
}

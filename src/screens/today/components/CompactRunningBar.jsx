import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Emoji from '../../../components/Emoji';
import { useActivityLookup, useRunningEntry } from '../../../hooks/coreQueries';
import { CARD_FONT_SCALE, useIsCardNarrow } from '../cardLayout';
import { useRecentChange } from '../useRecentChange';
import BrandSurface from './BrandSurface';
import CardMessage from './CardMessage';
import StopButton from './StopButton';
import TimerText from './TimerText';
import UndoButton from './UndoButton';

/** Stays on top while the running card is scrolled out of view. */
export default function CompactRunningBar() {
  const runningEntry = useRunningEntry();
  const recentChange = useRecentChange();
  const isNarrow = useIsCardNarrow();
  const activity = useActivityLookup()(runningEntry?.activityId);

  if (!runningEntry && !recentChange) {
    return null;
  }
  return (
    <View className="absolute inset-x-0 top-0 bg-background px-4 py-1">
      <BrandSurface
        testID="compact-running-bar"
        isRunning={runningEntry !== null}
        className="min-h-[60px] flex-row items-center gap-2 py-2 pl-4 pr-2"
      >
        {runningEntry && !recentChange?.isMessageNew ? (
          <>
            {!isNarrow && <Emoji symbol={activity.icon} size={22} />}
            <View className="flex-1">
              <AppText
                variant="caption"
                weight="semibold"
                tone="onBrandMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={CARD_FONT_SCALE}
              >
                {activity.name}
              </AppText>
              <TimerText
                startAt={runningEntry.startAt}
                variant="heading"
                maxFontSizeMultiplier={CARD_FONT_SCALE}
              />
            </View>
          </>
        ) : (
          <CardMessage message={recentChange.message} />
        )}
        {recentChange && <UndoButton isCompact onPress={recentChange.undo} />}
        {runningEntry && <StopButton />}
      </BrandSurface>
    </View>
  );
}

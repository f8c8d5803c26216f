import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Emoji from '../../../components/Emoji';
import Icon from '../../../components/Icon';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { useNow } from '../../../hooks/useNow';
import { formatTimeWithDay } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';
import { CARD_FONT_SCALE, useIsCardNarrow } from '../cardLayout';
import StopButton from './StopButton';
import TimerText from './TimerText';
import UndoButton from './UndoButton';

const NARROW_TIMER_STYLE = { fontSize: 34 };

export default function RunningStatus({ entry, recentChange }) {
  const navigation = useNavigation();
  const activity = useActivityLookup()(entry.activityId);
  const isNarrow = useIsCardNarrow();
  const startText = t('running.startedAt', {
    time: formatTimeWithDay(entry.startAt, useNow()),
  });
  const openEditor = () =>
    navigation.navigate('EntryEdit', { entryId: entry.id });

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={`${activity.name}, ${startText}`}
          accessibilityHint={t('running.editHint')}
          onPress={openEditor}
          className="min-h-[44px] flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <View className="h-10 w-10 items-center justify-center rounded-[13px] bg-brand-control">
            <Emoji symbol={activity.icon} size={21} />
          </View>
          <View className="flex-1">
            <AppText
              variant="heading"
              tone="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={CARD_FONT_SCALE}
            >
              {activity.name}
            </AppText>
            <View className="flex-row items-center gap-1.5">
              <AppText
                variant="caption"
                tone="onBrandMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={CARD_FONT_SCALE}
                className="shrink"
              >
                {startText}
              </AppText>
              <Icon icon={faPen} size={11} tone="onBrandMuted" />
            </View>
          </View>
        </Pressable>
        {recentChange && (
          <UndoButton isCompact={isNarrow} onPress={recentChange.undo} />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Pressable
          accessible={false}
          onPress={openEditor}
          className="flex-1 active:opacity-70"
        >
          <TimerText
            startAt={entry.startAt}
            variant="timer"
            allowFontScaling={false}
            adjustsFontSizeToFit
            style={isNarrow ? NARROW_TIMER_STYLE : null}
          />
        </Pressable>
        <StopButton />
      </View>
    </>
  );
}

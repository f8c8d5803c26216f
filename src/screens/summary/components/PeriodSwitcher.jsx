import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { formatTime } from '../../../localization/formatDates';
import { formatPeriod } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';

const MAX_FONT_SCALE = 1.3;
const NAME_CLASSES = 'min-h-[44px] flex-1 justify-center';

/** The period's name between two arrows. For a past period, the name is a button that returns to now. */
export default function PeriodSwitcher({
  period,
  now,
  onShift,
  onSelectCurrent,
}) {
  const isCurrent = now < period.endAt;
  const title = formatPeriod(period, now);
  const currentCaption =
    period.kind === 'day'
      ? t('summary.untilTime', { time: formatTime(now) })
      : t('summary.currentWeek');
  const caption = isCurrent
    ? currentCaption
    : t(`summary.${period.kind}.backToNow`);
  const name = (
    <>
      <AppText
        weight="bold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {title}
      </AppText>
      <AppText
        variant="tile"
        weight={isCurrent ? 'medium' : 'bold'}
        tone={isCurrent ? 'textMuted' : 'primary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {caption}
      </AppText>
    </>
  );

  // The arrows align to the top, so that a name that wraps does not move them.
  return (
    <View className="flex-row items-start px-1 py-2">
      <IconButton
        icon={faChevronLeft}
        label={t(`summary.${period.kind}.previous`)}
        tone="primary"
        onPress={() => onShift(-1)}
      />
      {isCurrent ? (
        <View accessible role="heading" className={NAME_CLASSES}>
          {name}
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={`${title}. ${caption}`}
          className={`${NAME_CLASSES} active:opacity-60`}
          onPress={onSelectCurrent}
        >
          {name}
        </Pressable>
      )}
      <IconButton
        icon={faChevronRight}
        label={t(`summary.${period.kind}.next`)}
        tone={isCurrent ? 'textMuted' : 'primary'}
        disabled={isCurrent}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

import { Pressable, View } from 'react-native';
import { t } from '../localization/i18n';
import AppText from './AppText';

function getBorderClass(isInvalid, isOpen) {
  if (isOpen) {
    return 'border-primary';
  }
  return isInvalid ? 'border-danger' : 'border-border';
}

/** Shows a time and an optional date. onPress gets 'time' or 'date'; openMode is the one whose picker is open. */
export default function TimeField({
  label,
  timeText,
  dateText,
  openMode,
  isInvalid = false,
  onPress,
}) {
  return (
    <View
      className={`flex-1 rounded-tile border bg-surface ${getBorderClass(
        isInvalid,
        Boolean(openMode),
      )}`}
    >
      <Pressable
        role="button"
        aria-label={t('entry.timeLabel', { label, value: timeText })}
        aria-expanded={openMode === 'time'}
        onPress={() => onPress('time')}
        className="px-4 pb-2 pt-2.5 active:opacity-60"
      >
        <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        <AppText
          variant="title"
          tone={openMode === 'time' ? 'primary' : 'text'}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {timeText}
        </AppText>
      </Pressable>
      {dateText ? (
        <Pressable
          role="button"
          aria-label={t('entry.dateLabel', { label, value: dateText })}
          aria-expanded={openMode === 'date'}
          onPress={() => onPress('date')}
          className="mx-4 min-h-[44px] justify-center border-t border-border active:opacity-60"
        >
          <AppText
            variant="caption"
            weight="semibold"
            tone={openMode === 'date' ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.5}
          >
            {dateText}
          </AppText>
        </Pressable>
      ) : null}
    </View>
  );
}

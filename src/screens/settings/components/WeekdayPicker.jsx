import { Pressable, View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import { toggleItem } from '../../../domain/lists';
import { listWeekdays } from '../../../domain/weekdays';
import { useSettings } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';

// On a narrower screen, seven 44 pt targets do not fit in one row.
const MIN_SINGLE_ROW_WIDTH = 360;

/** weekdays holds the selected ISO weekdays, in any order. */
export default function WeekdayPicker({ weekdays, onChange }) {
  const { weekStartsOn } = useSettings();
  const { width } = useWindowDimensions();
  const widthClass = width < MIN_SINGLE_ROW_WIDTH ? 'w-[24%]' : 'flex-1';

  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {listWeekdays(weekStartsOn).map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={t(`weekdays.long.${weekday}`)}
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(weekdays, weekday))}
            className={`h-12 items-center justify-center rounded-full border active:opacity-70 ${widthClass} ${
              isSelected
                ? 'border-primary bg-primary'
                : 'border-border bg-surface'
            }`}
          >
            <AppText
              weight="bold"
              tone={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
            >
              {t(`weekdays.short.${weekday}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

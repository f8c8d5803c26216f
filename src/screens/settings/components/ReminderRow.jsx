import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Toggle from '../../../components/Toggle';
import { formatWeekdays } from '../../../localization/formatWeekdays';
import { t } from '../../../localization/i18n';

export default function ReminderRow({ reminder, onToggle }) {
  const navigation = useNavigation();
  const { time, weekdays, message, enabled } = reminder;

  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        aria-label={t('reminders.rowLabel', {
          time,
          weekdays: formatWeekdays(weekdays, 'long'),
          message,
        })}
        onPress={() => navigation.navigate('ReminderEdit', { reminder })}
        className="flex-1 py-2.5 active:opacity-60"
      >
        <AppText variant="heading" weight="extrabold" isTabular>
          {time}
        </AppText>
        <AppText variant="caption" tone="textMuted">
          {formatWeekdays(weekdays)} · {message}
        </AppText>
      </Pressable>
      <Toggle
        label={t('reminders.switchLabel', { time })}
        isOn={enabled}
        onChange={onToggle}
      />
    </View>
  );
}

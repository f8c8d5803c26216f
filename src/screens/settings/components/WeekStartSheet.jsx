import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { View } from 'react-native';
import ErrorMessage from '../../../components/ErrorMessage';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import { WEEK_STARTS } from '../../../domain/weekdays';
import { t } from '../../../localization/i18n';
import RadioRow from './RadioRow';

export default function WeekStartSheet({ weekStartsOn, onClose }) {
  const sheetRef = useRef(null);
  const change = useMutation({
    mutationFn: useServices().settings.setWeekStart,
    onSuccess: () => sheetRef.current?.close(),
  });

  return (
    <Sheet ref={sheetRef} title={t('settings.weekStart')} onClose={onClose}>
      <View role="radiogroup">
        <ListCard>
          {WEEK_STARTS.map(weekday => (
            <RadioRow
              key={weekday}
              title={t(`weekdays.long.${weekday}`)}
              isSelected={weekday === weekStartsOn}
              onPress={() => change.mutate(weekday)}
            />
          ))}
        </ListCard>
      </View>
      <ErrorMessage error={change.error} />
    </Sheet>
  );
}

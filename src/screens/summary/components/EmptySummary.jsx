import { faChartPie } from '@fortawesome/free-solid-svg-icons/faChartPie';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { formatDayAndMonth } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

const MESSAGE_KEYS = {
  day: {
    current: ['timeline.empty.todayTitle', 'summary.empty.currentBody'],
    past: ['timeline.empty.pastTitle', 'timeline.empty.pastBody'],
  },
  week: {
    current: ['summary.empty.currentWeekTitle', 'summary.empty.currentBody'],
    past: ['summary.empty.pastWeekTitle', 'summary.empty.pastWeekBody'],
  },
};

export default function EmptySummary({ summary: { period, isCurrent, now } }) {
  const navigation = useNavigation();
  const [titleKey, bodyKey] =
    MESSAGE_KEYS[period.kind][isCurrent ? 'current' : 'past'];

  return (
    <EmptyState
      icon={faChartPie}
      title={t(titleKey, { date: formatDayAndMonth(period.startAt, now) })}
      body={t(bodyKey)}
    >
      {isCurrent ? (
        <Button
          label={t('timeline.empty.chooseActivity')}
          onPress={() => navigation.navigate('Today')}
        />
      ) : (
        <Button
          label={t('tabs.addEntry')}
          onPress={() =>
            navigation.navigate('EntryEdit', { dayAt: period.startAt })
          }
        />
      )}
    </EmptyState>
  );
}

import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { formatDayAndMonth } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

export default function EmptyDay({ dayAt, isToday, now }) {
  const navigation = useNavigation();
  const showTiles = () => navigation.popTo('Tabs', { screen: 'Today' });
  const addEntry = () => navigation.navigate('EntryEdit', { dayAt });

  if (isToday) {
    return (
      <EmptyState
        icon={faMugHot}
        title={t('timeline.empty.todayTitle')}
        body={t('timeline.empty.todayBody')}
      >
        <Button
          label={t('timeline.empty.chooseActivity')}
          onPress={showTiles}
        />
        <Button label={t('tabs.addEntry')} variant="text" onPress={addEntry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={faMugHot}
      title={t('timeline.empty.pastTitle', {
        date: formatDayAndMonth(dayAt, now),
      })}
      body={t('timeline.empty.pastBody')}
    >
      <Button label={t('tabs.addEntry')} onPress={addEntry} />
      <Button
        label={t('timeline.empty.chooseActivity')}
        variant="text"
        onPress={showTiles}
      />
    </EmptyState>
  );
}

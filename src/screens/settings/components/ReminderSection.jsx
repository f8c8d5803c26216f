import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryFallback from '../../../components/QueryFallback';
import ReminderNoticeSheet from '../../../components/ReminderNoticeSheet';
import Section from '../../../components/Section';
import { showErrorToast } from '../../../components/toasts';
import { useRemindersQuery } from '../../../hooks/reminderQueries';
import { useSaveReminder } from '../../../hooks/useSaveReminder';
import { t } from '../../../localization/i18n';
import RowIcon from '../../../components/RowIcon';
import ReminderRow from './ReminderRow';
import ReminderWarning from './ReminderWarning';

export default function ReminderSection() {
  const navigation = useNavigation();
  const query = useRemindersQuery();
  const save = useSaveReminder({ onError: showErrorToast });
  const reminders = query.data;

  return (
    <Section label={t('reminders.title')}>
      {reminders ? (
        <ListCard>
          {reminders.map(reminder => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              onToggle={enabled =>
                save.mutate({ id: reminder.id, fields: { enabled } })
              }
            />
          ))}
          <ListRow
            leading={<RowIcon icon={faPlus} />}
            title={t('reminders.add')}
            tone="primary"
            hasChevron={false}
            onPress={() => navigation.navigate('ReminderEdit')}
          />
        </ListCard>
      ) : (
        <QueryFallback query={query} />
      )}
      {reminders?.some(reminder => reminder.enabled) && (
        <ReminderWarning reminders={reminders} />
      )}
      <ReminderNoticeSheet notice={save.data?.notice} onClose={save.reset} />
    </Section>
  );
}

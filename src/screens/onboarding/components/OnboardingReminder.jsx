import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ReminderNoticeSheet from '../../../components/ReminderNoticeSheet';
import Toggle from '../../../components/Toggle';
import { showErrorToast } from '../../../components/toasts';
import { useRemindersQuery } from '../../../hooks/reminderQueries';
import { useSaveReminder } from '../../../hooks/useSaveReminder';
import { t } from '../../../localization/i18n';
import RowIcon from '../../../components/RowIcon';
import { DEFAULT_REMINDER } from '../../../components/defaultReminder';

export default function OnboardingReminder() {
  const query = useRemindersQuery();
  const save = useSaveReminder({ onError: showErrorToast });
  const reminder = query.data?.[0];
  const title = t('reminders.onboardingTitle', { time: DEFAULT_REMINDER.time });

  return (
    <Card className="px-4 py-1">
      <ListRow
        leading={<RowIcon icon={faBell} />}
        title={title}
        caption={t('reminders.onboardingCaption')}
        trailing={
          <Toggle
            label={title}
            isOn={reminder?.enabled ?? false}
            // Until the new reminder's id is known, another press would add a second one.
            disabled={save.isPending || query.isFetching}
            onChange={enabled =>
              save.mutate({
                id: reminder?.id,
                fields: { ...DEFAULT_REMINDER, enabled },
              })
            }
          />
        }
      />
      <ReminderNoticeSheet notice={save.data?.notice} onClose={save.reset} />
    </Card>
  );
}

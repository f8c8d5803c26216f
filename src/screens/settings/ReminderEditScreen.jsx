import { useState } from 'react';
import EditorScreen from '../../components/EditorScreen';
import FieldError from '../../components/FieldError';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ReminderNoticeSheet from '../../components/ReminderNoticeSheet';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import Toggle from '../../components/Toggle';
import { showToast } from '../../components/toasts';
import { MAX_REMINDER_MESSAGE_LENGTH } from '../../constants/limits';
import { getReminderKey, normalizeReminder } from '../../domain/reminders';
import { useSaveReminder } from '../../hooks/useSaveReminder';
import { t } from '../../localization/i18n';
import DeleteReminderButton from './components/DeleteReminderButton';
import ReminderTimeField from './components/ReminderTimeField';
import WeekdayPicker from './components/WeekdayPicker';
import { DEFAULT_REMINDER } from '../../components/defaultReminder';

/** route.params.reminder is the reminder to edit; without it, the screen adds one. */
export default function ReminderEditScreen({ route }) {
  const storedReminder = route.params?.reminder;
  const initialFields = storedReminder ?? DEFAULT_REMINDER;
  const [fields, setFields] = useState(initialFields);
  const [isFinished, setIsFinished] = useState(false);
  const save = useSaveReminder({
    onSuccess({ reminder, notice }) {
      setFields(reminder);
      if (!notice) {
        showToast(t('reminders.saved'));
      }
      // The other notices open a sheet, which finishes the editor when it closes.
      setIsFinished(!notice || notice === 'scheduleFailed');
    },
  });

  const invalidField = save.error?.params?.field;
  const hasChanges =
    fields.enabled !== initialFields.enabled ||
    getReminderKey(normalizeReminder(fields)) !== getReminderKey(initialFields);

  function changeField(name, value) {
    if (save.isError) {
      save.reset();
    }
    setFields(current => ({ ...current, [name]: value }));
  }

  return (
    <EditorScreen
      title={t(storedReminder ? 'reminders.editTitle' : 'reminders.add')}
      hasUnsavedChanges={hasChanges && !save.isSuccess}
      isSaving={save.isPending || save.isSuccess}
      isFinished={isFinished}
      error={invalidField ? null : save.error}
      onSave={() => save.mutate({ id: storedReminder?.id, fields })}
    >
      <ReminderTimeField
        time={fields.time}
        onChange={time => changeField('time', time)}
      />
      <Section label={t('reminders.weekdays')}>
        <WeekdayPicker
          weekdays={fields.weekdays}
          onChange={weekdays => changeField('weekdays', weekdays)}
        />
        {invalidField === 'weekdays' && <FieldError error={save.error} />}
      </Section>
      <Section label={t('reminders.message')}>
        <TextField
          label={t('reminders.message')}
          placeholder={t('reminders.messagePlaceholder')}
          isLabelHidden
          value={fields.message}
          lengthLimit={MAX_REMINDER_MESSAGE_LENGTH}
          isInvalid={invalidField === 'message'}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          onChangeText={message => changeField('message', message)}
        />
        {invalidField === 'message' && <FieldError error={save.error} />}
      </Section>
      <ListCard>
        <ListRow
          title={t('reminders.enabled')}
          trailing={
            <Toggle
              label={t('reminders.enabled')}
              isOn={fields.enabled}
              onChange={enabled => changeField('enabled', enabled)}
            />
          }
        />
      </ListCard>
      {storedReminder && (
        <DeleteReminderButton
          reminder={storedReminder}
          onDeleted={() => setIsFinished(true)}
        />
      )}
      {!isFinished && (
        <ReminderNoticeSheet
          notice={save.data?.notice}
          onClose={() => setIsFinished(true)}
        />
      )}
    </EditorScreen>
  );
}

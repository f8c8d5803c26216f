import { useState } from 'react';
import TimeFieldRow from '../../../components/TimeFieldRow';
import { getDayStart } from '../../../domain/periods';
import { getNextOccurrence } from '../../../domain/reminderTriggers';
import { ISO_WEEKDAYS } from '../../../domain/weekdays';
import { formatTime } from '../../../localization/formatDates';
import { t } from '../../../localization/i18n';

/** time is "HH:mm". */
export default function ReminderTimeField({ time, onChange }) {
  const [dayStartAt] = useState(() => getDayStart(Date.now()));
  const field = {
    label: t('reminders.time'),
    value: getNextOccurrence({ time, weekdays: ISO_WEEKDAYS }, dayStartAt - 1),
    timeText: time,
    onChange: pickedAt => onChange(formatTime(pickedAt)),
  };
  return <TimeFieldRow fields={[field]} />;
}

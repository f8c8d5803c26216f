import { MAX_REMINDER_MESSAGE_LENGTH } from '../constants/limits';
import { RuleError } from './RuleError';
import { countTriggers } from './reminderTriggers';
import { countCodePoints, normalizeLine } from './text';
import { ISO_WEEKDAYS } from './weekdays';

/** Returns the reminder with a normalized message, sorted distinct weekdays and no notificationIds. */
export function normalizeReminder({ id, time, weekdays, message, enabled }) {
  return {
    id,
    time,
    weekdays: ISO_WEEKDAYS.filter(weekday => weekdays.includes(weekday)),
    message: normalizeLine(message),
    enabled,
    notificationIds: [],
  };
}

/** Throws a RuleError, with the invalid field in params, unless the normalized reminder is valid. */
export function validateReminder({ weekdays, message }) {
  if (weekdays.length === 0) {
    throw new RuleError('weekdayRequired', { field: 'weekdays' });
  }
  if (message === '') {
    throw new RuleError('messageRequired', { field: 'message' });
  }
  if (countCodePoints(message) > MAX_REMINDER_MESSAGE_LENGTH) {
    throw new RuleError('messageTooLong', {
      field: 'message',
      maxLength: MAX_REMINDER_MESSAGE_LENGTH,
    });
  }
}

export function validateTriggerCount(reminders, triggerLimit) {
  if (countTriggers(reminders) > triggerLimit) {
    throw new RuleError('tooManyTriggers', { triggerLimit });
  }
}

/** Returns a key that is equal for normalized reminders with the same time, weekdays and message. */
export function getReminderKey({ time, weekdays, message }) {
  return `${time}|${weekdays}|${message}`;
}

/** Returns reminders in order, with each one disabled that does not fit into freeTriggerCount. */
export function fitReminders(reminders, freeTriggerCount) {
  let remainingCount = freeTriggerCount;
  return reminders.map(reminder => {
    const triggerCount = countTriggers([reminder]);
    if (triggerCount > remainingCount) {
      return { ...reminder, enabled: false };
    }
    remainingCount -= triggerCount;
    return reminder;
  });
}

/** Returns the fileReminders that match no local one. Reminders have no updatedAt, so a local one is never overwritten. */
export function listNewReminders(localReminders, fileReminders) {
  const ids = new Set(localReminders.map(({ id }) => id));
  const keys = new Set(localReminders.map(getReminderKey));
  return fileReminders.filter(
    reminder => !ids.has(reminder.id) && !keys.has(getReminderKey(reminder)),
  );
}

import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '../constants/time';

/** Returns a reminder's repeating triggers: one daily for all seven weekdays, else one weekly per weekday. */
export function listTriggers({ id, weekdays }) {
  if (weekdays.length === DAYS_PER_WEEK) {
    return [{ notificationId: `${id}:daily`, isDaily: true, weekdays }];
  }
  return weekdays.map(weekday => ({
    notificationId: `${id}:${weekday}`,
    isDaily: false,
    weekdays: [weekday],
  }));
}

/** Returns how many triggers the enabled reminders occupy. */
export function countTriggers(reminders) {
  return reminders.filter(reminder => reminder.enabled).flatMap(listTriggers)
    .length;
}

function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return { hours, minutes };
}

/** Returns the first timestamp after now at the local time ("HH:mm") on one of the ISO weekdays. */
export function getNextOccurrence({ time, weekdays }, now) {
  const timeOfDay = { ...parseTime(time), seconds: 0, milliseconds: 0 };
  return Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayCount) =>
    addDays(now, dayCount),
  )
    .filter(day => weekdays.includes(getISODay(day)))
    .map(day => set(day, timeOfDay).getTime())
    .find(timestamp => timestamp > now);
}

/** Returns whether now lies in a minute in which the reminder is due. */
export function isInDueMinute({ time, weekdays }, now) {
  const { hours, minutes } = parseTime(time);
  const date = new Date(now);
  return (
    weekdays.includes(getISODay(date)) &&
    date.getHours() === hours &&
    date.getMinutes() === minutes
  );
}

/** True if the Set scheduledIds holds every trigger of reminder. */
export function isScheduled({ notificationIds }, scheduledIds) {
  return (
    notificationIds.length > 0 &&
    notificationIds.every(id => scheduledIds.has(id))
  );
}

/** True if the latest occurrence may be undelivered: Android delays an inexact alarm by up to an hour. */
export function isPossiblyOverdue(reminder, isExact, now) {
  const maxDelayMs = isExact ? MINUTE_MS : HOUR_MS;
  return getNextOccurrence(reminder, now - maxDelayMs) <= now;
}

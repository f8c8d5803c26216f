import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';
import { GROUP_COLORS } from '../../src/constants/theme';
import { generateEntries } from '../sampleData';

function buildActivities(partialActivities) {
  const activities = PRESET_ACTIVITIES.map(preset => ({
    ...preset,
    ...partialActivities.find(
      ({ presetKey }) => presetKey === preset.presetKey,
    ),
  }));
  for (const activity of partialActivities.filter(item => !item.presetKey)) {
    const group = activity.group ?? 'life';
    activities.push({
      id: crypto.randomUUID(),
      group,
      icon: '⭐',
      color: GROUP_COLORS[group],
      isPreset: false,
      presetKey: null,
      hidden: false,
      archived: false,
      sortOrder: activities.length,
      defaultHours: [],
      createdAt: Date.now(),
      updatedAt: Date.now(),
      ...activity,
    });
  }
  return activities;
}

function findActivityId(activities, nameOrKey) {
  const activity = activities.find(
    ({ name, presetKey }) => nameOrKey === name || nameOrKey === presetKey,
  );
  if (!activity) {
    throw new Error(`No activity has the name or presetKey "${nameOrKey}"`);
  }
  return activity.id;
}

function buildEntry({ activity, ...entry }, activities) {
  return {
    id: crypto.randomUUID(),
    activityId: entry.activityId ?? findActivityId(activities, activity),
    endAt: null,
    note: '',
    source: 'tap',
    createdAt: entry.startAt,
    updatedAt: entry.endAt ?? entry.startAt,
    ...entry,
  };
}

function buildReminder(reminder) {
  return {
    id: crypto.randomUUID(),
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    enabled: true,
    notificationIds: [],
    ...reminder,
  };
}

/** Completes the partial records of a seed; see seedDatabase. */
export function buildSeedRecords({
  activities = [],
  entries = [],
  reminders = [],
  sample,
}) {
  const allActivities = buildActivities(activities);
  return {
    activities: allActivities,
    entries: [
      ...(sample ? generateEntries({ endAt: Date.now(), ...sample }) : []),
      ...entries.map(entry => buildEntry(entry, allActivities)),
    ],
    reminders: reminders.map(buildReminder),
  };
}

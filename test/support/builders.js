import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';

/** A Thursday. */
export const TEST_DATE = '2027-01-14';

/** Returns the timestamp of "HH:mm[:ss]" on TEST_DATE, or of "yyyy-MM-dd HH:mm[:ss]", in the local zone. */
export function parseTime(text) {
  const dateTime = text.includes(' ') ? text : `${TEST_DATE} ${text}`;
  return new Date(dateTime.replace(' ', 'T')).getTime();
}

export function parseRange(start, end) {
  return { startAt: parseTime(start), endAt: end ? parseTime(end) : null };
}

export function getPreset(name) {
  const preset = PRESET_ACTIVITIES.find(activity => activity.name === name);
  if (!preset) {
    throw new Error(`No preset has the name "${name}"`);
  }
  return preset;
}

/** Returns an entry of the preset named activity. Without end, it is running. */
export function buildEntry({ activity = 'Làm việc', start, end, ...fields }) {
  const range = parseRange(start, end);
  return {
    id: `entry-${range.startAt}`,
    activityId: getPreset(activity).id,
    ...range,
    note: '',
    source: 'manual',
    createdAt: range.startAt,
    updatedAt: range.startAt,
    ...fields,
  };
}

/** Returns a custom activity. */
export function buildActivity({ name, ...fields }) {
  return {
    id: `activity-${name}`,
    name,
    group: 'family',
    icon: '🎒',
    color: '#E5557C',
    isPreset: false,
    presetKey: null,
    hidden: false,
    archived: false,
    sortOrder: PRESET_ACTIVITIES.length,
    defaultHours: [],
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

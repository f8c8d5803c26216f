import {
  countStartsByHour,
  getSuggestions,
} from '../../src/domain/suggestions';
import { buildActivity, parseTime } from '../support/builders';

function suggestNames({ activities, starts = [], ...options }) {
  const startCounts = countStartsByHour(
    starts.map(([name, time]) => ({
      activityId: `activity-${name}`,
      startAt: parseTime(time),
    })),
  );
  return getSuggestions({
    activities: activities.map((fields, sortOrder) =>
      buildActivity({ sortOrder, ...fields }),
    ),
    startCounts,
    ...options,
  }).map(activity => activity.name);
}

const [A, B, C, D] = ['A', 'B', 'C', 'D'].map(name => ({ name }));

test('ranks by defaultHours without history', () => {
  expect(
    suggestNames({ activities: [A, { ...B, defaultHours: [7] }], hour: 7 }),
  ).toEqual(['B', 'A']);
});

test('ranks one start above a default hour', () => {
  const activities = [{ ...A, defaultHours: [7] }, B];

  expect(
    suggestNames({ activities, starts: [['B', '07:30']], hour: 7 }),
  ).toEqual(['B', 'A']);
});

test('adds the default hour to the start count', () => {
  const activities = [A, { ...B, defaultHours: [7] }];
  const starts = [
    ['A', '07:00'],
    ['B', '08:00'],
  ];

  expect(suggestNames({ activities, starts, hour: 7 })).toEqual(['B', 'A']);
});

test.each(['23:30', '01:59'])('counts a start at %s for hour 0', time => {
  expect(
    suggestNames({ activities: [A, B], starts: [['B', time]], hour: 0 }),
  ).toEqual(['B', 'A']);
});

test.each(['22:59', '02:00'])('ignores a start at %s for hour 0', time => {
  expect(
    suggestNames({ activities: [A, B], starts: [['B', time]], hour: 0 }),
  ).toEqual(['A', 'B']);
});

test('counts a start at 00:10 for hour 23', () => {
  expect(
    suggestNames({ activities: [A, B], starts: [['B', '00:10']], hour: 23 }),
  ).toEqual(['B', 'A']);
});

test('fills the row with zero scores by sortOrder', () => {
  expect(
    suggestNames({ activities: [{ ...A, sortOrder: 9 }, B, C, D], hour: 3 }),
  ).toEqual(['B', 'C', 'D']);
});

test('excludes hidden, archived and running activities', () => {
  const activities = [{ ...A, hidden: true }, { ...B, archived: true }, C, D];

  expect(
    suggestNames({ activities, hour: 3, runningActivityId: 'activity-C' }),
  ).toEqual(['D']);
});

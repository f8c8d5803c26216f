/** @time-zone America/New_York */
import {
  countTriggers,
  getNextOccurrence,
  isInDueMinute,
  listTriggers,
} from '../../src/domain/reminderTriggers';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// 2026-03-04 is a Wednesday. Daylight saving time lasts from 2026-03-08 to 2026-11-01.
describe('getNextOccurrence', () => {
  test.each([
    ['later today', [3], '2026-03-04T20:59:59-05:00', '2026-03-04T21:00-05:00'],
    [
      'next week at the exact time',
      [3],
      '2026-02-25T21:00-05:00',
      '2026-03-04T21:00-05:00',
    ],
    [
      'the nearest weekday',
      [1, 5],
      '2026-03-04T12:00-05:00',
      '2026-03-06T21:00-05:00',
    ],
    [
      'Sunday for weekday 7',
      [7],
      '2026-02-25T12:00-05:00',
      '2026-03-01T21:00-05:00',
    ],
    [
      'the same local time after a 23-hour day',
      [3],
      '2026-03-04T22:00-05:00',
      '2026-03-11T21:00-04:00',
    ],
    [
      'the same local time after a 25-hour day',
      [3],
      '2026-10-28T22:00-04:00',
      '2026-11-04T21:00-05:00',
    ],
  ])('returns %s', (description, weekdays, now, expected) => {
    expect(
      getNextOccurrence({ time: '21:00', weekdays }, Date.parse(now)),
    ).toBe(Date.parse(expected));
  });

  test('moves a skipped local time one hour forward', () => {
    const now = Date.parse('2026-03-07T12:00-05:00');

    expect(getNextOccurrence({ time: '02:30', weekdays: [7] }, now)).toBe(
      Date.parse('2026-03-08T03:30-04:00'),
    );
  });

  test('follows a change of time zone', () => {
    const now = Date.parse('2026-03-04T12:00+07:00');

    global.setTimeZone('Asia/Ho_Chi_Minh');

    expect(getNextOccurrence({ time: '21:00', weekdays: [3] }, now)).toBe(
      Date.parse('2026-03-04T21:00+07:00'),
    );
  });
});

describe('isInDueMinute', () => {
  test.each([
    ['2026-03-04T10:00:59.999-05:00', false],
    ['2026-03-04T10:01:00.000-05:00', true],
    ['2026-03-04T10:01:59.999-05:00', true],
    ['2026-03-04T10:02:00.000-05:00', false],
    ['2026-03-05T10:01:05.000-05:00', false],
  ])('at %s is %s for Wednesday 10:01', (now, expected) => {
    expect(
      isInDueMinute({ time: '10:01', weekdays: [3] }, Date.parse(now)),
    ).toBe(expected);
  });
});

describe('listTriggers', () => {
  test('lists one weekly trigger per weekday', () => {
    expect(listTriggers({ id: 'a', weekdays: [1, 7] })).toEqual([
      { notificationId: 'a:1', isDaily: false, weekdays: [1] },
      { notificationId: 'a:7', isDaily: false, weekdays: [7] },
    ]);
  });

  test('lists one daily trigger for all seven weekdays', () => {
    expect(listTriggers({ id: 'a', weekdays: ALL_WEEKDAYS })).toEqual([
      { notificationId: 'a:daily', isDaily: true, weekdays: ALL_WEEKDAYS },
    ]);
  });
});

test('countTriggers counts the triggers of enabled reminders only', () => {
  const reminders = [
    { id: 'a', enabled: true, weekdays: ALL_WEEKDAYS },
    { id: 'b', enabled: true, weekdays: [1, 2, 3] },
    { id: 'c', enabled: false, weekdays: [1, 2] },
  ];

  expect(countTriggers(reminders)).toBe(4);
});

const { parseTime } = require('../../test/e2e/support/preview');

const GROUPS = ['life', 'work', 'self', 'leisure', 'family'];
const BEDTIME_AT = parseTime('22:30', '2027-01-13');
const LONG_NAME = 'Đưa Nguyễn Diễm đi tập bơi ở Nhuận Trạch';
const LONG_NOTE = 'Kẹt xe ở cầu Sài Gòn nên đến muộn, phải gọi cho cô giáo. '
  .repeat(4)
  .slice(0, 200);

const buildEntry = (activity, start, end, note = '') => ({
  activity,
  startAt: parseTime(start),
  endAt: end ? parseTime(end) : null,
  note,
});

/** Three weeks of history, then a day with a gap and a running entry. */
const TYPICAL_SEED = {
  sample: { entryCount: 500, endAt: BEDTIME_AT },
  activities: [
    { name: 'Đón con', group: 'family', icon: '🎒' },
    { name: 'Học đàn', group: 'self', icon: '🎵', archived: true },
  ],
  entries: [
    { activity: 'Ngủ', startAt: BEDTIME_AT, endAt: parseTime('05:45') },
    buildEntry('Chạy bộ', '05:45', '06:30', 'Quanh hồ'),
    buildEntry('Ăn sáng', '06:30', '07:00'),
    buildEntry('Đón con', '07:00', '07:15'),
    buildEntry('Đi làm', '07:15', '08:00', 'Kẹt xe ở cầu Sài Gòn'),
    buildEntry('Làm việc', '08:00', '11:30'),
    buildEntry('Ăn trưa', '12:15', '13:00'),
    buildEntry('Cà phê', '13:00', '13:18'),
    buildEntry('Họp', '13:18'),
  ],
  reminders: [
    { time: '21:00', message: 'Hôm nay của bạn thế nào?' },
    {
      time: '12:00',
      message: 'Ghi lại buổi sáng nhé',
      weekdays: [1, 2, 3, 4, 5],
      enabled: false,
    },
  ],
};

const LONG_NAMES = Array.from({ length: 75 }, (_, index) =>
  index === 0 ? LONG_NAME : `${index} ${LONG_NAME}`.slice(0, 40).trim(),
);

/** 100 activities with the presets, and every text at its length limit. */
const LIMITS_SEED = {
  activities: LONG_NAMES.map((name, index) => ({
    name,
    group: GROUPS[index % GROUPS.length],
    hidden: index === 5,
    defaultHours: [11, 14],
    sortOrder: index - LONG_NAMES.length,
  })),
  entries: [
    buildEntry(LONG_NAMES[1], '00:00', '10:45', LONG_NOTE),
    buildEntry(LONG_NAMES[2], '10:45', '11:30', LONG_NOTE),
    buildEntry(LONG_NAME, '12:15', null, LONG_NOTE),
  ],
  reminders: [
    { time: '21:00', message: LONG_NOTE.slice(0, 80), weekdays: [1, 3, 5, 7] },
  ],
};

module.exports = { LIMITS_SEED, LONG_NAME, TYPICAL_SEED, buildEntry };

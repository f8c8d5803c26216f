import fc from 'fast-check';
import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getDayRange } from '../../src/domain/periods';
import { findLongestSegment, listRecapCardKinds } from '../../src/domain/recap';
import {
  listDaySpans,
  summarizeActivity,
  summarizePeriod,
} from '../../src/domain/summary';
import { getSelectedPeriod } from '../../src/domain/summaryPeriods';
import { buildEntry, getPreset, parseTime } from '../support/builders';

const getActivity = id => PRESET_ACTIVITIES.find(preset => preset.id === id);
const sumField = (items, field) =>
  items.reduce((sum, item) => sum + item[field], 0);

/** entries are arguments of buildEntry; the period is the one of kind that contains anchor. */
function buildSummary(
  entries,
  { kind = 'day', now = '14:30', anchor = now, weekStartsOn = 1 } = {},
) {
  const selection = { kind, anchorAt: parseTime(anchor) };
  return summarizePeriod({
    entries: entries.map(buildEntry),
    period: getSelectedPeriod(selection, parseTime(now), weekStartsOn),
    now: parseTime(now),
    getActivity,
  });
}

const NIGHT = { activity: 'Ngủ', start: '2027-01-13 22:00', end: '06:00' };
const MEETING = { activity: 'Họp', start: '08:00', end: '09:00' };
const WORK = { activity: 'Làm việc', start: '09:00', end: '12:00' };

describe('totals', () => {
  test('splits an entry that crosses midnight between its days', () => {
    const { days } = buildSummary([NIGHT], { kind: 'week' });

    expect(days.map(day => day.durationMs / HOUR_MS)).toEqual([
      0, 0, 2, 6, 0, 0, 0,
    ]);
  });

  test('counts a running entry up to now', () => {
    expect(buildSummary([{ start: '13:00' }]).loggedMs).toBe(90 * MINUTE_MS);
  });

  test('leaves 50 hours unlogged on Wednesday noon with 10 hours logged', () => {
    const entry = { start: '2027-01-11 08:00', end: '2027-01-11 18:00' };

    const summary = buildSummary([entry], {
      kind: 'week',
      now: '2027-01-13 12:00',
    });

    expect(summary.unloggedMs).toBe(50 * HOUR_MS);
  });

  test.each([
    [1, 6],
    [7, 8],
  ])(
    'with weekStartsOn %i, a Sunday night adds %i hours',
    (weekStartsOn, hours) => {
      const entry = { start: '2027-01-10 22:00', end: '2027-01-11 06:00' };

      const summary = buildSummary([entry], { kind: 'week', weekStartsOn });

      expect(summary.loggedMs).toBe(hours * HOUR_MS);
    },
  );

  test('keeps a week whole across the turn of the year', () => {
    const entry = { start: '2026-12-31 22:00', end: '2027-01-01 02:00' };

    const summary = buildSummary([entry], {
      kind: 'week',
      anchor: '2027-01-02 12:00',
    });

    expect(summary).toMatchObject({
      loggedMs: 4 * HOUR_MS,
      unloggedMs: 164 * HOUR_MS,
    });
  });

  test.each([
    ['2026-03-08', 23],
    ['2026-11-01', 25],
  ])('%s has %i hours in New York', (date, hours) => {
    global.setTimeZone('America/New_York');

    const summary = buildSummary([{ start: '2026-01-01 00:00' }], {
      anchor: `${date} 12:00`,
    });

    expect(summary).toMatchObject({ loggedMs: hours * HOUR_MS, unloggedMs: 0 });
  });

  test('shows less than 100% while any time is unlogged', () => {
    expect(buildSummary([{ start: '00:01' }]).loggedPercent).toBe(99);
  });

  test('shows 0% at the first instant of a day', () => {
    expect(buildSummary([], { now: '00:00' }).loggedPercent).toBe(0);
  });
});

describe('shares', () => {
  test('ranks activities by duration', () => {
    const { activityShares } = buildSummary([NIGHT, MEETING, WORK]);

    expect(
      activityShares.map(share => [share.activity.name, share.percent]),
    ).toEqual([
      ['Ngủ', 60],
      ['Làm việc', 30],
      ['Họp', 10],
    ]);
  });

  test('adds up the activities of each group', () => {
    expect(buildSummary([NIGHT, MEETING, WORK]).groupShares).toEqual([
      { group: 'life', durationMs: 6 * HOUR_MS, percent: 60 },
      { group: 'work', durationMs: 4 * HOUR_MS, percent: 40 },
    ]);
  });
});

describe('weekly trend', () => {
  const getFirstShare = (entries, options) =>
    buildSummary(entries, { kind: 'week', ...options }).activityShares[0];
  const PREVIOUS_WORK = { start: '2027-01-07 13:30', end: '2027-01-07 18:30' };

  test('averages over the days that have started', () => {
    expect(getFirstShare([WORK]).dailyAverageMs).toBe(45 * MINUTE_MS);
  });

  test('compares an unfinished week with the same part of the previous week', () => {
    expect(getFirstShare([PREVIOUS_WORK, WORK]).changeMs).toBe(2 * HOUR_MS);
  });

  test('compares a finished week with the whole previous week', () => {
    const options = { anchor: '12:00', now: '2027-01-20 08:00' };

    expect(getFirstShare([PREVIOUS_WORK, WORK], options).changeMs).toBe(
      -2 * HOUR_MS,
    );
  });

  test('counts all the time of an activity that the previous week lacks', () => {
    expect(getFirstShare([PREVIOUS_WORK, MEETING]).changeMs).toBe(HOUR_MS);
  });

  test('has no change after an empty week', () => {
    expect(getFirstShare([WORK]).changeMs).toBeNull();
  });
});

test("lists an activity's time for each started day", () => {
  const summary = buildSummary([NIGHT, WORK], { kind: 'week' });

  const { days } = summarizeActivity(summary, getPreset('Ngủ').id);

  expect(days.map(day => day.durationMs / HOUR_MS)).toEqual([0, 0, 2, 6]);
});

test('positions a segment as fractions of its day', () => {
  const [day] = buildSummary([WORK]).days;

  expect(listDaySpans(day, getActivity)).toMatchObject([
    { start: 0.375, end: 0.5 },
  ]);
});

describe('recap', () => {
  const BASE_KINDS = ['period', 'total', 'topActivities'];

  test.each([
    ['one entry', [WORK], []],
    ['two entries of one group', [MEETING, WORK], ['longestEntry']],
    ['two groups', [NIGHT, WORK], ['groups', 'longestEntry']],
  ])('chooses the cards for %s', (description, entries, extraKinds) => {
    expect(listRecapCardKinds(buildSummary(entries))).toEqual([
      ...BASE_KINDS,
      ...extraKinds,
    ]);
  });

  test('finds the longest entry after clipping to the period', () => {
    const { segments } = buildSummary([
      NIGHT,
      { start: '07:00', end: '14:00' },
    ]);

    expect(findLongestSegment(segments).startAt).toBe(parseTime('07:00'));
  });
});

describe('any week', () => {
  const durationArbitrary = fc.integer({ min: MINUTE_MS, max: 20 * HOUR_MS });
  const weekArbitrary = fc.record({
    timeZone: fc.constantFrom('Asia/Ho_Chi_Minh', 'America/New_York'),
    anchor: fc.constantFrom(
      '2026-03-08 12:00',
      '2026-11-01 12:00',
      '2027-01-01 12:00',
    ),
    weekStartsOn: fc.constantFrom(1, 7),
    elapsedMs: fc.integer({ min: MINUTE_MS, max: 200 * HOUR_MS }),
    steps: fc.array(
      fc.record({
        activity: fc.constantFrom(...PRESET_ACTIVITIES),
        durationMs: durationArbitrary,
        gapMs: fc.nat(2 * HOUR_MS),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    ),
  });

  function buildInput({ timeZone, anchor, weekStartsOn, elapsedMs, steps }) {
    global.setTimeZone(timeZone);
    const selection = { kind: 'week', anchorAt: parseTime(anchor) };
    const period = getSelectedPeriod(selection, Infinity, weekStartsOn);
    let nextStartAt = period.startAt - MINUTE_MS / 2;
    const entries = steps.map(({ activity, durationMs, gapMs }) => {
      const startAt = nextStartAt;
      nextStartAt += durationMs + gapMs;
      return { activityId: activity.id, startAt, endAt: startAt + durationMs };
    });
    return { entries, period, now: period.startAt + elapsedMs, getActivity };
  }

  test('is the sum of its days', () => {
    fc.assert(
      fc.property(weekArbitrary, sample => {
        const input = buildInput(sample);
        const week = summarizePeriod(input);

        const dayShares = week.days.flatMap(({ startAt }) => {
          const period = { kind: 'day', ...getDayRange(startAt) };
          return summarizePeriod({ ...input, period }).activityShares;
        });

        expect(sumField(dayShares, 'durationMs')).toBe(
          sumField(week.activityShares, 'durationMs'),
        );
      }),
    );
  });

  test.each(['activityShares', 'groupShares'])(
    'has %s that sum to 100',
    field => {
      fc.assert(
        fc.property(weekArbitrary, sample => {
          const week = summarizePeriod(buildInput(sample));

          expect(sumField(week[field], 'percent')).toBe(100);
        }),
      );
    },
  );
});

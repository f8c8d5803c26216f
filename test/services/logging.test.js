import { formatError } from '../../src/localization/formatError';
import { getPreset } from '../support/builders';
import { getRejection, tapTile } from '../support/commands';
import {
  describeEntries,
  launchServices,
  setClock,
} from '../support/launchServices';

test('a tap starts an activity', async () => {
  const { platform, services } = await launchServices();

  await tapTile(services, 'Ăn sáng', '07:00:05');

  expect(describeEntries(platform)).toEqual(['Ăn sáng 07:00:05–']);
});

test('a tap on the running tile stops it', async () => {
  const { platform, services } = await launchServices({
    entries: [{ activity: 'Họp', start: '09:00' }],
  });

  await tapTile(services, 'Họp', '09:01');

  expect(describeEntries(platform)).toEqual(['Họp 09:00–09:01']);
});

test('a tap on another tile switches at one instant', async () => {
  const { platform, services } = await launchServices({
    entries: [{ activity: 'Họp', start: '09:00' }],
  });

  await tapTile(services, 'Cà phê', '10:00:20');

  expect(describeEntries(platform)).toEqual([
    'Họp 09:00–10:00:20',
    'Cà phê 10:00:20–',
  ]);
});

test('a stop within 60 s discards the entry', async () => {
  const { platform, services } = await launchServices({
    entries: [{ activity: 'Họp', start: '09:00' }],
  });

  await tapTile(services, 'Họp', '09:00:59');

  expect(describeEntries(platform)).toEqual([]);
});

test('a switch within 60 s rounds the old entry up into free time', async () => {
  const { platform, services } = await launchServices();
  await tapTile(services, 'Ăn sáng', '07:00:05');

  await tapTile(services, 'Đi làm', '07:00:09');

  expect(describeEntries(platform)).toEqual([
    'Ăn sáng 06:59:09–07:00:09',
    'Đi làm 07:00:09–',
  ]);
});

test('a switch within 60 s takes over the start when the earlier time is taken', async () => {
  const { platform, services } = await launchServices({
    entries: [{ activity: 'Ngủ', start: '00:00' }],
  });
  await tapTile(services, 'Ăn sáng', '07:00:05');

  await tapTile(services, 'Đi làm', '07:00:09');

  expect(describeEntries(platform)).toEqual([
    'Ngủ 00:00–07:00:05',
    'Đi làm 07:00:05–',
  ]);
});

test('rapid taps apply in order', async () => {
  const { platform, services } = await launchServices({ now: '07:00' });

  await Promise.all(
    ['Ngủ', 'Ngủ', 'Họp', 'Cà phê', 'Nấu ăn'].map(name =>
      tapTile(services, name),
    ),
  );

  expect(describeEntries(platform)).toEqual([
    'Họp 06:59–07:00',
    'Nấu ăn 07:00–',
  ]);
});

test('a queued tap keeps the time at which it was made', async () => {
  const { platform, services } = await launchServices();

  const pendingTap = tapTile(services, 'Họp', '09:00');
  setClock('09:00:30');
  await pendingTap;

  expect(describeEntries(platform)).toEqual(['Họp 09:00–']);
});

describe('with the clock set backwards', () => {
  test.each(['Họp', 'Cà phê'])(
    'a tap on %s before the running start is refused',
    async name => {
      const { services } = await launchServices({
        entries: [{ activity: 'Họp', start: '09:00' }],
      });

      await expect(tapTile(services, name, '08:00')).rejects.toMatchObject({
        code: 'clockBeforeStart',
      });
    },
  );

  test('a start begins at an end that is under 60 s in the future', async () => {
    const { platform, services } = await launchServices({
      entries: [{ start: '08:00', end: '09:00' }],
    });

    await tapTile(services, 'Họp', '08:59:01');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–09:00',
      'Họp 09:00–',
    ]);
  });

  test('a start is refused by an end further in the future', async () => {
    const { services } = await launchServices({
      entries: [{ start: '08:00', end: '09:00' }],
    });

    const error = await getRejection(tapTile(services, 'Họp', '08:30'));

    expect(formatError(error)).toBe('Trùng với Làm việc lúc 08:00');
  });

  test('a start before 2000 is refused', async () => {
    const { services } = await launchServices();

    await expect(
      tapTile(services, 'Họp', '1970-01-02 08:00'),
    ).rejects.toMatchObject({ code: 'clockTooEarly' });
  });
});

describe('a start command', () => {
  const startMeeting = {
    type: 'start',
    activityId: getPreset('Họp').id,
    source: 'widget',
  };

  test('changes nothing when its activity runs', async () => {
    const { platform, services } = await launchServices({
      entries: [{ activity: 'Họp', start: '09:00' }],
    });

    await services.logging.runCommand(startMeeting);

    expect(describeEntries(platform)).toEqual(['Họp 09:00–']);
  });

  test.each([{ hidden: true }, { archived: true }])(
    'is refused for an activity with %j',
    async flags => {
      const { services } = await launchServices({
        activities: [{ id: 'custom', name: 'Đón con', ...flags }],
      });

      await expect(
        services.logging.runCommand({ ...startMeeting, activityId: 'custom' }),
      ).rejects.toMatchObject({ code: 'activityUnavailable' });
    },
  );
});

describe('a late start', () => {
  test('leaves a previous entry that it does not reach', async () => {
    const { platform, services } = await launchServices({
      entries: [
        { start: '08:00', end: '10:00' },
        { activity: 'Họp', start: '10:20' },
      ],
    });

    await services.logging.startEarlier(15);

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–10:00',
      'Họp 10:05–',
    ]);
  });

  test('is refused when the previous entry would fall under a minute', async () => {
    const { services } = await launchServices({
      entries: [
        { start: '10:14:30', end: '10:20' },
        { activity: 'Họp', start: '10:20' },
      ],
    });

    await expect(services.logging.startEarlier(5)).rejects.toMatchObject({
      code: 'lateStartUnavailable',
    });
  });
});

test('suggestions count only the starts of the last 28 × 24 hours', async () => {
  const { services } = await launchServices({
    now: '14:30',
    entries: [
      { activity: 'Họp', start: '2026-12-17 14:29', end: '2026-12-17 14:30' },
      {
        activity: 'Cà phê',
        start: '2026-12-17 14:30',
        end: '2026-12-17 15:00',
      },
    ],
  });

  const startCounts = await services.suggestions.getStartCounts();

  expect([...startCounts.keys()]).toEqual([getPreset('Cà phê').id]);
});

test('suggestions forget their history after delete all', async () => {
  const { services } = await launchServices({ entries: [{ start: '09:00' }] });
  await services.suggestions.getStartCounts();

  await services.deletion.deleteAll();

  expect((await services.suggestions.getStartCounts()).size).toBe(0);
});

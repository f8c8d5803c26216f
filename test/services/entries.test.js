import { formatError } from '../../src/localization/formatError';
import { getPreset, parseRange, parseTime } from '../support/builders';
import { getRejection, tapTile } from '../support/commands';
import { describeEntries, launchServices } from '../support/launchServices';

const MEETING_ID = getPreset('Họp').id;
const WORK_ID = getPreset('Làm việc').id;

function launchWithEntry(fields, ...otherEntries) {
  return launchServices({
    entries: [{ id: 'edited', ...fields }, ...otherEntries],
  });
}

function saveEdit(services, fields, options) {
  return services.entries.save({ id: 'edited', fields, ...options });
}

function addMeeting(services, start, end, options) {
  return services.entries.save({
    fields: { activityId: MEETING_ID, ...parseRange(start, end) },
    ...options,
  });
}

describe('saving', () => {
  test('keeps the milliseconds of an unchanged field', async () => {
    const { services } = await launchWithEntry({
      start: '09:00:40.123',
      end: '10:00:20',
    });

    await saveEdit(services, { endAt: parseTime('10:30') });

    expect(await services.entries.get('edited')).toMatchObject(
      parseRange('09:00:40.123', '10:30'),
    );
  });

  test("moves a picked start to the previous entry's end in that minute", async () => {
    const { platform, services } = await launchWithEntry(
      { start: '09:30', end: '10:00' },
      { activity: 'Họp', start: '08:00', end: '09:00:40' },
    );

    await saveEdit(services, { startAt: parseTime('09:00') });

    expect(describeEntries(platform)[1]).toBe('Làm việc 09:00:40–10:00');
  });

  test("moves a picked end to the next entry's start in that minute", async () => {
    const { platform, services } = await launchWithEntry(
      { start: '09:00', end: '09:30' },
      { activity: 'Họp', start: '10:00:40' },
    );

    await saveEdit(services, { endAt: parseTime('10:00') });

    expect(describeEntries(platform)[0]).toBe('Làm việc 09:00–10:00:40');
  });

  test.each([
    [{ endAt: parseTime('08:00') }, 'Giờ kết thúc phải sau giờ bắt đầu'],
    [{ endAt: parseTime('09:01') }, 'Ghi nhận cần dài ít nhất 1 phút'],
    [{ endAt: parseTime('14:31') }, 'Giờ kết thúc không được ở tương lai'],
    [{ startAt: parseTime('14:31') }, 'Giờ bắt đầu không được ở tương lai'],
    [
      { startAt: parseTime('1999-12-31 09:00') },
      'Giờ bắt đầu không được trước năm 2000',
    ],
    [{ note: 'a'.repeat(201) }, 'Ghi chú dài tối đa 200 ký tự'],
  ])('rejects case %# with its message', async (fields, expectedMessage) => {
    const { services } = await launchWithEntry({
      start: '09:00:30',
      end: '10:00',
    });

    expect(formatError(await getRejection(saveEdit(services, fields)))).toBe(
      expectedMessage,
    );
  });

  test('accepts a note of 200 emoji', async () => {
    const { services } = await launchWithEntry({
      start: '09:00',
      end: '10:00',
    });

    await saveEdit(services, { note: '🎒'.repeat(200) });

    expect((await services.entries.get('edited')).note).toBe('🎒'.repeat(200));
  });

  test('stores SQL in a note as text', async () => {
    const { services } = await launchWithEntry({
      start: '09:00',
      end: '10:00',
    });
    const note = "'); DROP TABLE entries; --";

    await saveEdit(services, { note });

    expect((await services.entries.get('edited')).note).toBe(note);
  });

  test('names the earliest conflict', async () => {
    const { services } = await launchServices({
      entries: [
        { activity: 'Cà phê', start: '09:00', end: '10:00' },
        { start: '10:00', end: '11:00' },
      ],
    });

    expect(
      formatError(await getRejection(addMeeting(services, '08:00', '12:00'))),
    ).toBe('Trùng với Cà phê lúc 09:00');
  });

  test('adds the date of a conflict that starts on another day', async () => {
    const { services } = await launchServices({
      entries: [{ activity: 'Ngủ', start: '2027-01-13 22:30', end: '06:00' }],
    });

    expect(
      formatError(await getRejection(addMeeting(services, '05:00', '07:00'))),
    ).toBe('Trùng với Ngủ lúc 22:30 ngày 13/1');
  });

  test('does not restart an entry that stopped after its editor opened', async () => {
    const { platform, services } = await launchWithEntry({ start: '09:00' });
    await tapTile(services, 'Làm việc', '10:00');

    await saveEdit(services, { note: 'Báo cáo' });

    expect(describeEntries(platform)).toEqual(['Làm việc 09:00–10:00']);
  });

  test('marks a new entry as manual', async () => {
    const { services } = await launchServices();

    const { after } = await addMeeting(services, '08:00', '09:00');

    expect((await services.entries.get(after[0].id)).source).toBe('manual');
  });
});

describe('adjusting neighbors', () => {
  const adjusting = { shouldAdjustNeighbors: true };

  test('shortens the entries on both sides', async () => {
    const { platform, services } = await launchServices({
      entries: [
        { start: '08:00', end: '09:00' },
        { activity: 'Cà phê', start: '09:00', end: '10:00' },
      ],
    });

    await addMeeting(services, '08:30', '09:30', adjusting);

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–08:30',
      'Họp 08:30–09:30',
      'Cà phê 09:30–10:00',
    ]);
  });

  test('keeps the second part of a running entry running', async () => {
    const { platform, services } = await launchServices({
      entries: [{ start: '08:00' }],
    });

    await addMeeting(services, '09:00', '10:00', adjusting);

    expect(describeEntries(platform)).toEqual([
      'Làm việc 08:00–09:00',
      'Họp 09:00–10:00',
      'Làm việc 10:00–',
    ]);
  });

  test('never deletes a covered entry', async () => {
    const { services } = await launchServices({
      entries: [{ start: '08:00', end: '09:00' }],
    });

    await expect(
      addMeeting(services, '08:00', '10:00', adjusting),
    ).rejects.toMatchObject({ code: 'overlap', params: { adjustments: null } });
  });

  test('never leaves a neighbor under a minute', async () => {
    const { services } = await launchServices({
      entries: [{ start: '08:00:30', end: '09:00' }],
    });

    await expect(
      addMeeting(services, '08:01', '10:00', adjusting),
    ).rejects.toMatchObject({ code: 'overlap' });
  });
});

describe('splitting', () => {
  function splitAtTime(services, time, fields = {}) {
    return services.entries.split({
      draft: { id: 'edited', fields },
      splitAt: parseTime(time),
      firstActivityId: WORK_ID,
      secondActivityId: MEETING_ID,
    });
  }

  test('leaves the id and the note on the first part', async () => {
    const { services } = await launchWithEntry({
      start: '09:00',
      end: '11:00',
      note: 'Báo cáo',
    });

    await splitAtTime(services, '10:00');

    expect(
      await services.entries.listInRange(parseRange('09:00', '11:00')),
    ).toMatchObject([
      { id: 'edited', note: 'Báo cáo', source: 'manual' },
      { note: '', source: 'split' },
    ]);
  });

  test('keeps the second part of a running entry running', async () => {
    const { platform, services } = await launchWithEntry({ start: '09:00' });

    await splitAtTime(services, '10:00');

    expect(describeEntries(platform)).toEqual([
      'Làm việc 09:00–10:00',
      'Họp 10:00–',
    ]);
  });

  test.each(['09:00', '11:00'])(
    'at %s is rejected with the pending changes',
    async time => {
      const { platform, services } = await launchWithEntry({
        start: '09:00',
        end: '10:00',
      });

      await expect(
        splitAtTime(services, time, { endAt: parseTime('11:00') }),
      ).rejects.toMatchObject({ code: 'splitOutOfRange' });

      expect(describeEntries(platform)).toEqual(['Làm việc 09:00–10:00']);
    },
  );
});

describe('filling a gap', () => {
  const gap = parseRange('09:00:40', '10:00:20');

  test('keeps its exact bounds', async () => {
    const { services } = await launchServices();

    await services.entries.fillGap({
      gap,
      fields: { ...gap, activityId: MEETING_ID },
    });

    expect(await services.entries.listInRange(gap)).toMatchObject([
      { ...gap, source: 'gap' },
    ]);
  });

  test('keeps an end at midnight when the next entry starts seconds later', async () => {
    const { platform, services } = await launchServices({
      entries: [{ start: '00:00:30' }],
    });
    const eveningGap = parseRange('2027-01-13 22:00', '00:00');

    await services.entries.fillGap({
      gap: eveningGap,
      fields: { ...eveningGap, activityId: MEETING_ID },
    });

    expect(describeEntries(platform)[0]).toBe('Họp 2027-01-13 22:00–00:00');
  });

  test('rejects a range wider than the gap', async () => {
    const { services } = await launchServices();
    const fields = { ...parseRange('08:00', '10:00'), activityId: MEETING_ID };

    await expect(
      services.entries.fillGap({ gap, fields }),
    ).rejects.toMatchObject({ code: 'outsideBounds' });
  });
});

describe('undo', () => {
  test('is refused for a change that is not the latest', async () => {
    const { services } = await launchServices();
    const firstChange = await tapTile(services, 'Họp', '09:00');
    await tapTile(services, 'Họp', '10:00');

    await expect(
      services.entries.undoChange(firstChange),
    ).rejects.toMatchObject({ code: 'undoUnavailable' });
  });

  test('applies once', async () => {
    const { services } = await launchServices();
    const change = await tapTile(services, 'Họp');
    await services.entries.undoChange(change);

    await expect(services.entries.undoChange(change)).rejects.toMatchObject({
      code: 'undoUnavailable',
    });
  });

  test('survives a command that changes nothing', async () => {
    const { platform, services } = await launchWithEntry({ start: '09:00' });
    const change = await tapTile(services, 'Làm việc');
    await services.logging.runCommand({ type: 'stop' });

    await services.entries.undoChange(change);

    expect(describeEntries(platform)).toEqual(['Làm việc 09:00–']);
  });

  test("is refused once the deleted entry's activity is gone", async () => {
    const { services } = await launchServices({
      activities: [{ id: 'custom', name: 'Đón con' }],
      entries: [{ id: 'edited', activityId: 'custom', start: '09:00' }],
    });
    const change = await services.entries.remove('edited');
    await services.activities.remove('custom');

    await expect(services.entries.undoChange(change)).rejects.toMatchObject({
      code: 'undoUnavailable',
    });
  });
});

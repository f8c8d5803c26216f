import {
  parseDocument,
  parseImportFile,
  validateFileSize,
} from '../../src/domain/importFile';
import { formatError } from '../../src/localization/formatError';
import { getPreset, parseTime } from '../support/builders';
import { buildFile } from '../support/exportFiles';

const NOW = parseTime('14:30');
const FIRST_ENTRY = { start: '08:00', end: '09:00', note: 'Họp đầu tuần' };
const SECOND_ENTRY = { start: '10:00', end: '11:00' };

function buildCleanFile({ activity, entry, reminder, ...fields } = {}) {
  return buildFile({
    presets: [getPreset('Làm việc')],
    activities: [{ name: 'Đón con', ...activity }],
    entries: [FIRST_ENTRY, { ...SECOND_ENTRY, ...entry }],
    reminders: [{ ...reminder }],
    ...fields,
  });
}

async function parseText(text, now = NOW) {
  return parseImportFile(parseDocument(text), now);
}

const parseFile = (file, now) => parseText(JSON.stringify(file), now);
const getRefusal = parsing => parsing.then(() => 'accepted', formatError);

describe('accepted like a clean file', () => {
  const file = buildCleanFile();
  const text = JSON.stringify(file);
  const reverseKeys = (key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ['a UTF-8 byte order mark', `\uFEFF${text}`],
    ['CRLF and tabs', JSON.stringify(file, null, '\t').replace(/\n/g, '\r\n')],
    ['another key order', JSON.stringify(file, reverseKeys)],
    ['unknown keys', text.replace(/\{/g, '{"extra":[1],')],
    [
      'NFD text',
      JSON.stringify(file, (key, value) =>
        /name|note|message/.test(key) ? value.normalize('NFD') : value,
      ),
    ],
    ['lower-case colors', text.replace(/#\w{6}/g, hex => hex.toLowerCase())],
    [
      'unsorted entries',
      JSON.stringify({ ...file, entries: [...file.entries].reverse() }),
    ],
  ])('%s', async (description, variant) => {
    expect(await parseText(variant)).toEqual(await parseText(text));
  });
});

test('gives missing optional fields their defaults', async () => {
  const optionalKeys =
    /^(note|hidden|archived|isPreset|source|createdAt|updatedAt|reminders|settings)$/;
  const text = JSON.stringify(buildCleanFile(), (key, value) =>
    optionalKeys.test(key) ? undefined : value,
  );

  expect(await parseText(text)).toMatchObject({
    activities: [
      { isPreset: true, hidden: false, archived: false, updatedAt: 0 },
      { isPreset: false },
    ],
    entries: [{ note: '', source: 'import', createdAt: 0, updatedAt: 0 }, {}],
    reminders: [],
    settings: { weekStartsOn: 1 },
  });
});

test('drops notificationIds', async () => {
  const { reminders } = await parseFile(buildCleanFile());

  expect(reminders[0].notificationIds).toEqual([]);
});

test('accepts entries later than now up to exportedAt', async () => {
  const { entries } = await parseFile(buildCleanFile(), parseTime('06:00'));

  expect(entries).toHaveLength(2);
});

test('accepts entries later than exportedAt up to now', async () => {
  const file = buildCleanFile({ exportedAt: '2020-01-01T00:00:00Z' });

  expect((await parseFile(file)).entries).toHaveLength(2);
});

test('accepts 100 MB and refuses one byte more', () => {
  expect(() => validateFileSize(100 * 2 ** 20)).not.toThrow();
  expect(() => validateFileSize(100 * 2 ** 20 + 1)).toThrow('fileTooLarge');
});

describe('refuses a document', () => {
  const text = JSON.stringify(buildCleanFile({ entry: { note: 'Cà phê' } }));

  test.each([
    ['that is cut off', text.slice(0, -20), 'fileNotJson'],
    ['in UTF-16', Buffer.from(text, 'utf16le').toString(), 'fileNotJson'],
    [
      'in Latin-1',
      Buffer.from(text.replace(/[^\0-\xff]/g, ''), 'latin1').toString(),
      'fileNotJson',
    ],
    ['that is null', 'null', 'fileOtherFormat'],
    [
      'of another format, whatever its version',
      '{"format":"x","version":2}',
      'fileOtherFormat',
    ],
    [
      'of a newer version, whatever its records',
      '{"format":"time-log","version":2}',
      'fileNewerVersion',
    ],
  ])('%s', async (description, document, code) => {
    await expect(parseText(document)).rejects.toMatchObject({ code });
  });
});

describe('names the position and field of a bad record', () => {
  test.each([
    [{ startAt: '10:00' }, 'giờ bắt đầu (startAt): sai kiểu dữ liệu'],
    [
      { startAt: parseTime('10:00') + 0.5 },
      'giờ bắt đầu (startAt): giá trị không hợp lệ',
    ],
    [{ endAt: undefined }, 'giờ kết thúc (endAt): bị thiếu'],
    [{ source: 'robot' }, 'nguồn (source): giá trị không hợp lệ'],
    [{ note: '🍜'.repeat(201) }, 'ghi chú (note): dài quá 200 ký tự'],
    [{ id: 'a\0b' }, 'mã (id): giá trị không hợp lệ'],
    [
      { id: `entry-${parseTime('08:00')}` },
      'mã (id): trùng với một mục trước đó',
    ],
    [
      { activityId: 'constructor' },
      'mã việc (activityId): không có việc nào trong tệp mang mã này',
    ],
    [{ end: '10:00' }, 'giờ kết thúc (endAt): phải sau giờ bắt đầu'],
    [
      { end: '10:00:59' },
      'giờ kết thúc (endAt): phải sau giờ bắt đầu ít nhất 1 phút',
    ],
    [{ start: '08:59' }, 'giờ bắt đầu (startAt): trùng giờ với ghi nhận thứ 1'],
    [
      { startAt: 1799895600, endAt: 1799899200 },
      'giờ bắt đầu (startAt): trước năm 2000. Thời gian phải tính bằng mili giây, không phải giây',
    ],
    [
      { end: '14:31' },
      'giờ kết thúc (endAt): muộn hơn cả hiện tại lẫn lúc xuất tệp',
    ],
    [
      { start: '14:31', end: null },
      'giờ bắt đầu (startAt): muộn hơn cả hiện tại lẫn lúc xuất tệp',
    ],
  ])('entry case %#', async (entry, problem) => {
    expect(await getRefusal(parseFile(buildCleanFile({ entry })))).toBe(
      `Ghi nhận thứ 2, ${problem}.`,
    );
  });

  test.each([
    [{ name: '  ' }, 'tên (name): không được để trống'],
    [{ name: 'a'.repeat(41) }, 'tên (name): dài quá 40 ký tự'],
    [
      { name: 'lam  VIEC', group: 'work' },
      'tên (name): trùng tên với một việc khác trong nhóm',
    ],
    [{ id: getPreset('Làm việc').id }, 'mã (id): trùng với một mục trước đó'],
    [
      { presetKey: getPreset('Làm việc').presetKey },
      'mã việc có sẵn (presetKey): trùng với một mục trước đó',
    ],
    [{ group: 'sport' }, 'nhóm (group): giá trị không hợp lệ'],
    [{ color: 'red' }, 'màu (color): giá trị không hợp lệ'],
    [{ defaultHours: [24] }, 'giờ gợi ý (defaultHours): giá trị không hợp lệ'],
    [{ hidden: 'no' }, 'trạng thái ẩn (hidden): sai kiểu dữ liệu'],
  ])('activity case %#', async (activity, problem) => {
    expect(await getRefusal(parseFile(buildCleanFile({ activity })))).toBe(
      `Việc thứ 2, ${problem}.`,
    );
  });

  test.each([
    [{ time: '24:00' }, 'giờ nhắc (time): giá trị không hợp lệ'],
    [{ weekdays: [0] }, 'ngày lặp lại (weekdays): giá trị không hợp lệ'],
    [{ weekdays: [] }, 'ngày lặp lại (weekdays): cần ít nhất một ngày'],
    [{ message: '' }, 'lời nhắc (message): không được để trống'],
    [{ message: 'a'.repeat(81) }, 'lời nhắc (message): dài quá 80 ký tự'],
  ])('reminder case %#', async (reminder, problem) => {
    expect(await getRefusal(parseFile(buildCleanFile({ reminder })))).toBe(
      `Nhắc nhở thứ 1, ${problem}.`,
    );
  });

  test.each([
    [
      { version: 0 },
      'Phần đầu tệp, phiên bản (version): giá trị không hợp lệ.',
    ],
    [
      { exportedAt: '14/01/2027' },
      'Phần đầu tệp, thời điểm xuất (exportedAt): giá trị không hợp lệ.',
    ],
    [
      { entries: {} },
      'Phần đầu tệp, danh sách ghi nhận (entries): sai kiểu dữ liệu.',
    ],
    [{ entries: [null] }, 'Ghi nhận thứ 1, toàn bộ mục: sai kiểu dữ liệu.'],
    [
      { settings: { weekStartsOn: 0 } },
      'Phần cài đặt, ngày đầu tuần (weekStartsOn): giá trị không hợp lệ.',
    ],
  ])('file with %j', async (fields, message) => {
    expect(await getRefusal(parseFile({ ...buildFile(), ...fields }))).toBe(
      message,
    );
  });

  test('a second running entry', async () => {
    const file = buildFile({
      entries: [{ start: '08:00' }, { start: '09:00' }],
    });

    expect(await getRefusal(parseFile(file))).toBe(
      'Ghi nhận thứ 2, giờ kết thúc (endAt): đã có một ghi nhận khác đang chạy.',
    );
  });

  test('an overlap that precedes a wrong type', async () => {
    const file = buildFile({
      entries: [
        FIRST_ENTRY,
        { start: '08:30', end: '09:30' },
        { ...SECOND_ENTRY, note: 1 },
      ],
    });

    expect(await getRefusal(parseFile(file))).toMatch(/^Ghi nhận thứ 2, /);
  });
});

const { openLink, parseTime } = require('../../test/e2e/support/preview');
const exportFile = require('../../test/fixtures/export-v1.json');
const { LIMITS_SEED, LONG_NAME, TYPICAL_SEED, buildEntry } = require('./seeds');
const {
  advanceClock,
  corruptDatabase,
  denyPermission,
  fillField,
  importFile,
  openTab,
  pickTime,
  pressRadio,
  pressSwitch,
  scrollBy,
  scrollToEnd,
  waitForText,
} = require('./steps');

const BACK = 'Quay lại';
const CLOSE = 'Đóng';
const NEXT_CARD = 'Thẻ sau';
const SAVE = 'Lưu';
const TIMELINE = 'Dòng thời gian';
const expireToast = advanceClock('00:10');

/**
 * A flow is the options of openApp, and scenes: the steps (see runSteps) that lead from one
 * screenshot to the next.
 */
const FLOWS = {
  firstLaunch: {
    seed: null,
    scenes: {
      onboarding: [],
      notificationsDenied: [
        denyPermission('notification'),
        pressSwitch(/^Nhắc tôi/),
      ],
      today: ['Để sau', 'Bắt đầu'],
      timeline: [TIMELINE],
      pastTimeline: [/^Thứ Tư, 13/],
      summary: [BACK, openTab('Tổng kết')],
      pastWeek: [pressRadio('Tuần'), 'Tuần trước'],
      settings: [openTab('Cài đặt')],
      newEntry: ['Ghi lại việc đã làm'],
      newEntryInvalid: [SAVE],
    },
  },
  today: {
    seed: TYPICAL_SEED,
    scenes: {
      running: [],
      compactBar: [scrollToEnd],
      stopped: [scrollBy(-5000), 'Dừng'],
      started: [advanceClock('40:00'), 'Làm việc'],
      roundedUp: ['Họp'],
      errorToast: [
        page => openLink(page, 'nhipngay://start/unknown'),
        waitForText(/không còn nữa/),
      ],
      tooShortToSplit: [
        expireToast,
        scrollBy(-5000),
        /^Họp, Bắt đầu/,
        scrollToEnd,
      ],
    },
  },
  allHidden: {
    seed: {
      activities: exportFile.activities
        .filter(({ isPreset }) => isPreset)
        .map(({ presetKey }) => ({ presetKey, hidden: true })),
    },
    scenes: { today: [], activities: [openTab('Việc')] },
  },
  forgottenTimer: {
    now: parseTime('09:00', '2027-01-15'),
    seed: {
      activities: [{ name: LONG_NAME }],
      entries: [buildEntry(LONG_NAME, '08:00')],
    },
    scenes: {
      banner: [],
      endTime: ['Kết thúc lúc…'],
      endAndStart: [CLOSE, 'Ăn sáng'],
    },
  },
  clockBeforeStart: {
    seed: { entries: [buildEntry('Họp', '15:00')] },
    scenes: { question: ['Dừng'] },
  },
  clockBeforeEnd: {
    seed: { entries: [buildEntry('Họp', '14:00', '15:00')] },
    scenes: { refusal: ['Ngủ'] },
  },
  timeline: {
    seed: TYPICAL_SEED,
    scenes: {
      day: [TIMELINE],
      morning: [scrollBy(-5000)],
      calendar: [/^Chọn ngày/],
      fillGap: [CLOSE, /^Chưa ghi, 11:30/],
      fillGapDiscard: [fillField('Ghi chú', 'Gọi cho mẹ'), CLOSE],
      search: ['Tiếp tục sửa', 'Tìm việc', fillField('Tìm việc', 'an')],
      searchEmpty: [fillField('Tìm việc', 'xyz')],
      undoToast: ['Đóng tìm kiếm', 'Nấu ăn'],
      entry: [expireToast, /^Đi làm, 07:15/],
      picker: [/^Việc: /],
      split: [CLOSE, 'Tách'],
      splitPicker: [/^Phần sau/],
      deleteEntry: [BACK, CLOSE, 'Xoá'],
      overlap: [
        'Huỷ',
        /^Kết thúc, giờ/,
        pickTime('08:30'),
        /^Kết thúc, giờ/,
        SAVE,
      ],
      discard: [BACK],
      runningEntry: ['Bỏ thay đổi', /^Họp, 13:18 – /],
    },
  },
  summary: {
    seed: TYPICAL_SEED,
    scenes: {
      day: [openTab('Tổng kết')],
      dayDetail: [/^Làm việc, .*%/],
      dayRecap: [BACK, 'Tạo recap'],
      week: [BACK, pressRadio('Tuần')],
      pastWeek: ['Tuần trước'],
      weekList: [scrollToEnd],
      weekDetail: [/^Ngủ, .*%/],
      recapPeriod: [BACK, 'Tạo recap'],
      recapTotal: [NEXT_CARD],
      recapTop: [NEXT_CARD],
      recapGroups: [NEXT_CARD],
      recapLongest: [NEXT_CARD],
      recapSaved: ['Lưu ảnh', waitForText('Đã lưu ảnh')],
      photosDenied: [
        expireToast,
        denyPermission('photo'),
        'Lưu ảnh',
        waitForText('Chưa được phép lưu ảnh'),
      ],
    },
  },
  activities: {
    seed: TYPICAL_SEED,
    scenes: {
      list: [openTab('Việc')],
      archived: [scrollToEnd],
      reorder: ['Sắp xếp'],
      add: ['Xong', 'Thêm việc'],
      duplicate: [
        fillField('Tên việc', 'hoc dan'),
        pressRadio('Bản thân'),
        SAVE,
      ],
      custom: [BACK, 'Bỏ thay đổi', /^Đón con, Tự tạo/, scrollToEnd],
      deleteBlocked: ['Xoá'],
      delete: ['Huỷ', BACK, /^Học đàn, /, 'Xoá'],
      preset: ['Huỷ', BACK, /^Ngủ, Có sẵn/, scrollToEnd],
    },
  },
  settings: {
    seed: TYPICAL_SEED,
    scenes: {
      list: [openTab('Cài đặt')],
      weekStart: [/^Tuần bắt đầu/],
      about: [CLOSE, /^Nhịp Ngày 1/],
      reminder: [CLOSE, /^Sửa nhắc nhở 12:00/],
      deleteReminder: ['Xoá nhắc nhở'],
      reminderInvalid: ['Huỷ', fillField('Lời nhắc', ''), SAVE],
      importRefused: [
        BACK,
        'Bỏ thay đổi',
        importFile({ ...exportFile, entries: [{ id: 1 }] }),
        waitForText('Không nhập được tệp'),
      ],
      importPreview: [CLOSE, importFile(exportFile), waitForText(/^Xuất lúc/)],
      importReplace: [pressRadio(/^Thay thế/)],
      importResult: [pressRadio(/^Gộp/), 'Gộp', waitForText(/^Đã nhập/)],
      deleteAll: ['Xong', 'Xoá toàn bộ dữ liệu'],
      notificationsDenied: [
        CLOSE,
        denyPermission('notification'),
        pressSwitch('Nhắc nhở lúc 12:00'),
      ],
      notificationsBlocked: ['Để sau', scrollBy(-5000)],
    },
  },
  limits: {
    seed: LIMITS_SEED,
    scenes: {
      today: [],
      compactBar: [scrollBy(700)],
      timeline: [scrollBy(-5000), TIMELINE],
      fillGap: [/^Chưa ghi, 11:30/],
      entry: [CLOSE, /^2 Đưa.*10:45/],
      split: ['Tách'],
      overlap: [
        CLOSE,
        /^Bắt đầu, giờ/,
        pickTime('10:00'),
        /^Bắt đầu, giờ/,
        SAVE,
      ],
      summary: [BACK, 'Bỏ thay đổi', BACK, openTab('Tổng kết'), scrollToEnd],
      detail: [/^1 Đưa.*%/],
      recapTop: [BACK, 'Tạo recap', NEXT_CARD, NEXT_CARD],
      recapLongest: [NEXT_CARD, NEXT_CARD],
      settings: [BACK, openTab('Cài đặt')],
      activities: [openTab('Việc')],
      activity: [`${LONG_NAME}, Tự tạo`],
      toast: [pressRadio('Gia đình'), SAVE],
    },
  },
  errors: {
    // A number where a list is expected makes Today throw while it renders.
    seed: { deviceState: { collapsedGroups: 0 } },
    scenes: { render: [], database: [corruptDatabase] },
  },
};

module.exports = { FLOWS };

const { expect, test } = require('./support/fixtures');
const { getButton, openApp, parseTime } = require('./support/preview');

function buildEntry(activity, start, end) {
  return { activity, startAt: parseTime(start), endAt: parseTime(end) };
}

async function openTimeline(page, seed) {
  await openApp(page, { seed });
  await getButton(page, 'Dòng thời gian').click();
}

const TWO_ENTRIES = [
  buildEntry('Làm việc', '08:00', '09:00'),
  buildEntry('Họp', '10:00', '11:00'),
];

test('acceptance check 4: a split at 10:00 gives two entries', async ({
  page,
}) => {
  await openTimeline(page, {
    entries: [buildEntry('Làm việc', '09:00', '11:00')],
  });
  await getButton(page, /^Làm việc, /).click();
  await getButton(page, 'Tách').click();
  await getButton(page, /^Phần sau/).click();
  await getButton(page, 'Họp').click();

  await getButton(page, 'Lưu').click();

  await expect(getButton(page, /^Làm việc, 09:00 – 10:00/)).toBeVisible();
  await expect(getButton(page, /^Họp, 10:00 – 11:00/)).toBeVisible();
});

test('acceptance check 5: picking an activity fills the gap', async ({
  page,
}) => {
  await openTimeline(page, { entries: TWO_ENTRIES });
  await getButton(page, /^Chưa ghi, 09:00/).click();

  await getButton(page, 'Chạy bộ').click();

  await expect(getButton(page, /^Chạy bộ, 09:00 – 10:00/)).toBeVisible();
  await expect(getButton(page, /^Chưa ghi, 09:00/)).toHaveCount(0);
});

test('acceptance check 6: an overlapping save is blocked', async ({ page }) => {
  await openTimeline(page, { entries: TWO_ENTRIES });
  await getButton(page, /^Làm việc, /).click();
  await getButton(page, /^Kết thúc, giờ/).click();
  await page.getByTestId('date-time-picker').fill('10:30');

  await getButton(page, 'Lưu').click();

  await expect(page.getByRole('alert')).toHaveText('Trùng với Họp lúc 10:00');
});

test('acceptance check 7: a custom activity can be started', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Việc' }).click();
  await getButton(page, 'Thêm việc').click();
  await page.getByLabel('Tên việc').fill('Đón con');
  await page.getByRole('radio', { name: 'Gia đình' }).click();
  await getButton(page, 'Lưu').click();
  await page.getByRole('tab', { name: 'Hôm nay' }).click();

  await getButton(page, 'Đón con').click();

  await expect(page.getByTestId('running-card')).toContainText('Đón con');
});

test("today's timeline opens at its latest row", async ({ page }) => {
  await openTimeline(page, {
    sample: { entryCount: 100, isLastEntryRunning: true },
  });

  await expect(getButton(page, /đang chạy/)).toBeInViewport();
});

test('the week strip follows a jump through the calendar', async ({ page }) => {
  await openTimeline(page, {});
  await getButton(page, /^Chọn ngày/).click();
  await getButton(page, 'Năm trước').click();

  await getButton(page, 'Thứ Ba, 20 tháng 1, 2026').click();

  await expect(
    page
      .getByTestId('week-strip')
      .getByRole('button', { name: 'Thứ Ba, 20 tháng 1, 2026' }),
  ).toBeInViewport();
});

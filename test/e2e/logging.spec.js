const { expect, test } = require('./support/fixtures');
const {
  getButton,
  openApp,
  parseTime,
  reloadApp,
} = require('./support/preview');

test('acceptance check 1: a tap after onboarding starts a timer that survives a reload', async ({
  page,
}) => {
  await openApp(page, { seed: null });
  await getButton(page, 'Bắt đầu').click();

  await getButton(page, 'Ăn sáng').click();

  await expect(page.getByTestId('running-card')).toContainText(
    /Ăn sáng.*00:00:0\d/,
  );
  await reloadApp(page);
  await expect(page.getByTestId('running-card')).toContainText('Ăn sáng');
});

test('acceptance check 2: a switch ends and starts in the same minute', async ({
  page,
}) => {
  await openApp(page, {
    now: parseTime('07:30'),
    seed: { entries: [{ activity: 'Ăn sáng', startAt: parseTime('07:00') }] },
  });

  await getButton(page, 'Đi làm').click();

  await getButton(page, 'Dòng thời gian').click();
  await expect(getButton(page, /^Ăn sáng, 07:00 – 07:30/)).toBeVisible();
  await expect(getButton(page, /^Đi làm, 07:30 – đang chạy/)).toBeVisible();
});

test('acceptance check 3: a stop empties the widget', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 950 });
  await openApp(page, {
    path: '/',
    seed: { entries: [{ activity: 'Đi làm', startAt: parseTime('14:00') }] },
  });
  await expect(page.getByTestId('small-widget')).toContainText('Đi làm');

  await getButton(page.frameLocator('iframe'), 'Đi làm').click();

  await expect(page.getByTestId('small-widget')).toContainText(
    'Không có việc đang chạy',
  );
});

test('the tiles do not move when an activity starts', async ({ page }) => {
  await openApp(page);
  const idleBox = await getButton(page, 'Ngủ').boundingBox();

  await getButton(page, 'Họp').click();

  await expect(getButton(page, 'Dừng')).toBeVisible();
  expect(await getButton(page, 'Ngủ').boundingBox()).toEqual(idleBox);
});

test('15 tiles stand above the tab bar without scrolling', async ({ page }) => {
  await openApp(page);

  const tileBox = await getButton(page, 'Tắm rửa').boundingBox();
  const centerButtonBox = await getButton(
    page,
    'Ghi lại việc đã làm',
  ).boundingBox();

  expect(tileBox.y + tileBox.height).toBeLessThan(centerButtonBox.y);
});

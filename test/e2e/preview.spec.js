const { expect, test } = require('./support/fixtures');
const {
  openApp,
  parseTime,
  readDeviceState,
  reloadApp,
} = require('./support/preview');

const IDLE_TEXT = 'Không có việc đang chạy';
const RUNNING_MEETING = { activity: 'Họp', startAt: parseTime('13:30') };

test('fills a phone-size window, without controls', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveURL('/app');
  await expect(page.locator('#root > *')).toBeVisible();
  await expect(page.getByText('Bản xem thử')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('loads sample data and resets to a fresh install', async ({ page }) => {
    await openApp(page, { path: '/', seed: null });
    const widget = page.getByTestId('small-widget');
    expect(await page.locator('iframe').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
    await expect(widget).toHaveText(IDLE_TEXT);

    await page.getByRole('button', { name: 'Nạp dữ liệu mẫu' }).click();
    await expect(widget).toContainText('ĐANG CHẠY');

    await page.getByRole('button', { name: 'Cài lại từ đầu' }).click();
    await expect(
      page.getByTestId('medium-widget').getByRole('button'),
    ).toHaveCount(2);
    await expect(widget).toHaveText(IDLE_TEXT);
  });

  test('stops and starts from the widget, and keeps the change after a reload', async ({
    page,
  }) => {
    await openApp(page, { path: '/', seed: { entries: [RUNNING_MEETING] } });
    const widget = page.getByTestId('small-widget');
    await expect(widget).toContainText(/Họp1:00:\d\d/);

    await widget.getByRole('button', { name: 'Dừng' }).click();
    await expect(widget).toHaveText(IDLE_TEXT);

    const suggestion = page
      .getByTestId('medium-widget')
      .getByRole('button', { name: 'Làm việc' });
    await suggestion.click();
    await expect(widget).toContainText('Làm việc');

    await page.evaluate(() => localStorage.removeItem('widgetSnapshot'));
    await reloadApp(page);
    await expect(widget).toContainText('Làm việc');
  });

  test('discards changes on reload with persistence off', async ({ page }) => {
    await openApp(page, {
      path: '/?persistence=off',
      seed: { entries: [RUNNING_MEETING] },
    });
    const widget = page.getByTestId('small-widget');
    await widget.getByRole('button', { name: 'Dừng' }).click();
    await expect(widget).toHaveText(IDLE_TEXT);

    await reloadApp(page);

    await expect(widget).toContainText('Họp');
  });

  test('stops from the running notification', async ({ page }) => {
    await openApp(page, {
      path: '/',
      seed: {
        entries: [RUNNING_MEETING],
        deviceState: { isRunningNotificationEnabled: true },
      },
    });
    const notification = page.getByTestId('running-notification');
    await expect(notification).toContainText('Họp');

    await notification.getByRole('button', { name: 'Dừng' }).click();

    await expect(notification).toBeHidden();
    await expect(page.getByTestId('small-widget')).toHaveText(IDLE_TEXT);
  });

  test('denies a permission', async ({ page }) => {
    await openApp(page, { path: '/' });

    await page.getByLabel('Từ chối quyền lưu ảnh').check();

    expect(await readDeviceState(page, 'isPhotoPermissionDenied')).toBe(true);
  });
});

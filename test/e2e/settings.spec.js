const path = require('node:path');
const { expect, test } = require('./support/fixtures');
const { openApp, parseTime, reloadApp } = require('./support/preview');

const FIXTURE_PATH = path.join(__dirname, '../fixtures/export-v1.json');

const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

const openSettings = page => page.getByRole('tab', { name: 'Cài đặt' }).click();

async function pickFile(page, filePath) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Nhập JSON');
  await (await chooser).setFiles(filePath);
}

test('restores a downloaded export after delete all', async ({ page }) => {
  await openApp(page, { seed: { sample: { entryCount: 3000 } } });
  await openSettings(page);

  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Xuất JSON');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('nhip-ngay-2027-01-14.json');

  await clickButton(page, 'Xoá toàn bộ dữ liệu');
  await page.getByLabel('Gõ XOÁ để xác nhận').fill('xoá');
  await clickButton(page, 'Xoá vĩnh viễn');
  await expect(page.getByText('Đã xoá toàn bộ dữ liệu')).toBeVisible();

  await pickFile(page, await download.path());
  await page.getByRole('radio', { name: /Xoá 0 ghi nhận/ }).click();
  await clickButton(page, 'Thay thế');
  await expect(page.getByText('Đã nhập 3.000, bỏ qua 0')).toBeVisible();
});

test('keeps a merged file after a reload', async ({ page }) => {
  await openApp(page);
  await openSettings(page);

  await pickFile(page, FIXTURE_PATH);
  await clickButton(page, 'Gộp');
  await clickButton(page, 'Xong');
  await reloadApp(page);

  await expect(
    page.getByRole('button', { name: 'Đón con' }).last(),
  ).toBeVisible();
});

test('shows a due reminder on the page', async ({ page }) => {
  await openApp(page, { now: parseTime('20:50') });
  await openSettings(page);

  await clickButton(page, 'Thêm nhắc nhở');
  await page.getByLabel('Lời nhắc').fill('Uống nước đi');
  await clickButton(page, 'Lưu');
  await expect(
    page.getByRole('switch', { name: 'Nhắc nhở lúc 21:00' }),
  ).toBeChecked();
  await page.clock.fastForward('10:00');

  await expect(page.getByTestId('system-banner')).toContainText('Uống nước đi');
});

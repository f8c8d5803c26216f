const fs = require('node:fs');
const { expect, test } = require('./support/fixtures');
const { openApp, setPermissionDenied } = require('./support/preview');

async function downloadCard(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    bytes: fs.readFileSync(await download.path()),
  };
}

/** Returns the size of a PNG, and the lowest alpha of its pixels. */
function inspectPng(page, bytes) {
  return page.evaluate(async base64 => {
    const data = Uint8Array.from(atob(base64), digit => digit.charCodeAt(0));
    const image = await createImageBitmap(new Blob([data]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const minAlpha = context
      .getImageData(0, 0, width, height)
      .data.filter((value, index) => index % 4 === 3)
      .reduce((minimum, alpha) => Math.min(minimum, alpha));
    return { width, height, minAlpha };
  }, bytes.toString('base64'));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: { sample: { entryCount: 100, seed: 1 } } });
  await page.getByRole('tab', { name: 'Tổng kết' }).click();
  await page.getByRole('button', { name: 'Tạo recap' }).click();
});

test('saves an opaque 1080 × 1920 px PNG', async ({ page }) => {
  const { bytes } = await downloadCard(page, 'Lưu ảnh');

  expect(await inspectPng(page, bytes)).toEqual({
    width: 1080,
    height: 1920,
    minAlpha: 255,
  });
});

test('saves the same image at any screen size and in either theme', async ({
  page,
}) => {
  const first = await downloadCard(page, 'Chia sẻ');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });

  const second = await downloadCard(page, 'Chia sẻ');

  expect(second.bytes.equals(first.bytes)).toBe(true);
});

test('shares the card that a swipe reached', async ({ page }) => {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByLabel('Thẻ 2 trên 5')).toBeVisible();

  const { fileName } = await downloadCard(page, 'Chia sẻ');

  expect(fileName).toBe('nhip-ngay-day-2027-01-14-total.png');
});

test('acceptance check 9: explains denied photo access', async ({ page }) => {
  await setPermissionDenied(page, 'photo');

  await page.getByRole('button', { name: 'Lưu ảnh' }).click();

  await expect(page.getByText('Chưa được phép lưu ảnh')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mở cài đặt' })).toBeVisible();
});

const { expect, test } = require('./support/fixtures');
const { openApp, parseTime } = require('./support/preview');

test('acceptance check 8: the percentages of a full week sum to 100', async ({
  page,
}) => {
  await openApp(page, { seed: { sample: { entryCount: 500, seed: 1 } } });
  await page.getByRole('tab', { name: 'Tổng kết' }).click();

  await page.getByRole('radio', { name: 'Tuần' }).click();

  const rows = page.getByRole('button', { name: /%\. Trung bình/ });
  await expect(rows.first()).toBeVisible();
  const percentages = (await rows.allInnerTexts()).map(text =>
    Number(text.match(/(\d+)%/)[1]),
  );
  expect(percentages.reduce((sum, percent) => sum + percent)).toBe(100);
});

test('nothing moves between a day and a week', async ({ page }) => {
  const entry = { activity: 'Họp', startAt: parseTime('08:00') };
  await openApp(page, { seed: { entries: [entry] } });
  await page.getByRole('tab', { name: 'Tổng kết' }).click();
  const groupCard = page.getByRole('img', { name: /^Tỉ lệ theo nhóm/ });
  const dayBox = await groupCard.boundingBox();

  await page.getByRole('radio', { name: 'Tuần' }).click();

  await expect(page.getByText('11 – 17 tháng 1')).toBeVisible();
  expect(await groupCard.boundingBox()).toEqual(dayBox);
});

test('lists 100 activities with long names on a small screen', async ({
  page,
}) => {
  const activities = Array.from({ length: 100 }, (_, index) => ({
    name: `${index} `.padEnd(40, 'W'),
  }));
  const entries = activities.map(({ name }, index) => {
    const startAt = parseTime('00:00') + index * 300000;
    return { activity: name, startAt, endAt: startAt + 300000 };
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { seed: { activities, entries } });
  await page.getByRole('tab', { name: 'Tổng kết' }).click();

  await page.getByRole('button', { name: /^99 W+, 5 phút, 1%$/ }).click();

  await expect(page.getByRole('heading', { name: /^99 W+$/ })).toBeInViewport({
    ratio: 1,
  });
});

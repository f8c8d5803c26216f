const {
  getButton,
  reloadApp,
  setPermissionDenied,
} = require('../../test/e2e/support/preview');

const LAYOUT_POLL_INTERVAL_MS = 100;
const MAX_LAYOUT_POLL_COUNT = 30;

/** Waits until no element moves between two polls. A spinner never rests, so the wait is bounded. */
async function waitForLayout(page) {
  const readLayout = () =>
    page.evaluate(() =>
      Array.from(document.querySelectorAll('div'), element => {
        const { x, y } = element.getBoundingClientRect();
        return Math.round(x + y);
      }).join(),
    );
  let layout = await readLayout();
  for (let pollCount = 0; pollCount < MAX_LAYOUT_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    const previousLayout = layout;
    layout = await readLayout();
    if (layout === previousLayout) {
      return;
    }
  }
}

/** Each of steps is a function of the page, or the accessible name of a button to press. */
async function runSteps(page, steps) {
  for (const step of steps) {
    await (typeof step === 'function'
      ? step(page)
      : getButton(page, step).click());
    await waitForLayout(page);
  }
}

const pressRole = role => name => page =>
  page.getByRole(role, { name, exact: true }).last().click();

const fillField = (name, text) => page =>
  page.getByRole('textbox', { name }).last().fill(text);

const pickTime = time => page =>
  page.getByTestId('date-time-picker').fill(time);

const denyPermission = permission => page =>
  setPermissionDenied(page, permission);

const waitForText = text => page => page.getByText(text).last().waitFor();

/** duration is mm:ss or hh:mm:ss. */
const advanceClock = duration => page => page.clock.fastForward(duration);

/** Scrolls what lies under the screen's center by distance points. */
const scrollBy = distance => async page => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
};

const importFile = content => async page => {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Nhập JSON').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'nhip-ngay-2027-01-14.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  });
};

async function corruptDatabase(page) {
  await page.addInitScript(() =>
    localStorage.setItem('databaseUnloadCopy', 'Not an SQLite file'),
  );
  await reloadApp(page);
}

module.exports = {
  advanceClock,
  corruptDatabase,
  denyPermission,
  fillField,
  importFile,
  openTab: pressRole('tab'),
  pickTime,
  pressRadio: pressRole('radio'),
  pressSwitch: pressRole('switch'),
  runSteps,
  scrollBy,
  scrollToEnd: scrollBy(100_000),
  waitForLayout,
  waitForText,
};

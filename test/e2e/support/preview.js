const DEFAULT_DATE = '2027-01-14';
const UTC_OFFSET = '+07:00';

/** Returns the timestamp of time (HH:mm or HH:mm:ss) in Asia/Ho_Chi_Minh. The default date is a Thursday. */
function parseTime(time, date = DEFAULT_DATE) {
  return Date.parse(`${date}T${time}${UTC_OFFSET}`);
}

/**
 * Opens the app with a clock that starts at now and advances. seed is the argument of
 * seedDatabase in dev/database/seedDatabase.js, or null for a fresh install.
 */
async function openApp(
  page,
  { now = parseTime('14:30'), seed = {}, path = '/app' } = {},
) {
  await page.clock.install({ time: now });
  if (seed) {
    await page.goto('/seed');
    await page.waitForFunction(() => window.seedDatabase);
    await page.evaluate(data => window.seedDatabase(data), seed);
    await page.clock.setSystemTime(now);
  }
  await page.goto(path);
  await waitForApp(page);
}

async function waitForApp(page) {
  const isHostPage = new URL(page.url()).pathname === '/';
  const appPage = isHostPage ? page.frameLocator('iframe') : page;
  await appPage.locator('#root > *').first().waitFor({ state: 'attached' });
  await appPage.locator('#splash').waitFor({ state: 'detached' });
}

async function reloadApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** key is widgetSnapshot, runningNotification or notificationTriggers. */
function readDeviceState(page, key) {
  return page.evaluate(name => JSON.parse(localStorage.getItem(name)), key);
}

/** permission is 'notification' or 'photo'. */
function setPermissionDenied(page, permission, isDenied = true) {
  const key = {
    notification: 'isNotificationPermissionDenied',
    photo: 'isPhotoPermissionDenied',
  }[permission];
  return page.evaluate(
    ([name, value]) => localStorage.setItem(name, value),
    [key, JSON.stringify(isDenied)],
  );
}

function postDeviceEvent(page, type, value) {
  return page.evaluate(event => window.postMessage(event), { type, value });
}

function openLink(page, url) {
  return postDeviceEvent(page, 'deepLink', url);
}

function pressNotificationAction(page, actionId) {
  return postDeviceEvent(page, 'notificationAction', actionId);
}

/** Of several buttons with the accessible name, returns the last: an open sheet's. */
function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

module.exports = {
  getButton,
  openApp,
  openLink,
  parseTime,
  pressNotificationAction,
  readDeviceState,
  reloadApp,
  setPermissionDenied,
};

import { press, renderApp } from './renderApp';

/** 6 hours of sleep, 1 of a meeting and 3 of work on the test date, and 2 of sleep the day before. */
export const DAY_ENTRIES = [
  { activity: 'Ngủ', start: '2027-01-13 22:00', end: '06:00' },
  { activity: 'Họp', start: '08:00', end: '09:00', note: 'Chốt ngân sách' },
  { activity: 'Làm việc', start: '09:00', end: '12:00' },
];

/** Launches the app with the options of launchServices, and opens the Summary tab. */
export async function renderSummary(options) {
  const app = await renderApp({ entries: DAY_ENTRIES, ...options });
  await press('Tổng kết', 'tab');
  return app;
}

export async function renderRecap(options) {
  const app = await renderSummary(options);
  await press('Tạo recap');
  return app;
}

import { press, renderApp } from './renderApp';

/** Launches the app with the options of launchServices, and opens today's timeline. */
export async function renderTimeline(options) {
  const app = await renderApp(options);
  await press('Dòng thời gian');
  return app;
}

export function openEntry(activityName) {
  return press(new RegExp(`^${activityName}, `));
}

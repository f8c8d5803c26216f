import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { parseTime } from './builders';
import { launchServices } from './launchServices';

const SHEET_CLOSE_MS = 250;
const FLUSH_PASS_COUNT = 4;

/** Advances the fake clock by durationMs, then lets the reads and renders that follow finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start a query, whose result renders again. A nested zero timeout takes 1 ms.
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function waitForSheetClose() {
  return advanceTime(SHEET_CLOSE_MS);
}

/** Renders the app on { platform, services }, and returns them. */
export async function mountApp(app) {
  render(<App {...app} />);
  await advanceTime();
  return app;
}

/** Launches the app with the options of launchServices. Returns { platform, services }. */
export async function renderApp(options) {
  return mountApp(await launchServices(options));
}

/** Presses the control with the accessible name. Of several, it takes the last: the topmost sheet's. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

/** Presses a control that closes its sheet, and waits until the sheet is gone. */
export async function pressInSheet(name) {
  await press(name);
  await waitForSheetClose();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the time or date field with the accessible name, and picks a time that parseTime reads. */
export async function pickTime(name, time) {
  await press(name);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', parseTime(time));
  fireEvent(screen.getByTestId('date-time-picker'), 'close');
  await advanceTime();
}

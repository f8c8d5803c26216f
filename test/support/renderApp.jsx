import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import App from '../../src/App';
import { setAppState } from '../setup/device';
import { parseTime } from './builders';
import { launchServices, setClock } from './launchServices';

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

/** Presses the control with the accessible name. While a sheet is open, only its controls count; of several, the last. */
export async function press(name, role = 'button') {
  const sheet = screen.UNSAFE_queryByType(Modal);
  const scope = sheet ? within(sheet) : screen;
  fireEvent.press(scope.getAllByRole(role, { name }).at(-1));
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

/** Sends the app to the background, and brings it back: at once, or at a time that parseTime reads. */
export async function reopenApp(time) {
  await setAppState('background');
  await advanceTime();
  if (time) {
    setClock(time);
  }
  await setAppState('active');
  await advanceTime();
}

/** Presses Android's back button while a sheet is open. */
export async function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime();
}

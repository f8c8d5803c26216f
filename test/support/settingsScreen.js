import { screen } from '@testing-library/react-native';
import { setFileToPick } from './exportFiles';
import {
  advanceTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from './renderApp';

const TASK_PAINT_MS = 100;

/** Launches the app with the options of launchServices, and opens the Settings tab. */
export async function openSettings(options) {
  const app = await renderApp(options);
  await press('Cài đặt', 'tab');
  return app;
}

/** Presses a button that starts a long task, and waits for the frames that the task yields to. */
export async function runTask(name) {
  await press(name);
  await advanceTime(TASK_PAINT_MS);
}

export async function pickFile(platform, file) {
  setFileToPick(platform, file);
  await runTask('Nhập JSON');
}

/** modeLabel is 'Gộp' or 'Thay thế'. */
export async function confirmImport(modeLabel) {
  await press(new RegExp(`^${modeLabel}`), 'radio');
  await runTask(modeLabel);
}

export async function deleteAllData() {
  await press('Xoá toàn bộ dữ liệu');
  await typeText('Gõ XOÁ để xác nhận', 'XOÁ');
  await pressInSheet('Xoá vĩnh viễn');
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

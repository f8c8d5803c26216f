import { act, screen } from '@testing-library/react-native';
import { STOP_LINK } from '../../src/domain/commandLinks';
import {
  describeEntries,
  launchServices,
  setClock,
} from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  pickTime,
  press,
  pressInSheet,
  renderApp,
  reopenApp,
} from '../support/renderApp';

const BANNER_TITLE = 'Làm việc đã chạy hơn 16 giờ';

/** Started on Wednesday at 08:00, opened at 17:30, and reopened on Thursday at 09:00 and 09:05. */
async function renderForgottenTimer() {
  const app = await renderApp({
    now: '2027-01-13 17:30',
    entries: [{ start: '2027-01-13 08:00' }],
  });
  await reopenApp('09:00');
  await reopenApp('09:05');
  return app;
}

test.each([
  ['23:59:59', 0],
  ['2027-01-15 00:00:01', 1],
])('at %s, an entry from 08:00 shows %i banners', async (now, bannerCount) => {
  await renderApp({ now, entries: [{ start: '08:00' }] });

  expect(screen.queryAllByText(BANNER_TITLE)).toHaveLength(bannerCount);
});

test('the default end is the last foreground time in the first 16 hours', async () => {
  const { platform } = await renderForgottenTimer();
  await press('Kết thúc lúc…');

  await pressInSheet('Kết thúc');

  expect(describeEntries(platform)).toEqual([
    'Làm việc 2027-01-13 08:00–2027-01-13 17:30',
  ]);
});

test('the default end is at least a minute after the start', async () => {
  await renderApp({ entries: [{ start: '2027-01-13 08:00' }] });

  await press('Kết thúc lúc…');

  expect(screen.getByText('08:01')).toBeOnTheScreen();
});

test('an end before the start is rejected inside the sheet', async () => {
  await renderForgottenTimer();
  await press('Kết thúc lúc…');
  await pickTime(/, giờ 17:30/, '07:00');

  await press('Kết thúc');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Giờ kết thúc phải sau giờ bắt đầu',
  );
});

test('a switch asks for the end time, then starts the new activity now', async () => {
  const { platform } = await renderForgottenTimer();
  await press('Họp');

  await pressInSheet('Kết thúc và bắt đầu Họp');

  expect(describeEntries(platform)).toEqual([
    'Làm việc 2027-01-13 08:00–2027-01-13 17:30',
    'Họp 09:05–',
  ]);
});

test('a stop from the widget asks for the end time', async () => {
  const { platform } = await renderForgottenTimer();

  await act(() => platform.deepLinks.open(STOP_LINK));
  await advanceTime();

  expect(screen.getByText('Bạn xong lúc nào?')).toBeOnTheScreen();
});

test('a stop from the notification asks for the end time once the app opens', async () => {
  const app = await launchServices({ entries: [{ start: '08:00' }] });
  setClock('2027-01-15 09:00');
  await app.platform.runningNotifier.pressAction(STOP_LINK);

  await mountApp(app);

  expect(screen.getByText('Bạn xong lúc nào?')).toBeOnTheScreen();
});

test('"Vẫn đang làm" hides the banner', async () => {
  await renderForgottenTimer();

  await press('Vẫn đang làm');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('after "Vẫn đang làm", a stop saves the long entry', async () => {
  const { platform } = await renderForgottenTimer();
  await press('Vẫn đang làm');

  await press('Dừng');

  expect(describeEntries(platform)).toEqual([
    'Làm việc 2027-01-13 08:00–09:05',
  ]);
});

import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { STOP_LINK, buildStartLink } from '../../src/domain/commandLinks';
import { getPreset } from '../support/builders';
import { describeEntries, launchServices } from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  press,
  renderApp,
  pressBackButton,
  reopenApp,
  typeText,
  waitForSheetClose,
} from '../support/renderApp';
import { renderTimeline } from '../support/timeline';

const MEETING_LINK = buildStartLink(getPreset('Họp').id);

async function openLink(platform, url) {
  await act(() => platform.deepLinks.open(url));
  await advanceTime();
}

function expectMeetingOnToday() {
  expect(
    screen.getByRole('button', { name: 'Họp, Bắt đầu lúc 14:30' }),
  ).toBeOnTheScreen();
}

test.each([true, false])(
  'a link that launches the app lands on Today (onboardingDone: %s)',
  async onboardingDone => {
    const app = await launchServices({ onboardingDone });
    await app.platform.deepLinks.open(MEETING_LINK);

    await mountApp(app);

    expectMeetingOnToday();
  },
);

test('a link during onboarding lands on Today', async () => {
  const { platform } = await renderApp({ onboardingDone: false });

  await openLink(platform, MEETING_LINK);

  expectMeetingOnToday();
});

test.each([
  ['Dòng thời gian', 'button'],
  ['Việc', 'tab'],
])('a link leads from "%s" to Today', async (name, role) => {
  const { platform } = await renderApp();
  await press(name, role);

  await openLink(platform, MEETING_LINK);

  expectMeetingOnToday();
});

test('a started entry has the source "widget"', async () => {
  const { platform } = await renderApp();

  await openLink(platform, MEETING_LINK);

  expect(platform.sqlite.query('SELECT source FROM entries')).toEqual([
    { source: 'widget' },
  ]);
});

test('the stop link stops', async () => {
  const { platform } = await renderApp({ entries: [{ start: '09:00' }] });

  await openLink(platform, STOP_LINK);

  expect(describeEntries(platform)).toEqual(['Làm việc 09:00–14:30']);
});

test('reopening the app does not run a link again', async () => {
  const { platform } = await renderApp();
  await openLink(platform, MEETING_LINK);
  await press('Họp');

  await reopenApp('15:00');

  expect(describeEntries(platform)).toEqual([]);
});

test.each([
  [
    buildStartLink('unknown'),
    'Việc này đang ẩn, đã lưu trữ hoặc không còn nữa',
  ],
  ['nhipngay://other', 'Liên kết này không hợp lệ'],
])('%s shows a message and changes nothing', async (url, expectedMessage) => {
  const { platform } = await renderApp({ entries: [{ start: '09:00' }] });

  await openLink(platform, url);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(describeEntries(platform)).toEqual(['Làm việc 09:00–']);
});

test('a link asks before the input of Fill Gap is lost', async () => {
  const { platform } = await renderTimeline({
    entries: [{ start: '05:00', end: '09:00' }],
  });
  await press(/^Chưa ghi, /);
  await typeText('Ghi chú', 'Quanh hồ');

  await openLink(platform, MEETING_LINK);

  expect(screen.getByRole('button', { name: 'Bỏ thay đổi' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ghi chú')).toHaveDisplayValue('Quanh hồ');
});

test("a link's question waits until the open sheet has closed", async () => {
  const { platform } = await renderApp({
    entries: [{ start: '2027-01-13 08:00' }],
  });
  await press('Cài đặt', 'tab');
  await press(/^Tuần bắt đầu vào/);
  await openLink(platform, STOP_LINK);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  await pressBackButton();
  await waitForSheetClose();

  expect(screen.getByText('Bạn xong lúc nào?')).toBeOnTheScreen();
});

test('a notification action updates the open app', async () => {
  const { platform } = await renderApp();

  await act(() => platform.runningNotifier.pressAction(MEETING_LINK));
  await advanceTime();

  expectMeetingOnToday();
});

import { screen, within } from '@testing-library/react-native';
import { advanceTime, press, renderApp } from '../support/renderApp';

test('acceptance check 1: a tap after onboarding starts a timer from 0', async () => {
  await renderApp({ onboardingDone: false });
  await press('Bắt đầu');

  await press('Ăn sáng');

  const card = within(screen.getByTestId('running-card'));
  expect(card.getByText('Ăn sáng')).toBeOnTheScreen();
  expect(card.getByText('00:00:00')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(card.getByText('00:00:01')).toBeOnTheScreen();
});

test('acceptance check 2: a switch ends and starts in the same minute', async () => {
  await renderApp({ now: '07:00:05' });
  await press('Ăn sáng');
  await advanceTime(4000);

  await press('Đi làm');

  await press('Dòng thời gian');
  expect(
    screen.getByRole('button', { name: /^Ăn sáng, 06:59 – 07:00/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Đi làm, 07:00 – đang chạy/ }),
  ).toBeOnTheScreen();
});

test('acceptance check 3: a tap on the running tile stops it, also in the widget', async () => {
  const { platform } = await renderApp({
    entries: [{ activity: 'Đi làm', start: '14:00' }],
  });
  expect(platform.widgetStore.snapshot.runningName).toBe('Đi làm');

  await press('Đi làm');

  expect(screen.getByText('Bạn đang làm gì?')).toBeOnTheScreen();
  expect(platform.widgetStore.snapshot).toMatchObject({
    runningName: null,
    runningStartAt: null,
  });
});

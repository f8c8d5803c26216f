import { screen } from '@testing-library/react-native';
import { startServices } from '../support/launchServices';
import { mountApp, press, renderApp } from '../support/renderApp';

test('explains taps, splitting and gap filling on the first launch', async () => {
  await renderApp({ onboardingDone: false });

  expect(screen.getByText('Chạm để ghi')).toBeOnTheScreen();
  expect(screen.getByText('Tách khi cần')).toBeOnTheScreen();
  expect(screen.getByText('Điền chỗ trống')).toBeOnTheScreen();
});

test('lands on an empty Today', async () => {
  await renderApp({ onboardingDone: false });

  await press('Bắt đầu');

  expect(screen.getByText('Hôm nay chưa ghi gì')).toBeOnTheScreen();
});

test('is not shown on the next launch', async () => {
  const { platform } = await renderApp({ onboardingDone: false });
  await press('Bắt đầu');
  screen.unmount();

  await mountApp({ platform, services: startServices(platform) });

  expect(screen.getByText('Bạn đang làm gì?')).toBeOnTheScreen();
});

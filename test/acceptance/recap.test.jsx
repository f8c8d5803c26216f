import { screen } from '@testing-library/react-native';
import { press, pressInSheet } from '../support/renderApp';
import { renderRecap } from '../support/renderSummary';

test('acceptance check 9: denied photo access gets an explanation with a settings link', async () => {
  const { platform } = await renderRecap();
  platform.photoLibrary.isPermissionGranted = false;

  await press('Lưu ảnh');
  expect(screen.getByText('Chưa được phép lưu ảnh')).toBeOnTheScreen();

  await pressInSheet('Mở cài đặt');
  expect(platform.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Lưu ảnh' })).toBeEnabled();
});

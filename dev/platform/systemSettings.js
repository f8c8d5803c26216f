import { showSystemBanner } from './systemBanner';

export const systemSettings = {
  openAppSettings: async () =>
    showSystemBanner(
      'Cài đặt hệ thống',
      'Trên điện thoại, trang cài đặt của ứng dụng sẽ mở ra.',
    ),
};

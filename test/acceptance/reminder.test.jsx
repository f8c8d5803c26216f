import { pickTime, press, typeText } from '../support/renderApp';
import { openSettings } from '../support/settingsScreen';

test("acceptance check 12: a reminder for the next minute on today's weekday arrives with its message", async () => {
  const { notifier } = (await openSettings({ now: '14:30' })).platform;

  await press('Thêm nhắc nhở');
  await pickTime(/^Nhắc lúc/, '14:31');
  for (const name of [
    'Thứ Hai',
    'Thứ Ba',
    'Thứ Tư',
    'Thứ Sáu',
    'Thứ Bảy',
    'Chủ Nhật',
  ]) {
    await press(name, 'checkbox');
  }
  await typeText('Lời nhắc', 'Uống nước đi');
  await press('Lưu');

  expect([...notifier.scheduled.values()]).toMatchObject([
    { time: '14:31', weekdays: [4] },
  ]);
  const [notificationId] = notifier.scheduled.keys();
  expect(notifier.fire(notificationId).message).toBe('Uống nước đi');
});

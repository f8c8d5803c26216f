import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from '../support/renderApp';

const PICKUP = { id: 'pickup', name: 'Đón con' };

async function renderActivities(options) {
  const app = await renderApp(options);
  await press('Việc', 'tab');
  return app;
}

async function findStoredActivity(services, name) {
  return (await services.activities.list()).find(
    activity => activity.name === name,
  );
}

test('marks presets, custom and hidden activities', async () => {
  await renderActivities({ activities: [{ ...PICKUP, hidden: true }] });

  expect(screen.getByRole('button', { name: 'Ngủ, Có sẵn' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Đón con, Tự tạo, Đang ẩn' }),
  ).toBeOnTheScreen();
});

test.each([
  ['longPress', undefined],
  ['accessibilityAction', { nativeEvent: { actionName: 'longpress' } }],
])('opens the editor from a tile on %s', async (eventName, event) => {
  await renderApp();

  fireEvent(screen.getByLabelText('Họp'), eventName, event);
  await advanceTime();

  expect(screen.getByLabelText('Tên việc')).toHaveDisplayValue('Họp');
});

test('saves a new name, group, icon and color', async () => {
  const { services } = await renderActivities();
  await press(/^Họp, /);
  await typeText('Tên việc', 'Họp lớp');
  await press('Giải trí', 'radio');
  await press('🎓', 'radio');
  await press('Nâu', 'radio');

  await press('Lưu');

  expect(await findStoredActivity(services, 'Họp lớp')).toMatchObject({
    group: 'leisure',
    icon: '🎓',
    color: '#8A7766',
    isPreset: true,
  });
});

test("takes the group's color until another is chosen", async () => {
  await renderActivities();
  await press('Thêm việc');

  await press('Gia đình', 'radio');

  expect(screen.getByRole('radio', { name: 'Hồng' })).toBeChecked();
});

test('takes a hidden activity off Today', async () => {
  await renderActivities();
  await press(/^Họp, /);
  await press('Ẩn khỏi Hôm nay', 'switch');
  await press('Lưu');

  await press('Hôm nay', 'tab');

  expect(screen.queryByRole('button', { name: /Họp$/ })).toBeNull();
});

test('offers to restore an archived activity of the same name', async () => {
  const { services } = await renderActivities({
    activities: [{ ...PICKUP, archived: true }],
  });
  await press('Thêm việc');
  await press('Gia đình', 'radio');
  await typeText('Tên việc', 'don  con');
  await press('Lưu');

  await press('Khôi phục “Đón con”');

  expect(await findStoredActivity(services, 'Đón con')).toMatchObject({
    id: 'pickup',
    archived: false,
  });
});

test('offers no deletion for a preset', async () => {
  await renderActivities();

  await press(/^Họp, /);

  expect(screen.queryByRole('button', { name: 'Xoá' })).toBeNull();
});

test('deletes a custom activity without entries', async () => {
  await renderActivities({ activities: [PICKUP] });
  await press(/^Đón con, /);
  await press('Xoá');

  await pressInSheet('Xoá việc');

  expect(screen.getByText('Đã xoá “Đón con”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Đón con, / })).toBeNull();
});

test('offers archiving in place of deleting an activity with entries', async () => {
  await renderActivities({
    activities: [PICKUP],
    entries: [{ activityId: 'pickup', start: '08:00', end: '09:00' }],
  });
  await press(/^Đón con, /);
  await press('Xoá');

  await pressInSheet('Lưu trữ việc');

  expect(screen.getByRole('heading', { name: 'Đã lưu trữ' })).toBeOnTheScreen();
});

test('restores an archived activity', async () => {
  await renderActivities({ activities: [{ ...PICKUP, archived: true }] });
  await press(/^Đón con, /);

  await press('Khôi phục');

  expect(screen.queryByRole('heading', { name: 'Đã lưu trữ' })).toBeNull();
});

test('moves an activity up in its group', async () => {
  await renderActivities();
  await press('Sắp xếp');

  await press('Đưa Ăn sáng lên');

  expect(
    screen.getByRole('button', { name: 'Đưa Ăn sáng lên' }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Đưa Ngủ lên' })).toBeEnabled();
});

import { screen } from '@testing-library/react-native';
import { parseTime } from '../support/builders';
import { launchServices } from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  press,
  renderApp,
  reopenApp,
} from '../support/renderApp';

const TOKYO_UTC_OFFSET = 540;

describe('at launch', () => {
  async function renderWithUnopenableDatabase() {
    const app = await launchServices({
      entries: [{ activity: 'Họp', start: '09:00' }],
    });
    app.platform.sqlite.isOpenFailing = true;
    return mountApp(app);
  }

  test('the splash screen hides', async () => {
    const { platform } = await renderApp();

    expect(platform.splashScreen.hide).toHaveBeenCalled();
  });

  test('an unopenable database replaces the splash screen with the error screen', async () => {
    const { platform } = await renderWithUnopenableDatabase();

    expect(screen.getByText('Không đọc được dữ liệu')).toBeOnTheScreen();
    expect(platform.splashScreen.hide).toHaveBeenCalled();
  });

  test('Retry opens the database with its data', async () => {
    const { platform } = await renderWithUnopenableDatabase();
    platform.sqlite.isOpenFailing = false;

    await press('Thử lại');

    expect(screen.getByText('Bắt đầu lúc 09:00')).toBeOnTheScreen();
  });

  test('a newer database asks for an update', async () => {
    const app = await launchServices();
    app.platform.sqlite.query('UPDATE settings SET schema_version = 99');

    await mountApp(app);

    expect(screen.getByText(/Hãy cập nhật Nhịp Ngày/)).toBeOnTheScreen();
  });
});

test('a render error shows a screen whose Retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await launchServices();
  let isRenderFailing = true;
  app.platform.LinearGradient = () => {
    if (isRenderFailing) {
      throw new Error('render failed');
    }
    return null;
  };
  await mountApp(app);
  expect(screen.getByText('Đã có lỗi xảy ra')).toBeOnTheScreen();
  isRenderFailing = false;

  await press('Thử lại');

  expect(screen.getByText('Bạn đang làm gì?')).toBeOnTheScreen();
});

test('the foreground writes the widget snapshot', async () => {
  const { platform } = await renderApp();

  await reopenApp('18:00');

  expect(platform.widgetStore.snapshot.writtenAt).toBe(parseTime('18:00'));
});

test('a failed widget update is reported', async () => {
  const { platform } = await renderApp();
  platform.widgetStore.writeSnapshot.mockRejectedValueOnce(
    new Error('disk full'),
  );

  await press('Họp');

  expect(screen.getByText(/^Chưa cập nhật được widget/)).toBeOnTheScreen();
});

test('a failed refresh is reported', async () => {
  const { platform } = await renderApp();
  platform.sqlite.failMatchingStatement(/COALESCE/);

  await press('Họp');

  expect(screen.getByText('Không tải được dữ liệu mới nhất')).toBeOnTheScreen();
});

describe('the runtime', () => {
  test('does not reload in an unchanged zone', async () => {
    const { platform } = await renderApp();

    await reopenApp('15:00');

    expect(platform.systemTimeZone.reloadRuntime).not.toHaveBeenCalled();
  });

  test('reloads once per zone change', async () => {
    const { platform } = await renderApp();
    platform.systemTimeZone.getUtcOffsetMinutes.mockResolvedValue(
      TOKYO_UTC_OFFSET,
    );

    await reopenApp('15:00');
    await advanceTime(5000);
    await reopenApp('16:00');

    expect(platform.systemTimeZone.reloadRuntime).toHaveBeenCalledTimes(1);
  });

  test('reloads only after an open editor closes', async () => {
    const { platform } = await renderApp();
    await press('Ghi lại việc đã làm');
    platform.systemTimeZone.getUtcOffsetMinutes.mockResolvedValue(
      TOKYO_UTC_OFFSET,
    );
    await reopenApp('15:00');
    expect(platform.systemTimeZone.reloadRuntime).not.toHaveBeenCalled();

    await press('Quay lại');

    expect(platform.systemTimeZone.reloadRuntime).toHaveBeenCalledTimes(1);
  });

  test('reports a failed reload', async () => {
    const { platform } = await renderApp();
    platform.systemTimeZone.getUtcOffsetMinutes.mockResolvedValue(
      TOKYO_UTC_OFFSET,
    );
    platform.systemTimeZone.reloadRuntime.mockRejectedValueOnce(
      new Error('no host'),
    );

    await reopenApp('15:00');

    expect(screen.getByText(/^Chưa cập nhật được múi giờ/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen, within } from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/constants/theme';
import { setAppState, setColorScheme } from '../setup/device';
import {
  describeEntries,
  setClock,
  startServices,
} from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from '../support/renderApp';

const RUNNING_MEETING = { activity: 'Họp', start: '13:30' };

function getCard() {
  return within(screen.getByTestId('running-card'));
}

function getSuggestionLabels() {
  return screen
    .getAllByRole('button', { name: /^Gợi ý: / })
    .map(button => button.props.accessibilityLabel.replace('Gợi ý: ', ''));
}

describe('the running card', () => {
  test('counts each second', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });

    await advanceTime(3000);

    expect(getCard().getByText('01:00:03')).toBeOnTheScreen();
  });

  test('does not count in the background', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });
    await setAppState('background');

    await advanceTime(5000);

    expect(getCard().getByText('01:00:00')).toBeOnTheScreen();
  });

  test('catches up in the foreground', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });
    await setAppState('background');
    setClock('15:00');

    await setAppState('active');

    expect(getCard().getByText('01:30:00')).toBeOnTheScreen();
  });

  test('confirms a stop with its duration', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });

    await press('Dừng');

    expect(getCard().getByText('Đã dừng Họp · 1 giờ')).toBeOnTheScreen();
  });

  test('says that an entry under a minute is discarded', async () => {
    await renderApp();
    await press('Họp');

    await press('Họp');

    expect(getCard().getByText('Dưới 1 phút nên không ghi')).toBeOnTheScreen();
  });

  test('says that a short entry is rounded up', async () => {
    await renderApp();
    await press('Ăn sáng');

    await press('Đi làm');

    expect(
      getCard().getByText('Đã làm tròn “Ăn sáng” thành 1 phút'),
    ).toBeOnTheScreen();
  });

  test('says that a wrong tap is replaced', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });
    await press('Ăn sáng');

    await press('Đi làm');

    expect(
      getCard().getByText('Đã thay “Ăn sáng” vì chưa đến 1 phút'),
    ).toBeOnTheScreen();
  });

  test('opens the running entry', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });

    await press('Họp, Bắt đầu lúc 13:30');

    expect(screen.getByText('Sửa ghi nhận')).toBeOnTheScreen();
  });

  test('confirms an edit in place of a toast', async () => {
    await renderApp({ entries: [RUNNING_MEETING] });
    await press('Họp, Bắt đầu lúc 13:30');
    await typeText('Ghi chú', 'Giao ban');

    await press('Lưu');

    expect(getCard().getByText('Đã lưu thay đổi')).toBeOnTheScreen();
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('is followed by a compact bar once it scrolls away', async () => {
    const { platform } = await renderApp({ entries: [RUNNING_MEETING] });
    const card = screen.getByTestId('running-card');
    fireEvent(card, 'layout', {
      nativeEvent: { layout: { y: 70, height: 176 } },
    });
    fireEvent.scroll(card, { nativeEvent: { contentOffset: { y: 300 } } });

    fireEvent.press(
      within(screen.getByTestId('compact-running-bar')).getByRole('button', {
        name: 'Dừng',
      }),
    );
    await advanceTime();

    expect(describeEntries(platform)).toEqual(['Họp 13:30–14:30']);
  });
});

describe('the suggestions', () => {
  test('follow the hour', async () => {
    await renderApp({ now: '05:59:59' });

    await advanceTime(1000);

    expect(getSuggestionLabels()).toEqual(['Ăn sáng', 'Đi làm', 'Chạy bộ']);
  });

  test('leave out the running activity', async () => {
    await renderApp({ now: '06:00' });

    await press('Gợi ý: Ăn sáng');

    expect(getSuggestionLabels()).toEqual(['Đi làm', 'Chạy bộ', 'Tập thể dục']);
  });

  test('ignore the second tap of a double tap', async () => {
    const { platform } = await renderApp({ now: '06:00' });
    await press('Gợi ý: Ăn sáng');

    await press('Gợi ý: Đi làm');

    expect(describeEntries(platform)).toEqual(['Ăn sáng 06:00–']);
  });

  test('take taps again after 300 ms', async () => {
    await renderApp({ now: '06:00' });
    await press('Gợi ý: Ăn sáng');

    await advanceTime(300);

    expect(screen.getByRole('button', { name: 'Gợi ý: Đi làm' })).toBeEnabled();
  });
});

describe('with the clock set backwards', () => {
  const FUTURE_MEETING = { activity: 'Họp', start: '16:00' };

  test('the timer shows zero', async () => {
    await renderApp({ entries: [FUTURE_MEETING] });

    expect(getCard().getByText('00:00:00')).toBeOnTheScreen();
  });

  test.each([
    ['Bỏ ghi nhận này', []],
    ['Để tiếp tục chạy', ['Họp 16:00–']],
  ])('a stop offers "%s"', async (choice, expectedEntries) => {
    const { platform } = await renderApp({ entries: [FUTURE_MEETING] });
    await press('Dừng');

    await pressInSheet(choice);

    expect(describeEntries(platform)).toEqual(expectedEntries);
  });

  test('a refused start opens the entry that ends in the future', async () => {
    await renderApp({
      entries: [{ activity: 'Họp', start: '14:00', end: '16:00' }],
    });
    await press('Cà phê');
    expect(screen.getByText('Trùng với Họp lúc 14:00')).toBeOnTheScreen();

    await pressInSheet('Mở ghi nhận');

    expect(
      screen.getByRole('button', { name: 'Kết thúc, giờ 16:00' }),
    ).toBeOnTheScreen();
  });
});

test('the date changes at midnight', async () => {
  await renderApp({ now: '23:59:59' });

  await advanceTime(1000);

  expect(screen.getByText('Thứ Sáu, 15 tháng 1')).toBeOnTheScreen();
});

test('the running tile is marked as selected', async () => {
  await renderApp({ entries: [RUNNING_MEETING] });

  expect(screen.getByLabelText('Họp')).toBeSelected();
});

test('a collapsed group stays collapsed on the next launch', async () => {
  const { platform } = await renderApp();
  await press('Công việc');
  screen.unmount();

  await mountApp({ platform, services: startServices(platform) });

  expect(screen.getByRole('button', { name: 'Công việc' })).toBeCollapsed();
  expect(screen.queryByLabelText('Họp')).toBeNull();
});

test('a failed tap says so', async () => {
  const { platform } = await renderApp();
  platform.sqlite.failMatchingStatement(/INSERT INTO entries/);

  await press('Họp');

  expect(
    screen.getByText('Không lưu được, dữ liệu vẫn như cũ. Hãy thử lại.'),
  ).toBeOnTheScreen();
});

test('text follows the dark theme', async () => {
  await renderApp();

  setColorScheme('dark');

  expect(screen.getByRole('heading', { name: 'Hôm nay' })).toHaveStyle({
    color: DARK_COLORS.text.toLowerCase(),
  });
});

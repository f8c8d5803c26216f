import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  nativeDatePicker,
  nativeTimePicker,
} from '../fakes/nativeModules/nativeDateTimePicker';
import { describePlatform } from '../setup/describePlatform';
import { setColorScheme } from '../setup/device';
import DateTimePicker from '../../src/platform/DateTimePicker';

const VALUE = Date.parse('2026-03-04T09:00:40+07:00');
const PICKED_VALUE = Date.parse('2026-03-04T10:30:00+07:00');
const MAXIMUM_VALUE = Date.parse('2026-03-05T12:00:00+07:00');

let events;

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="time"
      value={VALUE}
      maximumValue={MAXIMUM_VALUE}
      onChange={value => events.push(['change', value])}
      onClose={() => events.push(['close'])}
      {...props}
    />
  );
}

beforeEach(() => {
  events = [];
});

describePlatform('ios', () => {
  test('renders a centered Vietnamese spinner', () => {
    render(buildPicker());

    expect(screen.root.props).toMatchObject({
      mode: 'time',
      date: VALUE,
      displayIOS: 'spinner',
      locale: 'vi-VN',
    });
    expect(screen.root).toHaveStyle({ alignSelf: 'center' });
  });

  test('follows the color scheme', () => {
    render(buildPicker());

    setColorScheme('dark');

    expect(screen.root).toHaveProp('themeVariant', 'dark');
  });

  test.each([
    ['date', MAXIMUM_VALUE],
    ['time', undefined],
  ])('in %s mode has the maximum %s', (mode, maximumDate) => {
    render(buildPicker({ mode }));

    expect(screen.root.props.maximumDate).toBe(maximumDate);
  });

  test('reports a spin and stays open', () => {
    render(buildPicker());

    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: PICKED_VALUE },
    });

    expect(events).toEqual([['change', PICKED_VALUE]]);
  });
});

describePlatform('android', () => {
  let resolveDialog;

  const finishDialog = result => act(async () => resolveDialog(result));

  beforeEach(() => {
    for (const nativePicker of [nativeDatePicker, nativeTimePicker]) {
      nativePicker.dismiss.mockReset();
      nativePicker.open.mockReset().mockImplementation(
        () =>
          new Promise(resolve => {
            resolveDialog = resolve;
          }),
      );
    }
  });

  test('opens a 24-hour dialog once, whatever props change', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: PICKED_VALUE }));

    expect(nativeTimePicker.open.mock.calls).toMatchObject([
      [{ value: VALUE, is24Hour: true }],
    ]);
  });

  test('limits the date dialog to maximumValue', () => {
    render(buildPicker({ mode: 'date' }));

    expect(nativeDatePicker.open.mock.calls).toMatchObject([
      [{ value: VALUE, maximumDate: MAXIMUM_VALUE }],
    ]);
  });

  test('calls onChange, then onClose, on confirmation', async () => {
    render(buildPicker());

    await finishDialog({ action: 'timeSetAction', timestamp: PICKED_VALUE });

    expect(events).toEqual([['change', PICKED_VALUE], ['close']]);
  });

  test('calls the onChange of the latest render', async () => {
    const onChange = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({ onChange }));

    await finishDialog({ action: 'timeSetAction', timestamp: PICKED_VALUE });

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  });

  test('calls only onClose on dismissal', async () => {
    render(buildPicker());

    await finishDialog({ action: 'dismissedAction' });

    expect(events).toEqual([['close']]);
  });

  test('calls onClose when the dialog cannot open', async () => {
    nativeTimePicker.open.mockRejectedValue(new Error('no activity'));

    render(buildPicker());
    await act(async () => {});

    expect(events).toEqual([['close']]);
  });

  test('dismisses the dialog on unmount without calling onClose', async () => {
    render(buildPicker());

    screen.unmount();
    await finishDialog({ action: 'dismissedAction' });

    expect(nativeTimePicker.dismiss).toHaveBeenCalledTimes(1);
    expect(events).toEqual([]);
  });
});

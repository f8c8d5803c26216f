import {
  combineDateAndTime,
  keepUnchangedTime,
  resolveTimeInBounds,
} from '../../src/domain/pickedTime';
import { parseTime } from '../support/builders';

function resolveTime(picked, current, minimum, maximum) {
  return resolveTimeInBounds(parseTime(picked), parseTime(current), {
    minimum: parseTime(minimum),
    maximum: parseTime(maximum),
  });
}

test('combines a date and a time at second 0', () => {
  expect(
    combineDateAndTime(parseTime('2026-12-31 01:02:03'), parseTime('09:30:45')),
  ).toBe(parseTime('2026-12-31 09:30'));
});

test('keeps the milliseconds of a time whose minute is picked again', () => {
  expect(keepUnchangedTime(parseTime('09:00'), parseTime('09:00:40.123'))).toBe(
    parseTime('09:00:40.123'),
  );
});

test('places a time after midnight on the second day of the bounds', () => {
  expect(
    resolveTime(
      '2027-01-13 02:00',
      '2027-01-13 23:00',
      '2027-01-13 22:30',
      '06:00',
    ),
  ).toEqual({ time: parseTime('02:00'), isClamped: false });
});

test('reads 00:00 as the end of a day that the bounds reach', () => {
  expect(resolveTime('00:00', '23:00', '22:00', '2027-01-15 00:00').time).toBe(
    parseTime('2027-01-15 00:00'),
  );
});

test('takes the occurrence nearest to the current time', () => {
  expect(resolveTime('09:00', '08:30', '2027-01-13 08:00', '12:00').time).toBe(
    parseTime('09:00'),
  );
});

test('clamps a time outside the bounds', () => {
  expect(resolveTime('12:00', '09:30', '09:00', '10:00')).toEqual({
    time: parseTime('10:00'),
    isClamped: true,
  });
});

test('accepts the minute of a bound that has seconds', () => {
  expect(resolveTime('09:00', '09:30', '09:00:40', '10:00')).toEqual({
    time: parseTime('09:00:40'),
    isClamped: false,
  });
});

import { getSplitBounds } from '../../src/domain/split';
import { parseRange, parseTime } from '../support/builders';

const now = parseTime('12:00:30');

test('offers only 09:02 for 09:00:40–09:03:10', () => {
  expect(getSplitBounds(parseRange('09:00:40', '09:03:10'), now)).toEqual({
    minimum: parseTime('09:02'),
    maximum: parseTime('09:02'),
  });
});

test('offers nothing when no whole minute leaves 60 s on both sides', () => {
  expect(getSplitBounds(parseRange('09:00:40', '09:02:50'), now)).toBeNull();
});

test('offers a running entry the minutes until one minute before now', () => {
  expect(getSplitBounds(parseRange('09:00'), now).maximum).toBe(
    parseTime('11:59'),
  );
});

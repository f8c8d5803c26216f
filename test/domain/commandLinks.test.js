import {
  buildStartLink,
  parseCommandLink,
} from '../../src/domain/commandLinks';

test('round-trips an id with reserved characters', () => {
  expect(parseCommandLink(buildStartLink('a/b?c#đ %'))).toEqual({
    type: 'start',
    activityId: 'a/b?c#đ %',
    source: 'widget',
  });
});

test('parses the stop link', () => {
  expect(parseCommandLink('nhipngay://stop').type).toBe('stop');
});

test.each(['nhipngay://delete', 'nhipngay://start/%E0%A4%A', 'other://stop'])(
  'rejects %s',
  url => {
    expect(parseCommandLink(url)).toBeNull();
  },
);

import { ACTIVITY_ICONS } from '../../src/constants/activityIcons';
import { GROUPS } from '../../src/constants/groups';
import { PRESET_ACTIVITIES } from '../../src/constants/presetActivities';

test.each(GROUPS)('has five presets in %s', group => {
  expect(
    PRESET_ACTIVITIES.filter(preset => preset.group === group),
  ).toHaveLength(5);
});

test('has at least four presets for every hour', () => {
  const sparseHours = [...Array(24).keys()].filter(
    hour =>
      PRESET_ACTIVITIES.filter(preset => preset.defaultHours.includes(hour))
        .length < 4,
  );

  expect(sparseHours).toEqual([]);
});

test('offers every preset icon in the editor', () => {
  expect(ACTIVITY_ICONS).toEqual(
    expect.arrayContaining(PRESET_ACTIVITIES.map(preset => preset.icon)),
  );
});

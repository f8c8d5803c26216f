import { formatError } from '../../src/localization/formatError';
import { getPreset } from '../support/builders';
import { getRejection } from '../support/commands';
import { describeEntries, launchServices } from '../support/launchServices';

const PICKUP = { id: 'pickup', name: 'Đón con', group: 'family' };

function createActivity(services, name, group = 'family') {
  return services.activities.create({
    name,
    group,
    icon: '🎒',
    color: '#E5557C',
  });
}

async function listNames(services, group) {
  const activities = await services.activities.list();
  return activities
    .filter(activity => activity.group === group)
    .map(activity => activity.name);
}

test('stores a name trimmed, with single spaces, in NFC, last in its group', async () => {
  const { services } = await launchServices();

  await createActivity(services, '  Đón   con '.normalize('NFD'));

  expect((await listNames(services, 'family')).at(-1)).toBe('Đón con');
});

test.each([
  ['   ', 'Hãy nhập tên việc'],
  ['a'.repeat(41), 'Tên việc dài tối đa 40 ký tự'],
  ['don  con', 'Nhóm này đã có việc “Đón con”'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  const { services } = await launchServices({ activities: [PICKUP] });

  expect(formatError(await getRejection(createActivity(services, name)))).toBe(
    expectedMessage,
  );
});

test('accepts a name of 40 code points', async () => {
  const { services } = await launchServices();

  await createActivity(services, '🎒'.repeat(40));

  expect(await listNames(services, 'family')).toContain('🎒'.repeat(40));
});

test('accepts the same name in another group', async () => {
  const { services } = await launchServices({ activities: [PICKUP] });

  await createActivity(services, 'Đón con', 'life');

  expect(await listNames(services, 'life')).toContain('Đón con');
});

test('checks the name again when regrouping', async () => {
  const { services } = await launchServices({
    activities: [{ ...PICKUP, name: 'hop' }],
  });

  await expect(
    services.activities.update({ id: 'pickup', fields: { group: 'work' } }),
  ).rejects.toMatchObject({ code: 'duplicateName' });
});

test('sets updatedAt only on an edited preset', async () => {
  const { services } = await launchServices();

  await services.activities.update({
    id: getPreset('Ngủ').id,
    fields: { name: 'Ngủ nghỉ' },
  });

  const [edited, untouched] = await services.activities.list();
  expect([edited.updatedAt, untouched.updatedAt]).toEqual([Date.now(), 0]);
});

test.each([{ hidden: true }, { archived: true }])(
  'keeps the timer running after %j',
  async fields => {
    const { platform, services } = await launchServices({
      activities: [PICKUP],
      entries: [{ activityId: 'pickup', start: '09:00' }],
    });

    await services.activities.update({ id: 'pickup', fields });

    expect(describeEntries(platform)).toEqual(['Đón con 09:00–']);
  },
);

test('refuses to delete a preset', async () => {
  const { services } = await launchServices();

  await expect(
    services.activities.remove(getPreset('Ngủ').id),
  ).rejects.toMatchObject({ code: 'presetNotDeletable' });
});

test('refuses to delete an activity with entries', async () => {
  const { services } = await launchServices({
    activities: [PICKUP],
    entries: [{ activityId: 'pickup', start: '09:00' }],
  });

  await expect(services.activities.remove('pickup')).rejects.toMatchObject({
    code: 'activityHasEntries',
  });
});

test('moves an activity past a sibling with an equal sortOrder', async () => {
  const { services } = await launchServices({
    activities: [{ name: 'A' }, { name: 'B' }],
  });

  await services.activities.move({ id: 'activity-B', offset: -1 });

  expect((await listNames(services, 'family')).slice(-2)).toEqual(['B', 'A']);
});

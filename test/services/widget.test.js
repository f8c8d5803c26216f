import { getPreset, parseTime } from '../support/builders';
import { tapTile } from '../support/commands';
import { describeEntries, launchServices } from '../support/launchServices';

const RUNNING_MEETING = { id: 'meeting', activity: 'Họp', start: '09:00' };

/** Lets the publishing that a commit began finish, without asking for another. */
function waitForPublishing() {
  return jest.advanceTimersByTimeAsync(0);
}

function getNames(suggestions) {
  return suggestions.map(suggestion => suggestion.name);
}

test('a tap writes the running activity', async () => {
  const { platform, services } = await launchServices();

  await tapTile(services, 'Họp', '09:00');
  await waitForPublishing();

  expect(platform.widgetStore.snapshot).toMatchObject({
    runningName: 'Họp',
    runningStartAt: parseTime('09:00'),
    writtenAt: parseTime('09:00'),
  });
});

test("a snapshot written at 07:00 holds noon's suggestions", async () => {
  const { platform, services } = await launchServices({ now: '07:00' });

  await services.status.publish();

  const { suggestions, suggestionsByHour } = platform.widgetStore.snapshot;
  expect(getNames(suggestions)).toEqual(['Ăn sáng', 'Đi làm']);
  expect(getNames(suggestionsByHour[12])).toEqual(['Ngủ', 'Ăn trưa']);
});

test('an edit writes the new start', async () => {
  const { platform, services } = await launchServices({
    entries: [RUNNING_MEETING],
  });

  await services.entries.save({
    id: 'meeting',
    fields: { startAt: parseTime('08:00') },
  });
  await waitForPublishing();

  expect(platform.widgetStore.snapshot.runningStartAt).toBe(parseTime('08:00'));
});

test('a rename writes the new name', async () => {
  const { platform, services } = await launchServices({
    entries: [RUNNING_MEETING],
  });

  await services.activities.update({
    id: getPreset('Họp').id,
    fields: { name: 'Họp nhóm' },
  });
  await waitForPublishing();

  expect(platform.widgetStore.snapshot.runningName).toBe('Họp nhóm');
});

test('hiding an activity removes its suggestion', async () => {
  const { platform, services } = await launchServices({ now: '07:00' });

  await services.activities.update({
    id: getPreset('Ăn sáng').id,
    fields: { hidden: true },
  });
  await waitForPublishing();

  expect(getNames(platform.widgetStore.snapshot.suggestions)).toEqual([
    'Đi làm',
    'Cà phê',
  ]);
});

test('a failed snapshot write does not fail the tap', async () => {
  const { platform, services } = await launchServices();
  platform.widgetStore.writeSnapshot.mockRejectedValue(new Error('disk full'));

  await tapTile(services, 'Họp', '09:00');
  await waitForPublishing();

  expect(describeEntries(platform)).toEqual(['Họp 09:00–']);
});

test('the next change writes again after a failure', async () => {
  const { platform, services } = await launchServices();
  platform.widgetStore.writeSnapshot.mockRejectedValueOnce(
    new Error('disk full'),
  );
  await tapTile(services, 'Họp', '09:00');
  await waitForPublishing();

  await tapTile(services, 'Cà phê', '10:00');
  await waitForPublishing();

  expect(platform.widgetStore.snapshot.runningName).toBe('Cà phê');
});

test('the last snapshot after rapid taps shows the last tap', async () => {
  const { platform, services } = await launchServices();

  await Promise.all(
    ['Họp', 'Cà phê', 'Nấu ăn'].map(name => tapTile(services, name)),
  );
  await waitForPublishing();

  expect(platform.widgetStore.snapshot.runningName).toBe('Nấu ăn');
});

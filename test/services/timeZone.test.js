import { tapTile } from '../support/commands';
import { describeEntries, launchServices } from '../support/launchServices';

test('a reload waits for a tap that is being written', async () => {
  const { platform, services } = await launchServices();
  platform.systemTimeZone.getUtcOffsetMinutes.mockResolvedValue(540);
  let entriesAtReload;
  platform.systemTimeZone.reloadRuntime.mockImplementation(async () => {
    entriesAtReload = describeEntries(platform);
  });
  const unsubscribe = services.subscribeToCommits(() => {
    unsubscribe();
    tapTile(services, 'Họp');
  });

  services.timeZone.synchronizeZone();
  await jest.runAllTimersAsync();

  expect(entriesAtReload).toEqual(['Họp 14:30–']);
});

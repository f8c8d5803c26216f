import { createDatabase } from '../database/database';
import { createActivityService } from './activityService';
import { createEntryService } from './entryService';
import { createEntryWriter } from './entryWriter';
import { createLoggingService } from './loggingService';
import { createRunningNotificationService } from './runningNotificationService';
import { createSettingsService } from './settingsService';
import { createStatusPublisher } from './statusPublisher';
import { createStore } from './store';
import { createSuggestionService } from './suggestionService';
import { createTimeZoneService } from './timeZoneService';

/** Call once per runtime: the services share one connection and one mutex. It does no I/O. */
export function createServices(platform) {
  const store = createStore(createDatabase(platform.databaseDriver));
  const entryWriter = createEntryWriter(store);
  const logging = createLoggingService(store, entryWriter);
  const suggestions = createSuggestionService(store);
  const runningNotification = createRunningNotificationService({
    store,
    platform,
    logging,
    publishStatus: () => status.publish(),
  });
  const status = createStatusPublisher(store, suggestions, [
    ({ snapshot }) => platform.widgetStore.writeSnapshot(snapshot),
    runningNotification.showStatus,
  ]);

  return {
    subscribeToCommits: store.subscribe,
    activities: createActivityService(store),
    entries: createEntryService(store, entryWriter),
    logging,
    runningNotification,
    settings: createSettingsService(store),
    status,
    suggestions,
    timeZone: createTimeZoneService(store, platform.systemTimeZone),
  };
}

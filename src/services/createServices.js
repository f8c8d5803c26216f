import { createDatabase } from '../database/database';
import { createActivityService } from './activityService';
import { createDeletionService } from './deletionService';
import { createEntryService } from './entryService';
import { createEntryWriter } from './entryWriter';
import { createExportService } from './exportService';
import { createImportService } from './importService';
import { createLoggingService } from './loggingService';
import { createReminderScheduler } from './reminderScheduler';
import { createReminderService } from './reminderService';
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
  const scheduler = createReminderScheduler(store, platform.notifier);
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
    deletion: createDeletionService({ store, platform, scheduler, status }),
    entries: createEntryService(store, entryWriter),
    exports: createExportService(store, platform),
    imports: createImportService({ store, platform, scheduler }),
    logging,
    reminders: createReminderService(store, platform.notifier, scheduler),
    runningNotification,
    settings: createSettingsService(store),
    status,
    suggestions,
    timeZone: createTimeZoneService(store, platform.systemTimeZone),
  };
}

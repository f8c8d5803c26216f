import { Mutex } from 'async-mutex';
import { listActivities } from '../database/activityRepository';
import { getDeviceState } from '../database/deviceStateRepository';
import { listLatestEntries } from '../database/entryRepository';
import { findRunningEntry } from '../domain/entries';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { createEmitter } from './emitter';
import { isLogCommit } from './store';

/**
 * Hands { snapshot, deviceState } to each of outputs (the widget, the running notification) after
 * every change to the log. A failure never fails the write: the next change publishes again.
 */
export function createStatusPublisher(store, suggestions, outputs) {
  const mutex = new Mutex();
  const failures = createEmitter();
  let queuedRun = null;
  let isFailing = false;

  async function readStatus() {
    const startCounts = await suggestions.getStartCounts();
    return store.read(async connection => ({
      snapshot: buildWidgetSnapshot({
        runningEntry: findRunningEntry(await listLatestEntries(connection)),
        activities: await listActivities(connection),
        startCounts,
        now: Date.now(),
      }),
      deviceState: await getDeviceState(connection),
    }));
  }

  async function publishStatus() {
    queuedRun = null;
    const status = readStatus();
    const results = await Promise.allSettled(
      outputs.map(output => status.then(output)),
    );
    const wasFailing = isFailing;
    isFailing = results.some(result => result.status === 'rejected');
    if (isFailing && !wasFailing) {
      failures.emit();
    }
  }

  /** Never rejects. Calls that arrive while a run is queued share it. */
  function publish() {
    queuedRun ??= mutex.runExclusive(publishStatus);
    return queuedRun;
  }

  store.subscribe(commit => {
    if (isLogCommit(commit)) {
      publish();
    }
  });

  return {
    publish,
    /** listener is called once when publishing begins to fail. */
    subscribeToFailures: failures.subscribe,
  };
}

import { getDeviceState } from '../database/deviceStateRepository';
import { getUtcOffset } from '../domain/periods';
import { writeDeviceState } from './store';

const RELOAD_TIMEOUT_MS = 3000;

/** Hermes caches the time zone until its runtime restarts, so a zone change needs a reload. */
export function createTimeZoneService(store, systemTimeZone) {
  let lockCount = 0;
  let isReloadDeferred = false;

  function storeReloadedOffset(utcOffset) {
    return writeDeviceState(store, 'reloadedUtcOffset', utcOffset);
  }

  /** Holds the database from the last queued write until the runtime stops, so that no transaction is cut off. */
  function reloadBetweenWrites() {
    return store.read(async () => {
      await systemTimeZone.reloadRuntime();
      await new Promise(resolve => setTimeout(resolve, RELOAD_TIMEOUT_MS));
    });
  }

  /** Reloads the runtime if its UTC offset is not the system's: once per change, and not while locked. */
  async function synchronizeZone() {
    const systemOffset = await systemTimeZone.getUtcOffsetMinutes();
    const { reloadedUtcOffset } = await store.read(getDeviceState);
    const isStale = systemOffset !== getUtcOffset(Date.now());
    if (!isStale) {
      if (reloadedUtcOffset !== null) {
        await storeReloadedOffset(null);
      }
      return;
    }
    isReloadDeferred = lockCount > 0;
    if (!isReloadDeferred && reloadedUtcOffset !== systemOffset) {
      await storeReloadedOffset(systemOffset);
      await reloadBetweenWrites();
    }
  }

  /** Defers reloads until the returned async function is called. */
  function lockReload() {
    lockCount += 1;
    return async () => {
      lockCount -= 1;
      if (lockCount === 0 && isReloadDeferred) {
        await synchronizeZone();
      }
    };
  }

  return { synchronizeZone, lockReload };
}

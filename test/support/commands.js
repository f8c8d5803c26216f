import { getPreset } from './builders';
import { setClock } from './launchServices';

/** Taps the tile of the preset named name, at time if given. */
export function tapTile(services, name, time) {
  if (time) {
    setClock(time);
  }
  return services.logging.runCommand({
    type: 'toggle',
    activityId: getPreset(name).id,
    source: 'tap',
  });
}

/** Resolves to the error with which promise rejects. */
export function getRejection(promise) {
  return promise.then(
    () => Promise.reject(new Error('Expected the promise to reject')),
    error => error,
  );
}

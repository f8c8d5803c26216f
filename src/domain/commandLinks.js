export const URL_SCHEME = 'nhipngay';
export const STOP_LINK = `${URL_SCHEME}://stop`;
const START_LINK_PREFIX = `${URL_SCHEME}://start/`;

export function buildStartLink(activityId) {
  return START_LINK_PREFIX + encodeURIComponent(activityId);
}

/** Returns the logging command that url stands for, or null for any other URL. */
export function parseCommandLink(url) {
  if (url === STOP_LINK) {
    return { type: 'stop', source: 'widget' };
  }
  if (!url.startsWith(START_LINK_PREFIX)) {
    return null;
  }
  try {
    const activityId = decodeURIComponent(url.slice(START_LINK_PREFIX.length));
    return { type: 'start', activityId, source: 'widget' };
  } catch {
    return null;
  }
}

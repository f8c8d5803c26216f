/**
 * What a phone's operating system would hold. It lives in localStorage, so it survives a reload,
 * and a write in the app's iframe raises a storage event in the host page.
 */
export function readDeviceState(key) {
  return JSON.parse(localStorage.getItem(key));
}

export function writeDeviceState(key, value) {
  localStorage.setItem(key, JSON.stringify(value));
}

export function clearDeviceState() {
  localStorage.clear();
}

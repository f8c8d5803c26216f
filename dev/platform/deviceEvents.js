/** Subscribes to { type, value } messages, which the host page and tests post to the app's window. */
export function subscribeToDeviceEvent(type, listener) {
  function handleMessage({ origin, data }) {
    if (origin === window.location.origin && data?.type === type) {
      listener(data.value);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

export function createFakeDeepLinks() {
  const listeners = new Set();
  let initialUrl = null;

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (initialUrl) {
        const url = initialUrl;
        initialUrl = null;
        // Linking.getInitialURL is asynchronous.
        Promise.resolve(url).then(listener);
      }
      return () => {
        listeners.delete(listener);
      };
    },

    /** Delivers url to the listeners or, without any, to the next one that subscribes. */
    async open(url) {
      if (listeners.size === 0) {
        initialUrl = url;
      }
      await Promise.all([...listeners].map(listener => listener(url)));
    },
  };
}

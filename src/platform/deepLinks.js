import { Linking, NativeModules } from 'react-native';

let listeners = [];
// Holds the links that the native module returns after the last listener has unsubscribed.
const undeliveredUrls = [];

async function deliverPendingLinks() {
  const urls = await NativeModules.NhipNgayModule.consumePendingLinks();
  undeliveredUrls.push(...urls);
  while (listeners.length > 0 && undeliveredUrls.length > 0) {
    // A new Android activity can mount before the previous one unmounts.
    const newestListener = listeners.at(-1);
    newestListener(undeliveredUrls.shift());
  }
}

export const deepLinks = {
  /**
   * Calls listener(url) once for the launch link and once for each later link, and onError(error)
   * if the links cannot be read.
   * Returns the function that unsubscribes.
   *
   * Linking.getInitialURL repeats the launch link, and the url event is lost while the runtime
   * starts. The native module therefore queues every link, and the event only signals a new one.
   */
  subscribe(listener, onError) {
    const deliverLinks = () => deliverPendingLinks().catch(onError);
    listeners.push(listener);
    const subscription = Linking.addEventListener('url', deliverLinks);
    deliverLinks();
    return () => {
      subscription.remove();
      listeners = listeners.filter(candidate => candidate !== listener);
    };
  },
};

import { Platform } from 'react-native';

export function createFakeRunningNotifier() {
  let handleAction = null;

  const runningNotifier = {
    isSupported: Platform.OS === 'android',
    /** The { title, body, startAt, actions } on display, or null. */
    notification: null,

    show: jest.fn(async notification => {
      runningNotifier.notification = notification;
    }),

    hide: jest.fn(async () => {
      runningNotifier.notification = null;
    }),

    registerActionHandler(handler) {
      handleAction = handler;
    },

    /** Resolves when the registered handler has finished. */
    async pressAction(actionId) {
      await handleAction(actionId);
    },
  };
  return runningNotifier;
}

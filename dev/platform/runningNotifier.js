import { writeDeviceState } from '../deviceState';
import { subscribeToDeviceEvent } from './deviceEvents';

export const runningNotifier = {
  isSupported: true,
  show: async notification =>
    writeDeviceState('runningNotification', notification),
  hide: async () => writeDeviceState('runningNotification', null),
  registerActionHandler: handleAction =>
    subscribeToDeviceEvent('notificationAction', handleAction),
};

import { subscribeToDeviceEvent } from './deviceEvents';

export const deepLinks = {
  subscribe: listener => subscribeToDeviceEvent('deepLink', listener),
};

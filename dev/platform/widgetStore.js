import { writeDeviceState } from '../deviceState';

export const widgetStore = {
  writeSnapshot: async snapshot => writeDeviceState('widgetSnapshot', snapshot),
};

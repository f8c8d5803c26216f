import { NativeModules } from 'react-native';

export const widgetStore = {
  /** Stores snapshot where the widgets read it, and reloads them. */
  writeSnapshot(snapshot) {
    const json = JSON.stringify(snapshot);
    return NativeModules.NhipNgayModule.writeWidgetSnapshot(json);
  },
};

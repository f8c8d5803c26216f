import { Linking } from 'react-native';

export const systemSettings = {
  openAppSettings() {
    return Linking.openSettings();
  },
};

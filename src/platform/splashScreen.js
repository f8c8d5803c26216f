import BootSplash from 'react-native-bootsplash';

export const splashScreen = {
  hide() {
    return BootSplash.hide({ fade: true });
  },
};

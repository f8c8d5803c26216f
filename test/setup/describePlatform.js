import { Platform } from 'react-native';

/** Declares the tests only in the project of platformName, so that the other reports no skips. */
export function describePlatform(platformName, declareTests) {
  if (Platform.OS === platformName) {
    describe(`on ${platformName}`, declareTests);
  }
}

import {
  getDeviceState,
  setDeviceState,
} from '../database/deviceStateRepository';
import {
  getSettings,
  setOnboardingDone,
  setWeekStart,
} from '../database/settingsRepository';
import { toggleItem } from '../domain/lists';

export function createSettingsService(store) {
  return {
    get: () => store.read(getSettings),
    getDeviceState: () => store.read(getDeviceState),
    completeOnboarding: () => store.write(['settings'], setOnboardingDone),
    setWeekStart: weekStartsOn =>
      store.write(['settings'], connection =>
        setWeekStart(connection, weekStartsOn),
      ),

    toggleGroup: group =>
      store.write(['deviceState'], async connection => {
        const { collapsedGroups } = await getDeviceState(connection);
        const nextGroups = toggleItem(collapsedGroups, group);
        await setDeviceState(connection, 'collapsedGroups', nextGroups);
      }),
  };
}

import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { showErrorToast } from '../../../components/toasts';
import { useRunCommand } from '../../../context/CommandContext';
import { useServices } from '../../../context/ServicesContext';
import { isForgotten } from '../../../domain/forgottenTimer';
import {
  useActivityLookup,
  useDeviceState,
  useRunningEntry,
} from '../../../hooks/coreQueries';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../localization/i18n';

export default function ForgottenTimerBanner() {
  const services = useServices();
  const runCommand = useRunCommand();
  const getActivity = useActivityLookup();
  const runningEntry = useRunningEntry();

  if (!isForgotten(runningEntry, useDeviceState(), useNow())) {
    return null;
  }
  return (
    <View className="gap-3 rounded-card bg-warning-surface p-4">
      <View className="flex-row items-center gap-3">
        <Icon icon={faHourglassHalf} size={22} tone="warning" />
        <View className="flex-1">
          <AppText weight="bold">
            {t('forgottenTimer.title', {
              name: getActivity(runningEntry.activityId).name,
            })}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {t('forgottenTimer.body')}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        {/* Stopping a forgotten timer asks for its end time. */}
        <Button
          label={t('forgottenTimer.endAt')}
          variant="warning"
          size="medium"
          className="flex-1"
          onPress={() => runCommand({ type: 'stop' })}
        />
        <Button
          label={t('forgottenTimer.dismiss')}
          variant="warningText"
          size="medium"
          className="flex-1"
          onPress={() =>
            services.logging
              .dismissForgottenTimer(runningEntry.id)
              .catch(showErrorToast)
          }
        />
      </View>
    </View>
  );
}

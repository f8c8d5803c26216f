import ListCard from '../../../components/ListCard';
import Section from '../../../components/Section';
import { RUNNING_CHANNEL_ID } from '../../../constants/notificationChannels';
import { usePlatform } from '../../../context/PlatformContext';
import { useDeviceState } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';
import PermissionWarning from './PermissionWarning';
import RunningNotificationRow from './RunningNotificationRow';
import WeekStartRow from './WeekStartRow';

export default function GeneralSection() {
  const { isSupported } = usePlatform().runningNotifier;
  const { isRunningNotificationEnabled } = useDeviceState();

  return (
    <Section label={t('settings.general')}>
      <ListCard>
        <WeekStartRow />
        {isSupported && (
          <RunningNotificationRow isOn={isRunningNotificationEnabled} />
        )}
      </ListCard>
      {isSupported && isRunningNotificationEnabled && (
        <PermissionWarning
          channelId={RUNNING_CHANNEL_ID}
          blockedMessage={t('settings.runningNotificationBlocked')}
        />
      )}
    </Section>
  );
}

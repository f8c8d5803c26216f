import { RUNNING_CHANNEL_ID } from '../constants/notificationChannels';
import { RuleError } from '../domain/RuleError';
import {
  STOP_LINK,
  buildStartLink,
  parseCommandLink,
} from '../domain/commandLinks';
import { formatTime } from '../localization/formatDates';
import { t } from '../localization/i18n';
import { createEmitter } from './emitter';
import { writeDeviceState } from './store';

/** Android's ongoing notification. Its action ids are command links. */
export function createRunningNotificationService({
  store,
  platform,
  logging,
  publishStatus,
}) {
  const { notifier, runningNotifier } = platform;
  const failures = createEmitter();
  let actionError = null;

  // Opening the app commits too, so the error lasts until the user has seen it or logged again.
  store.subscribe(() => {
    if (actionError) {
      actionError = null;
      publishStatus();
    }
  });

  function getBody({ runningStartAt }) {
    if (!actionError) {
      return t('running.startedAt', { time: formatTime(runningStartAt) });
    }
    return actionError.code === 'forgottenTimer'
      ? t('notifications.askEndTime')
      : t('notifications.actionFailed');
  }

  async function showStatus({ snapshot, deviceState }) {
    if (!runningNotifier.isSupported) {
      return;
    }
    if (
      !deviceState.isRunningNotificationEnabled ||
      snapshot.runningStartAt === null
    ) {
      await runningNotifier.hide();
      return;
    }
    await runningNotifier.show({
      title: snapshot.runningName,
      body: getBody(snapshot),
      startAt: snapshot.runningStartAt,
      actions: [
        { id: STOP_LINK, title: t('running.stop') },
        ...snapshot.suggestions.map(({ activityId, icon, name }) => ({
          id: buildStartLink(activityId),
          title: `${icon} ${name}`,
        })),
      ],
    });
  }

  async function setEnabled(isEnabled) {
    if (isEnabled && !(await notifier.requestPermission(RUNNING_CHANNEL_ID))) {
      throw new RuleError('notificationsDenied');
    }
    await writeDeviceState(store, 'isRunningNotificationEnabled', isEnabled);
    await publishStatus();
  }

  /** Runs with or without a screen. Android may end the process once the promise settles. */
  async function handleAction(actionId) {
    try {
      await logging.runCommand(parseCommandLink(actionId));
    } catch (error) {
      actionError = error;
      failures.emit(error);
    }
    await publishStatus();
  }

  /** listener gets the error of each failed action, also of one that failed before the app opened. */
  function subscribeToFailures(listener) {
    if (actionError) {
      listener(actionError);
    }
    return failures.subscribe(listener);
  }

  return { showStatus, setEnabled, handleAction, subscribeToFailures };
}

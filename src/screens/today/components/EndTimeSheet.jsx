import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import Sheet from '../../../components/Sheet';
import TimeFieldRow from '../../../components/TimeFieldRow';
import { useServices } from '../../../context/ServicesContext';
import { getDefaultEndTime } from '../../../domain/forgottenTimer';
import { getClockDuration } from '../../../domain/minutes';
import { useActivityLookup, useDeviceState } from '../../../hooks/coreQueries';
import {
  formatShortDate,
  formatTime,
  formatTimeWithDay,
} from '../../../localization/formatDates';
import { formatDuration } from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';

/** Asks when a forgotten timer ended, then runs nextCommand if the user was switching. */
export default function EndTimeSheet({ runningEntry, nextCommand, onClose }) {
  const services = useServices();
  const getActivity = useActivityLookup();
  const sheetRef = useRef(null);
  const [now] = useState(Date.now);
  const [endAt, setEndAt] = useState(
    getDefaultEndTime(runningEntry, useDeviceState()),
  );
  const stop = useMutation({
    mutationFn: services.logging.stopAt,
    onSuccess: () => sheetRef.current.close(),
  });

  const durationMs = getClockDuration({ ...runningEntry, endAt });
  const endField = {
    label:
      durationMs > 0
        ? t('forgottenTimer.endAfter', { duration: formatDuration(durationMs) })
        : t('entry.end'),
    value: endAt,
    timeText: formatTime(endAt),
    dateText: formatShortDate(endAt, now),
    isInvalid: stop.isError,
    onChange(pickedAt) {
      stop.reset();
      setEndAt(pickedAt);
    },
  };

  return (
    <Sheet
      ref={sheetRef}
      title={t('forgottenTimer.sheetTitle')}
      subtitle={t('forgottenTimer.sheetSubtitle', {
        name: getActivity(runningEntry.activityId).name,
        time: formatTimeWithDay(runningEntry.startAt, now),
      })}
      hasDragControls
      onClose={onClose}
      footer={
        <>
          <ErrorMessage error={stop.error} />
          <Button
            label={
              nextCommand
                ? t('forgottenTimer.confirmAndStart', {
                    name: getActivity(nextCommand.activityId).name,
                  })
                : t('forgottenTimer.confirm')
            }
            isBusy={stop.isPending || stop.isSuccess}
            onPress={() =>
              stop.mutate({ entryId: runningEntry.id, endAt, nextCommand })
            }
          />
        </>
      }
    >
      <TimeFieldRow fields={[endField]} />
    </Sheet>
  );
}

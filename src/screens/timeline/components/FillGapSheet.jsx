import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { View } from 'react-native';
import ErrorMessage from '../../../components/ErrorMessage';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import TimeFieldRow from '../../../components/TimeFieldRow';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { getClockDuration } from '../../../domain/minutes';
import { keepUnchangedTime } from '../../../domain/pickedTime';
import { useFormValues } from '../../../hooks/useFormValues';
import { formatEndTime, formatTime } from '../../../localization/formatDates';
import { formatDuration } from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { useBoundedTime } from '../useBoundedTime';
import { useChangeToast } from '../useChangeToast';
import ActivityPicker from './ActivityPicker';

/** Tapping an activity saves, so the times and the note stand above the activities. */
export default function FillGapSheet({ gap, onClose }) {
  const services = useServices();
  const showChangeToast = useChangeToast();
  const sheetRef = useRef(null);
  const { values, hasChanges, setFields } = useFormValues({ ...gap, note: '' });
  const { resolveTime, boundsError } = useBoundedTime({
    minimum: gap.startAt,
    maximum: gap.endAt,
  });
  const fill = useMutation({
    mutationFn: activity =>
      services.entries.fillGap({
        gap,
        fields: { ...values, activityId: activity.id },
      }),
    onSuccess: change => sheetRef.current.close(() => showChangeToast(change)),
  });

  // A widget link would otherwise remove the timeline, and this sheet's input with it.
  usePreventRemove(hasChanges && !fill.isSuccess, () =>
    sheetRef.current.dismiss(),
  );

  function changeFields(fields) {
    fill.reset();
    setFields(fields);
  }

  function buildTimeField(name, label, timeText) {
    return {
      label,
      timeText,
      value: values[name],
      isInvalid: fill.error?.params?.field === name,
      onChange: pickedAt =>
        changeFields({
          [name]: keepUnchangedTime(
            resolveTime(pickedAt, values[name]),
            gap[name],
          ),
        }),
    };
  }

  function handleSelect(activity) {
    if (!fill.isPending && !fill.isSuccess) {
      fill.mutate(activity);
    }
  }

  const error = fill.error ?? boundsError;
  return (
    <Sheet
      ref={sheetRef}
      title={t('fillGap.title')}
      subtitle={t('fillGap.subtitle', {
        duration: formatDuration(Math.max(0, getClockDuration(values))),
      })}
      isTall
      hasDragControls
      hasUnsavedChanges={hasChanges}
      footer={error && <ErrorMessage error={error} />}
      onClose={onClose}
    >
      <ActivityPicker
        startAt={gap.startAt}
        onSelect={handleSelect}
        header={
          <View className="mb-1.5 gap-2.5">
            <TimeFieldRow
              fields={[
                buildTimeField(
                  'startAt',
                  t('fillGap.from'),
                  formatTime(values.startAt),
                ),
                buildTimeField('endAt', t('fillGap.to'), formatEndTime(values)),
              ]}
            />
            <TextField
              label={t('entry.note')}
              placeholder={t('entry.notePlaceholder')}
              isLabelHidden
              lengthLimit={MAX_NOTE_LENGTH}
              returnKeyType="done"
              value={values.note}
              onChangeText={note => changeFields({ note })}
            />
          </View>
        }
      />
    </Sheet>
  );
}

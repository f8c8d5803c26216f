import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Section from '../../../components/Section';
import TimeFieldRow from '../../../components/TimeFieldRow';
import { getClockDuration } from '../../../domain/minutes';
import { keepUnchangedTime } from '../../../domain/pickedTime';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { useNow } from '../../../hooks/useNow';
import { formatShortDate, formatTime } from '../../../localization/formatDates';
import { formatDuration } from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { formatAdjustments } from '../formatAdjustments';

export default function EntryTimeFields({
  values,
  initialEntry,
  error,
  isSaving,
  onChange,
  onAdjustNeighbors,
}) {
  const now = useNow();
  const getActivity = useActivityLookup();
  const durationMs = getClockDuration({
    ...values,
    endAt: values.endAt ?? now,
  });
  const isEndAdded = initialEntry.endAt === null && values.endAt !== null;

  function buildField(name, label) {
    const value = values[name];
    return {
      label,
      value: value ?? now,
      timeText: value === null ? '--:--' : formatTime(value),
      dateText:
        value === null ? t('entry.running') : formatShortDate(value, now),
      isInvalid: error?.params.field === name,
      onChange: pickedAt =>
        onChange({ [name]: keepUnchangedTime(pickedAt, initialEntry[name]) }),
    };
  }

  return (
    <Section
      label={
        durationMs > 0
          ? `${t('entry.time')} · ${formatDuration(durationMs)}`
          : t('entry.time')
      }
    >
      <TimeFieldRow
        fields={[
          buildField('startAt', t('entry.start')),
          buildField('endAt', t('entry.end')),
        ]}
      />
      <FieldError error={error} />
      {error?.params.adjustments && (
        <Button
          label={formatAdjustments(error.params, getActivity)}
          variant="outline"
          size="medium"
          disabled={isSaving}
          onPress={onAdjustNeighbors}
        />
      )}
      {isEndAdded && (
        <Button
          label={t('entry.keepRunning')}
          variant="text"
          size="medium"
          onPress={() => onChange({ endAt: null })}
        />
      )}
    </Section>
  );
}

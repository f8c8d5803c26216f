import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import ErrorMessage from '../../../components/ErrorMessage';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import { floorToMinute } from '../../../domain/minutes';
import { getDayRange } from '../../../domain/periods';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { useFormValues } from '../../../hooks/useFormValues';
import { t } from '../../../localization/i18n';
import { formatRowTimes } from '../formatRowTimes';
import ActivityPicker from './ActivityPicker';
import SplitPartRow from './SplitPartRow';
import SplitTimeCard from './SplitTimeCard';

/** Splits entry, which is draft as it would be saved, at a minute within bounds. */
export default function SplitSheet({ entry, bounds, draft, onSplit, onClose }) {
  const services = useServices();
  const getActivity = useActivityLookup();
  const sheetRef = useRef(null);
  const { values, hasChanges, setFields } = useFormValues({
    splitAt: floorToMinute((bounds.minimum + bounds.maximum) / 2),
    firstActivityId: entry.activityId,
    secondActivityId: entry.activityId,
  });
  const [pickingPart, setPickingPart] = useState(null);
  const split = useMutation({
    mutationFn: () => services.entries.split({ draft, ...values }),
    onSuccess: change => sheetRef.current.close(() => onSplit(change)),
  });

  const dayRange = getDayRange(entry.startAt);
  const parts = [
    {
      label: t('split.firstPart'),
      field: 'firstActivityId',
      range: { startAt: entry.startAt, endAt: values.splitAt },
    },
    {
      label: t('split.secondPart'),
      field: 'secondActivityId',
      range: { startAt: values.splitAt, endAt: entry.endAt },
    },
  ];
  const sheetProps = {
    ref: sheetRef,
    hasDragControls: true,
    hasUnsavedChanges: hasChanges,
    onClose,
  };

  function selectActivity({ id }) {
    setFields({ [pickingPart.field]: id });
    setPickingPart(null);
  }

  // The picker is a page of the same sheet: iOS cannot present a second one.
  if (pickingPart) {
    return (
      <Sheet
        {...sheetProps}
        title={pickingPart.label}
        isTall
        onBack={() => setPickingPart(null)}
      >
        <ActivityPicker
          startAt={pickingPart.range.startAt}
          selectedId={values[pickingPart.field]}
          onSelect={selectActivity}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('split.title')}
      subtitle={`${getActivity(entry.activityId).name} · ${formatRowTimes(
        entry,
        dayRange,
      )}`}
      footer={
        <>
          <ErrorMessage error={split.error} />
          <Button
            label={t('common.save')}
            isBusy={split.isPending || split.isSuccess}
            onPress={() => split.mutate()}
          />
        </>
      }
    >
      <SplitTimeCard
        entry={entry}
        bounds={bounds}
        splitAt={values.splitAt}
        onChange={splitAt => setFields({ splitAt })}
      />
      <ListCard>
        {parts.map(part => (
          <SplitPartRow
            key={part.field}
            label={part.label}
            activity={getActivity(values[part.field])}
            range={part.range}
            dayRange={dayRange}
            onPress={() => setPickingPart(part)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

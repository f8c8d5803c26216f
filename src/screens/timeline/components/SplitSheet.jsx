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
  const [splitAt, setSplitAt] = useState(
    floorToMinute((bounds.minimum + bounds.maximum) / 2),
  );
  const [activityIds, setActivityIds] = useState({
    firstPart: entry.activityId,
    secondPart: entry.activityId,
  });
  const [pickingPart, setPickingPart] = useState(null);
  const split = useMutation({
    mutationFn: () =>
      services.entries.split({
        draft,
        splitAt,
        firstActivityId: activityIds.firstPart,
        secondActivityId: activityIds.secondPart,
      }),
    onSuccess: change => sheetRef.current.close(() => onSplit(change)),
  });

  const dayRange = getDayRange(entry.startAt);
  const partRanges = {
    firstPart: { startAt: entry.startAt, endAt: splitAt },
    secondPart: { startAt: splitAt, endAt: entry.endAt },
  };
  const sheetProps = { ref: sheetRef, hasDragControls: true, onClose };

  function selectActivity({ id }) {
    setActivityIds({ ...activityIds, [pickingPart]: id });
    setPickingPart(null);
  }

  // The picker is a page of the same sheet: iOS cannot present a second one.
  if (pickingPart) {
    return (
      <Sheet
        {...sheetProps}
        title={t(`split.${pickingPart}`)}
        isTall
        onBack={() => setPickingPart(null)}
      >
        <ActivityPicker
          startAt={partRanges[pickingPart].startAt}
          selectedId={activityIds[pickingPart]}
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
        splitAt={splitAt}
        onChange={setSplitAt}
      />
      <ListCard>
        {Object.entries(partRanges).map(([part, range]) => (
          <SplitPartRow
            key={part}
            label={t(`split.${part}`)}
            activity={getActivity(activityIds[part])}
            range={range}
            dayRange={dayRange}
            onPress={() => setPickingPart(part)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

import { memo, useDeferredValue } from 'react';
import DayStrip from '../../../components/DayStrip';
import { useTodaySegments } from '../useTodaySegments';

function TodayStrip() {
  // After a tap, the rest of the card is painted first.
  const { dayRange, segments } = useDeferredValue(useTodaySegments());
  return <DayStrip dayRange={dayRange} segments={segments} isOnBrand />;
}

export default memo(TodayStrip);

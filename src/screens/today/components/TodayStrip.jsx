import DayStrip from '../../../components/DayStrip';
import { useTodaySegments } from '../useTodaySegments';

export default function TodayStrip() {
  const { dayRange, segments } = useTodaySegments();
  return <DayStrip dayRange={dayRange} segments={segments ?? []} isOnBrand />;
}

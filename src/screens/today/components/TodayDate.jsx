import AppText from '../../../components/AppText';
import { useNow } from '../../../hooks/useNow';
import { formatLongDate } from '../../../localization/formatDates';

export default function TodayDate() {
  const now = useNow();
  return (
    <AppText variant="caption" tone="textMuted" className="-mb-1">
      {formatLongDate(now, now)}
    </AppText>
  );
}

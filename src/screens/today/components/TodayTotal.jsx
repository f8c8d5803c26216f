import AppText from '../../../components/AppText';
import { getDisplayTotals } from '../../../domain/totals';
import { formatDuration } from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { CARD_FONT_SCALE } from '../cardLayout';
import { useTodaySegments } from '../useTodaySegments';

export default function TodayTotal() {
  const { now, dayRange, segments, isLoaded } = useTodaySegments();
  if (!isLoaded) {
    return null;
  }
  const { loggedMs } = getDisplayTotals(segments, dayRange, now);

  return (
    <AppText
      variant="caption"
      weight="semibold"
      tone="onBrand"
      maxFontSizeMultiplier={CARD_FONT_SCALE}
    >
      {segments.length > 0
        ? t('running.loggedToday', { duration: formatDuration(loggedMs) })
        : t('running.nothingLogged')}
    </AppText>
  );
}

import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { showErrorToast } from '../../../components/toasts';
import { MINUTE_MS } from '../../../constants/time';
import { useServices } from '../../../context/ServicesContext';
import { LATE_START_MINUTES, canStartEarlier } from '../../../domain/lateStart';
import { useLatest } from '../../../hooks/coreQueries';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { useIsCardNarrow } from '../cardLayout';

export default function LateStartChoices() {
  const services = useServices();
  const { entries } = useLatest();
  const formatLabel = useIsCardNarrow() ? formatShortDuration : formatDuration;

  return (
    <View className="flex-row items-center gap-1.5">
      <AppText
        variant="tile"
        weight="medium"
        tone="onBrandMuted"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        className="flex-1"
      >
        {t('running.startEarlier')}
      </AppText>
      {LATE_START_MINUTES.map(minuteCount => {
        const duration = formatDuration(minuteCount * MINUTE_MS);
        return (
          <Button
            key={minuteCount}
            label={formatLabel(minuteCount * MINUTE_MS)}
            aria-label={t('running.startEarlierBy', { duration })}
            variant="onBrandTonal"
            size="small"
            maxFontScale={1.15}
            disabled={!canStartEarlier(entries, minuteCount)}
            onPress={() =>
              services.logging.startEarlier(minuteCount).catch(showErrorToast)
            }
          />
        );
      })}
    </View>
  );
}

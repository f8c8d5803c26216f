import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DayStrip from '../../../components/DayStrip';
import { clipEntries, getDisplayTotals } from '../../../domain/totals';
import { formatDuration } from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';

export default function DayTotalsCard({ entries, dayRange, now }) {
  const segments = clipEntries(entries, dayRange, now);
  const { loggedMs, unloggedMs } = getDisplayTotals(segments, dayRange, now);
  const totals = [
    [t('common.logged'), loggedMs],
    [t('common.unlogged'), unloggedMs],
  ];

  return (
    <Card className="mx-4 mb-2 mt-2.5 gap-2 px-4 pb-2.5 pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {totals.map(([label, durationMs]) => (
          <AppText
            key={label}
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {label}{' '}
            <AppText
              variant="caption"
              weight="bold"
              maxFontSizeMultiplier={1.3}
            >
              {formatDuration(durationMs)}
            </AppText>
          </AppText>
        ))}
      </View>
      <DayStrip dayRange={dayRange} segments={segments} />
    </Card>
  );
}

import { View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DayStrip from '../../../components/DayStrip';
import { formatDuration } from '../../../localization/formatDurations';
import {
  formatPercent,
  formatPeriod,
  formatTrend,
} from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import DailyBars from './DailyBars';

export default function ActivityTotalCard({ share, days, period, now }) {
  const { activity, durationMs, percent } = share;
  const isWeek = period.kind === 'week';

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <ActivityIcon activity={activity} size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {activity.name}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {formatPeriod(period, now)}
          </AppText>
        </View>
      </View>
      <View className="gap-0.5 border-b border-border pb-4">
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {formatDuration(durationMs)}
        </AppText>
        <AppText weight="semibold">
          {t('summary.detail.share', { percent: formatPercent(percent) })}
        </AppText>
        {isWeek && (
          <AppText variant="caption" tone="textMuted">
            {formatTrend(share, 'long')}
          </AppText>
        )}
      </View>
      {isWeek ? (
        <DailyBars days={days} color={activity.color} now={now} />
      ) : (
        <DayStrip dayRange={period} segments={days[0].segments} />
      )}
    </Card>
  );
}

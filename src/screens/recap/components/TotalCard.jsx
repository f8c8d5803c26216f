import { View } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import { formatPercent } from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import CardFrame from './CardFrame';
import CardText from './CardText';
import StatPanel from './StatPanel';

export default function TotalCard({ summary }) {
  const { period, loggedMs, loggedPercent, isCurrent } = summary;
  const hours = Math.floor(loggedMs / HOUR_MS);
  const minutes = (loggedMs % HOUR_MS) / MINUTE_MS;
  const progress = isCurrent ? 'unfinished' : 'finished';

  return (
    <CardFrame
      kind="total"
      period={period}
      label={t('recap.total.label')}
      title={t('recap.total.title')}
    >
      <View accessible aria-label={formatDuration(loggedMs)}>
        <View className="flex-row items-baseline gap-3">
          <CardText size={176} weight="extrabold">
            {hours || minutes || '<1'}
          </CardText>
          <CardText size={46} weight="bold">
            {t(hours > 0 ? 'recap.total.hours' : 'recap.total.minutes')}
          </CardText>
        </View>
        {hours > 0 && minutes > 0 && (
          <CardText size={46} weight="bold" className="-mt-8 mb-6">
            {formatDuration(minutes * MINUTE_MS)}
          </CardText>
        )}
      </View>
      <View className="h-[18px] overflow-hidden rounded-full bg-brand-track">
        <View
          className="h-full min-w-[18px] rounded-full bg-on-brand"
          style={{ width: `${loggedPercent}%` }}
        />
      </View>
      <CardText size={24} className="mt-4">
        {t(`recap.total.${progress}.${period.kind}`, {
          percent: formatPercent(loggedPercent),
        })}
      </CardText>
      <View className="mt-10 flex-row gap-3">
        <StatPanel
          value={summary.segments.length}
          label={t('recap.total.entryCount')}
        />
        <StatPanel
          value={summary.activityShares.length}
          label={t('recap.total.activityCount')}
        />
        {period.kind === 'week' && (
          <StatPanel
            value={formatShortDuration(summary.dailyAverageMs)}
            label={t('recap.total.dailyAverage')}
          />
        )}
      </View>
    </CardFrame>
  );
}

import { View } from 'react-native';
import DayRing from '../../../components/DayRing';
import WeekChart from '../../../components/WeekChart';
import { FIXED_COLORS } from '../../../constants/theme';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { formatShortDuration } from '../../../localization/formatDurations';
import {
  formatDayChart,
  formatPeriodHeadline,
} from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import { CONTENT_WIDTH } from '../cardLayout';
import CardFrame from './CardFrame';
import CardText from './CardText';

export default function PeriodCard({ summary }) {
  const getActivity = useActivityLookup();
  const { period, days, loggedMs } = summary;

  return (
    <CardFrame
      kind="period"
      period={period}
      label={t(`recap.period.label.${period.kind}`)}
      title={formatPeriodHeadline(period)}
    >
      {period.kind === 'week' ? (
        <WeekChart
          summary={summary}
          width={CONTENT_WIDTH}
          height={520}
          axisSize={36}
          trackColor={FIXED_COLORS.brandControl}
          emojiSize={24}
          LabelText={CardText}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={formatDayChart(days[0], getActivity)}
        >
          <DayRing
            day={days[0]}
            size={CONTENT_WIDTH}
            thickness={66}
            trackColor={FIXED_COLORS.brandControl}
            emojiSize={30}
            LabelText={CardText}
          >
            <CardText size={42} weight="extrabold">
              {formatShortDuration(loggedMs)}
            </CardText>
            <CardText size={22}>{t('summary.loggedShare')}</CardText>
          </DayRing>
        </View>
      )}
    </CardFrame>
  );
}

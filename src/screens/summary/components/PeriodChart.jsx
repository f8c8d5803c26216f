import { useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import DayRing from '../../../components/DayRing';
import WeekChart from '../../../components/WeekChart';
import { PAGE_MARGIN } from '../../../constants/theme';
import { useThemeColors } from '../../../context/ThemeContext';
import { useActivityLookup } from '../../../hooks/coreQueries';
import {
  formatDayChart,
  formatPercent,
} from '../../../localization/formatSummary';
import { t } from '../../../localization/i18n';
import AxisText from './AxisText';

// Both charts have this height, so that nothing moves between a day and a week.
const CHART_HEIGHT = 188;
const CHART_MARGIN = 12;

export default function PeriodChart({ summary }) {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const getActivity = useActivityLookup();
  const { width } = useWindowDimensions();
  const openTimeline = day =>
    navigation.navigate('Timeline', { dayAt: day.startAt });

  if (summary.period.kind === 'week') {
    return (
      <WeekChart
        summary={summary}
        width={width - 2 * (PAGE_MARGIN + CHART_MARGIN)}
        height={CHART_HEIGHT}
        axisSize={26}
        trackColor={colors.surfaceMuted}
        LabelText={AxisText}
        onDayPress={openTimeline}
      />
    );
  }
  const [day] = summary.days;
  return (
    <Pressable
      role="button"
      aria-label={formatDayChart(day, getActivity)}
      accessibilityHint={t('summary.timelineHint')}
      className="self-center active:opacity-60"
      onPress={() => openTimeline(day)}
    >
      <DayRing
        day={day}
        size={CHART_HEIGHT}
        thickness={22}
        trackColor={colors.surfaceMuted}
        LabelText={AxisText}
      >
        <AppText variant="subtitle" maxFontSizeMultiplier={1.2}>
          {formatPercent(summary.loggedPercent)}
        </AppText>
        <AxisText>{t('summary.loggedShare')}</AxisText>
      </DayRing>
    </Pressable>
  );
}

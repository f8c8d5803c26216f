import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useDeferredValue } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryFallback from '../../components/QueryFallback';
import SegmentedControl from '../../components/SegmentedControl';
import TabScreen from '../../components/TabScreen';
import { useNow } from '../../hooks/useNow';
import { useSummary } from '../../hooks/useSummary';
import { t } from '../../localization/i18n';
import ActivityShareList from './components/ActivityShareList';
import EmptySummary from './components/EmptySummary';
import GroupShareCard from './components/GroupShareCard';
import PeriodChart from './components/PeriodChart';
import PeriodSwitcher from './components/PeriodSwitcher';
import PeriodTotals from './components/PeriodTotals';
import { useSelectedPeriod } from './useSelectedPeriod';

const PERIOD_KINDS = ['day', 'week'];

export default function SummaryScreen({ navigation }) {
  const now = useNow();
  const { period, selectKind, shiftPeriod, selectCurrentPeriod } =
    useSelectedPeriod(now);
  const { query, summary } = useSummary(period, now);
  const hasEntries = summary !== null && !summary.isEmpty;
  // The list lies mostly below the screen's edge, so the chart is painted first.
  const listSummary = useDeferredValue(hasEntries ? summary : null);

  return (
    <TabScreen
      title={t('tabs.Summary')}
      action={
        <Button
          label={t('summary.createRecap')}
          icon={faWandMagicSparkles}
          variant="tonal"
          size="medium"
          disabled={!hasEntries}
          onPress={() =>
            navigation.navigate('Recap', { period: summary.period })
          }
        />
      }
    >
      <SegmentedControl
        options={PERIOD_KINDS.map(kind => ({
          value: kind,
          label: t(`summary.${kind}.name`),
        }))}
        value={period.kind}
        onChange={selectKind}
      />
      <Card>
        <PeriodSwitcher
          period={summary?.period ?? period}
          now={now}
          onShift={shiftPeriod}
          onSelectCurrent={selectCurrentPeriod}
        />
        {hasEntries && <PeriodChart summary={summary} />}
        {hasEntries && <PeriodTotals summary={summary} />}
      </Card>
      {hasEntries && <GroupShareCard groupShares={summary.groupShares} />}
      {hasEntries && listSummary && <ActivityShareList summary={listSummary} />}
      {summary?.isEmpty && <EmptySummary summary={summary} />}
      {!summary && <QueryFallback query={query} />}
    </TabScreen>
  );
}

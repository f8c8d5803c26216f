import { faChartPie } from '@fortawesome/free-solid-svg-icons/faChartPie';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import StackScreen from '../../components/StackScreen';
import { PAGE_MARGIN } from '../../constants/theme';
import { summarizeActivity } from '../../domain/summary';
import { useActivityLookup } from '../../hooks/coreQueries';
import { useNow } from '../../hooks/useNow';
import { useSummary } from '../../hooks/useSummary';
import { t } from '../../localization/i18n';
import ActivityTotalCard from './components/ActivityTotalCard';
import DayEntryList from './components/DayEntryList';

export default function ActivityDetailScreen({ navigation, route }) {
  const { activityId, period } = route.params;
  const insets = useSafeAreaInsets();
  const now = useNow();
  const activity = useActivityLookup()(activityId);
  const { query, summary } = useSummary(period, now);
  const detail = summary && summarizeActivity(summary, activityId);

  return (
    <StackScreen title={t('summary.detail.title')}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View
          className="gap-3.5 px-4 pt-1"
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          {detail && (
            <ActivityTotalCard {...detail} period={period} now={now} />
          )}
          {detail?.days
            .filter(day => day.segments.length > 0)
            .map(day => (
              <DayEntryList key={day.startAt} day={day} now={now} />
            ))}
          {summary && !detail && (
            <EmptyState
              icon={faChartPie}
              title={t('summary.detail.emptyTitle')}
              body={t('summary.detail.emptyBody', { name: activity.name })}
            >
              <Button
                label={t('summary.detail.backToSummary')}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          )}
          {!summary && <QueryFallback query={query} />}
        </View>
      </ScrollView>
    </StackScreen>
  );
}

import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import StackScreen from '../../components/StackScreen';
import { useNow } from '../../hooks/useNow';
import { useSummary } from '../../hooks/useSummary';
import { t } from '../../localization/i18n';
import RecapStory from './components/RecapStory';

export default function RecapScreen({ route }) {
  const { query, summary } = useSummary(route.params.period, useNow());

  return (
    <StackScreen title={t('recap.title')}>
      {summary && !summary.isEmpty ? (
        <RecapStory summary={summary} />
      ) : (
        <View className="px-4 pt-1">
          {summary ? (
            <EmptyState
              icon={faWandMagicSparkles}
              title={t('recap.emptyTitle')}
              body={t('recap.emptyBody')}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </View>
      )}
    </StackScreen>
  );
}

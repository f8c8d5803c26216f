import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../../localization/i18n';
import TotalFigure from './TotalFigure';

export default function PeriodTotals({ summary }) {
  const navigation = useNavigation();
  const { period, loggedMs, unloggedMs } = summary;
  const openTimeline = () =>
    navigation.navigate('Timeline', { dayAt: period.startAt });

  return (
    <View className="mx-4 mt-3 flex-row border-t border-border">
      <TotalFigure label={t('common.logged')} durationMs={loggedMs} />
      <TotalFigure
        label={t('common.unlogged')}
        durationMs={unloggedMs}
        hint={t('summary.timelineHint')}
        onPress={period.kind === 'day' ? openTimeline : undefined}
      />
    </View>
  );
}

import { useDeferredValue } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SuggestionRow from '../../../components/SuggestionRow';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../localization/i18n';
import { useIsJustChanged } from '../useIsJustChanged';

export default function CurrentSuggestions({ onPress, onEdit }) {
  // After a tap, the running card is painted first.
  const activities = useDeferredValue(useSuggestions(useNow()));
  const isDisabled = useIsJustChanged(
    activities.map(activity => activity.id).join(),
  );

  return (
    <View className="gap-1.5">
      <AppText role="heading" weight="bold" className="px-1">
        {t('today.suggestions')}
      </AppText>
      <View className="min-h-[54px]">
        <SuggestionRow
          activities={activities}
          disabled={isDisabled}
          onPress={onPress}
          onEdit={onEdit}
        />
      </View>
    </View>
  );
}

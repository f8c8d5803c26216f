import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SuggestionRow from '../../../components/SuggestionRow';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { useIsBefore } from '../../../hooks/useIsBefore';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../localization/i18n';

// Keeps the second tap of a double tap from starting the tile that moved in.
const DISABLED_AFTER_CHANGE_MS = 300;

export default function CurrentSuggestions({ onPress, onEdit }) {
  const activities = useSuggestions(useNow());
  const rowKey = activities.map(activity => activity.id).join();
  const [shownRow, setShownRow] = useState({ rowKey, enabledAt: 0 });
  if (shownRow.rowKey !== rowKey) {
    setShownRow({ rowKey, enabledAt: Date.now() + DISABLED_AFTER_CHANGE_MS });
  }
  const isDisabled = useIsBefore(shownRow.enabledAt);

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

import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '../context/ThemeContext';
import { useIsBefore } from '../hooks/useIsBefore';
import { t } from '../localization/i18n';

// Most reads end within a frame, and a spinner that brief would only flicker.
const SPINNER_DELAY_MS = 300;

export default function LoadingState() {
  const colors = useThemeColors();
  const [spinnerAt] = useState(() => Date.now() + SPINNER_DELAY_MS);
  const isDelayed = useIsBefore(spinnerAt);

  return (
    <View className="h-40 items-center justify-center">
      {!isDelayed && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
    </View>
  );
}

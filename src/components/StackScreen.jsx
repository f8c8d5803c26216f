import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../constants/theme';
import { t } from '../localization/i18n';
import AppText from './AppText';
import IconButton from './IconButton';

/** A pushed screen: back button, title and action above children, which fill the rest and handle the bottom inset. */
export default function StackScreen({ title, subtitle, action, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <IconButton
          icon={faArrowLeft}
          label={t('common.back')}
          className="bg-surface"
          style={SHADOWS.card}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1">
          <AppText
            role="heading"
            variant="subtitle"
            numberOfLines={2}
            maxFontSizeMultiplier={action ? 1.1 : 1.3}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              tone="textMuted"
              maxFontSizeMultiplier={1.3}
              className="-mt-1"
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { faScissors } from '@fortawesome/free-solid-svg-icons/faScissors';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import Logo from '../../components/Logo';
import { useIsScreenShort } from '../../components/screenSize';
import { showErrorToast } from '../../components/toasts';
import { GROUP_COLORS, PAGE_MARGIN } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { t } from '../../localization/i18n';
import FeatureRow from './components/FeatureRow';
import OnboardingReminder from './components/OnboardingReminder';

export default function OnboardingScreen() {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const isShort = useIsScreenShort();

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: Math.max(insets.bottom, PAGE_MARGIN),
      }}
    >
      <ScrollView contentContainerClassName="grow justify-center gap-3.5 p-4">
        <View className={`items-center ${isShort ? '-mt-2' : 'pb-3'}`}>
          <Logo size={isShort ? 48 : 88} />
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.5}
            className={isShort ? 'mt-1' : 'mt-3'}
          >
            {t('app.name')}
          </AppText>
          <AppText tone="textMuted" className="text-center">
            {t('app.tagline')}
          </AppText>
        </View>
        <ListCard>
          <FeatureRow
            name="tap"
            icon={faHandPointer}
            color={GROUP_COLORS.work}
          />
          <FeatureRow
            name="split"
            icon={faScissors}
            color={GROUP_COLORS.leisure}
          />
          <FeatureRow
            name="fill"
            icon={faPuzzlePiece}
            color={GROUP_COLORS.life}
          />
        </ListCard>
        <OnboardingReminder />
      </ScrollView>
      <View className="gap-2.5 px-4 pt-2">
        <Button
          label={t('onboarding.start')}
          onPress={() =>
            services.settings.completeOnboarding().catch(showErrorToast)
          }
        />
        <AppText
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {t('onboarding.privacy')}
        </AppText>
      </View>
    </View>
  );
}

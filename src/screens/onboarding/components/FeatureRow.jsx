import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { getTintColor } from '../../../constants/theme';
import { t } from '../../../localization/i18n';

export default function FeatureRow({ name, icon, color }) {
  return (
    <View accessible className="flex-row items-center gap-3.5 py-3.5">
      <View
        className="h-12 w-12 items-center justify-center rounded-[15px]"
        style={{ backgroundColor: getTintColor(color) }}
      >
        <Icon icon={icon} size={21} color={color} />
      </View>
      <View className="flex-1">
        <AppText weight="bold">{t(`onboarding.${name}.title`)}</AppText>
        <AppText variant="caption" tone="textMuted">
          {t(`onboarding.${name}.body`)}
        </AppText>
      </View>
    </View>
  );
}

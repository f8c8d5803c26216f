import { faChartPie } from '@fortawesome/free-solid-svg-icons/faChartPie';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { Pressable } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { t } from '../../localization/i18n';

const TAB_ICONS = {
  Today: faClock,
  Summary: faChartPie,
  Activities: faShapes,
  Settings: faGear,
};

export default function TabButton({ routeName, isSelected, onPress }) {
  const tone = isSelected ? 'primary' : 'textMuted';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon icon={TAB_ICONS[routeName]} size={23} tone={tone} />
      <AppText
        variant="micro"
        weight={isSelected ? 'bold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </Pressable>
  );
}

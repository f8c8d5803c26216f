import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import SpringPressable from '../../components/SpringPressable';
import { SHADOWS, TAB_BAR_HEIGHT } from '../../constants/theme';
import { usePlatform } from '../../context/PlatformContext';
import { useThemeColors } from '../../context/ThemeContext';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { t } from '../../localization/i18n';
import TabButton from './TabButton';

export default function TabBar({ state, navigation }) {
  const { LinearGradient } = usePlatform();
  const { background } = useThemeColors();
  const { bottomOffset } = useTabBarLayout();

  function openTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      routeName={route.name}
      isSelected={index === state.index}
      onPress={() => openTab(route)}
    />
  ));

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-4 pt-3"
      style={[styles.container, { paddingBottom: bottomOffset }]}
    >
      <View style={styles.fade}>
        <LinearGradient
          colors={[`${background}00`, background, background]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        role="tablist"
        className="flex-row rounded-full border border-surface bg-surface px-1 dark:border-border"
        style={styles.bar}
      >
        {tabButtons.slice(0, 2)}
        <View className="w-[68px]" />
        {tabButtons.slice(2)}
      </View>
      <SpringPressable
        role="button"
        aria-label={t('tabs.addEntry')}
        containerStyle={styles.centerButton}
        className="h-[62px] w-[62px] items-center justify-center rounded-full border-4 border-surface bg-primary"
        style={SHADOWS.floating}
        onPress={() => navigation.navigate('EntryEdit', { dayAt: Date.now() })}
      >
        <Icon icon={faPlus} size={22} tone="onPrimary" />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: { height: TAB_BAR_HEIGHT, ...SHADOWS.floating },
  centerButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});

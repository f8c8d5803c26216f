import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import ColorDot from '../../../components/ColorDot';
import Section from '../../../components/Section';
import { GROUPS } from '../../../constants/groups';
import { GROUP_COLORS, getSelectedStyle } from '../../../constants/theme';
import { t } from '../../../localization/i18n';

export default function GroupPicker({ value, onChange }) {
  return (
    <Section label={t('activities.group')}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {GROUPS.map(group => (
          <Pressable
            key={group}
            role="radio"
            aria-checked={group === value}
            onPress={() => onChange(group)}
            className="min-h-[44px] flex-row items-center gap-2 rounded-full border-2 border-border bg-surface px-3 active:opacity-70"
            style={
              group === value ? getSelectedStyle(GROUP_COLORS[group]) : null
            }
          >
            <ColorDot color={GROUP_COLORS[group]} />
            <AppText variant="caption" weight="bold">
              {t(`groups.${group}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

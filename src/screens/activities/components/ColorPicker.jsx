import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Pressable, View } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Section from '../../../components/Section';
import { ACTIVITY_COLORS } from '../../../constants/theme';
import { t } from '../../../localization/i18n';

export default function ColorPicker({ value, onChange }) {
  return (
    <Section label={t('activities.color')}>
      <Card role="radiogroup" className="flex-row flex-wrap p-2">
        {Object.entries(ACTIVITY_COLORS).map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-12 w-[16.66%] items-center justify-center active:opacity-60"
          >
            <View
              className="h-[38px] w-[38px] items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {color === value && <Icon icon={faCheck} tone="onBrand" />}
            </View>
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}

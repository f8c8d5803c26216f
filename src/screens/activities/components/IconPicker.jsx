import { useState } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Emoji from '../../../components/Emoji';
import Section from '../../../components/Section';
import { ACTIVITY_ICONS } from '../../../constants/activityIcons';
import { getSelectedStyle } from '../../../constants/theme';
import { t } from '../../../localization/i18n';

const COLLAPSED_ROW_COUNT = 3;
const MIN_SEVEN_COLUMN_WIDTH = 360;

export default function IconPicker({ value, color, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialIcon] = useState(value);
  const columnCount =
    useWindowDimensions().width < MIN_SEVEN_COLUMN_WIDTH ? 6 : 7;
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%` };
  // The current icon comes first, so it is visible without expanding, also if an import brought it.
  const allIcons = [...new Set([initialIcon, ...ACTIVITY_ICONS])];
  const icons = isExpanded
    ? allIcons
    : allIcons.slice(0, COLLAPSED_ROW_COUNT * columnCount);

  return (
    <Section label={t('activities.icon')}>
      <Card className="p-2">
        <View role="radiogroup" className="flex-row flex-wrap">
          {icons.map(icon => (
            <Pressable
              key={icon}
              role="radio"
              aria-label={icon}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              className="h-12 items-center justify-center rounded-[16px] border-2 border-transparent active:opacity-60"
              style={[cellStyle, icon === value && getSelectedStyle(color)]}
            >
              <Emoji symbol={icon} size={24} />
            </Pressable>
          ))}
        </View>
        {!isExpanded && (
          <Button
            label={t('activities.moreIcons')}
            variant="text"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getTintColor } from '../constants/theme';
import { t } from '../localization/i18n';
import AppText from './AppText';
import Emoji from './Emoji';
import SpringPressable from './SpringPressable';
import { getEditOnLongPressProps } from './longPressProps';

const MAX_ROW_FONT_SCALE = 1.3;

function SuggestionRow({ activities, disabled = false, onPress, onEdit }) {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;

  return (
    <View className={`gap-1.5 ${isStacked ? '' : 'flex-row'}`}>
      {activities.map(activity => (
        <SpringPressable
          key={activity.id}
          role="button"
          aria-label={t('today.suggestionLabel', { name: activity.name })}
          disabled={disabled}
          containerStyle={isStacked ? null : styles.column}
          className="min-h-[54px] grow flex-row items-center justify-center gap-1.5 rounded-tile px-2"
          style={{ backgroundColor: getTintColor(activity.color) }}
          onPress={() => onPress(activity)}
          {...getEditOnLongPressProps(activity, onEdit)}
        >
          <Emoji symbol={activity.icon} size={21} />
          <AppText
            variant="caption"
            weight="bold"
            numberOfLines={2}
            className="shrink"
          >
            {activity.name}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });

export default memo(SuggestionRow);

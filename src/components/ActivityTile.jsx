import { memo } from 'react';
import { View } from 'react-native';
import { SHADOWS, getSelectedStyle } from '../constants/theme';
import AppText from './AppText';
import Emoji from './Emoji';
import SpringPressable from './SpringPressable';
import { getEditOnLongPressProps } from './longPressProps';

function ActivityTile({ activity, width, isSelected, onPress, onEdit }) {
  return (
    <SpringPressable
      role="button"
      aria-label={activity.name}
      aria-selected={isSelected}
      containerStyle={{ width }}
      className={`min-h-[78px] grow items-center rounded-tile border-2 pb-1 pt-1 ${
        isSelected ? '' : 'border-surface bg-surface'
      }`}
      style={isSelected ? getSelectedStyle(activity.color) : SHADOWS.card}
      onPress={() => onPress(activity)}
      {...getEditOnLongPressProps(activity, onEdit)}
    >
      <Emoji symbol={activity.icon} size={25} />
      <View className="grow justify-center self-stretch">
        <AppText
          variant="tile"
          numberOfLines={2}
          className="text-center tracking-[-0.15px]"
        >
          {activity.name}
        </AppText>
      </View>
      <View
        className="mt-px h-[3px] w-[18px] rounded-full"
        style={{ backgroundColor: activity.color }}
      />
    </SpringPressable>
  );
}

export default memo(ActivityTile);

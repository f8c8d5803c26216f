import { View, useWindowDimensions } from 'react-native';
import { PAGE_MARGIN } from '../constants/theme';
import { clamp } from '../domain/numbers';
import ActivityTile from './ActivityTile';

const TILE_GAP = 6;
const MIN_TILE_WIDTH = 52;

/** Tiles across the page: five columns, fewer at a large font size. */
export default function ActivityGrid({
  activities,
  selectedId,
  onPress,
  onEdit,
}) {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * PAGE_MARGIN + TILE_GAP;
  const columnCount = clamp(
    Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP)),
    2,
    5,
  );
  // Rounding down keeps the last column from wrapping.
  const tileWidth = Math.floor((rowWidth / columnCount - TILE_GAP) * 10) / 10;

  return (
    <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
      {activities.map(activity => (
        <ActivityTile
          key={activity.id}
          activity={activity}
          width={tileWidth}
          isSelected={activity.id === selectedId}
          onPress={onPress}
          onEdit={onEdit}
        />
      ))}
    </View>
  );
}

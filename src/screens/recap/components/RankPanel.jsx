import { View } from 'react-native';
import Emoji from '../../../components/Emoji';
import { formatDuration } from '../../../localization/formatDurations';
import { formatPercent } from '../../../localization/formatSummary';
import { PANEL_STYLE } from '../cardLayout';
import CardText from './CardText';

const SHORT_NAME_LENGTH = 20;
// Four lines of this size hold 40 wide characters.
const LONG_NAME_SIZE = 22;

export default function RankPanel({ share, rank }) {
  const { activity, durationMs, percent } = share;
  const isFirst = rank === 1;
  const shortNameSize = isFirst ? 36 : 28;

  return (
    <View
      accessible
      className={`flex-row items-center gap-4 px-5 py-4 ${
        isFirst ? 'min-h-[176px]' : 'min-h-[128px]'
      }`}
      style={PANEL_STYLE}
    >
      <View className="w-24 items-center">
        <Emoji symbol={activity.icon} size={isFirst ? 72 : 54} />
      </View>
      <View className="flex-1">
        <CardText
          size={
            activity.name.length > SHORT_NAME_LENGTH
              ? LONG_NAME_SIZE
              : shortNameSize
          }
          weight="bold"
          numberOfLines={4}
        >
          {activity.name}
        </CardText>
        <CardText size={21}>
          {formatDuration(durationMs)} · {formatPercent(percent)}
        </CardText>
      </View>
      <CardText size={40} weight="extrabold" className="pr-1">
        {rank}
      </CardText>
    </View>
  );
}

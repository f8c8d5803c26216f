import { View } from 'react-native';
import Emoji from '../../../components/Emoji';
import { formatDuration } from '../../../localization/formatDurations';
import CardText from './CardText';

/** One activity as the subject of a card. */
export default function ActivitySpotlight({ activity, durationMs, caption }) {
  return (
    <View accessible className="items-center">
      <View className="mb-6 rounded-full bg-brand-control p-6">
        <View className="h-[212px] w-[212px] items-center justify-center rounded-full bg-brand-control">
          <Emoji symbol={activity.icon} size={120} />
        </View>
      </View>
      <CardText
        size={34}
        weight="bold"
        numberOfLines={4}
        className="self-stretch text-center"
      >
        {activity.name}
      </CardText>
      <CardText size={58} weight="extrabold" className="text-center">
        {formatDuration(durationMs)}
      </CardText>
      <CardText size={23} className="text-center">
        {caption}
      </CardText>
    </View>
  );
}

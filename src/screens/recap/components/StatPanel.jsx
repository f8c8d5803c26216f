import { View } from 'react-native';
import { PANEL_STYLE } from '../cardLayout';
import CardText from './CardText';

export default function StatPanel({ value, label }) {
  return (
    <View
      accessible
      className="grow items-center px-4 py-5"
      style={PANEL_STYLE}
    >
      <CardText size={34} weight="extrabold">
        {value}
      </CardText>
      <CardText size={20}>{label}</CardText>
    </View>
  );
}

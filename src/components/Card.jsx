import { View } from 'react-native';
import { SHADOWS } from '../constants/theme';

export default function Card({ className = '', ...viewProps }) {
  return (
    <View
      className={`rounded-card bg-surface ${className}`}
      style={SHADOWS.card}
      {...viewProps}
    />
  );
}

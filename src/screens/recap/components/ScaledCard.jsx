import { View } from 'react-native';
import { CARD_SIZE } from '../cardLayout';

/**
 * Shows a card at scale, or transparent while scale is null. The rounding and the transform belong
 * to ancestors of viewRef, so that a capture has neither.
 */
export default function ScaledCard({ scale, viewRef, children }) {
  const displayScale = scale ?? 1;

  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-card ${
        scale === null ? 'opacity-0' : ''
      }`}
      style={{
        width: CARD_SIZE.width * displayScale,
        height: CARD_SIZE.height * displayScale,
      }}
    >
      <View style={{ ...CARD_SIZE, transform: [{ scale: displayScale }] }}>
        <View
          ref={viewRef}
          testID="recap-card"
          collapsable={false}
          className="overflow-hidden bg-brand"
          style={CARD_SIZE}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

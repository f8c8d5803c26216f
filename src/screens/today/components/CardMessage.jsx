import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from '../../../components/AppText';
import { CARD_FONT_SCALE } from '../cardLayout';

/** The confirmation of a tap, which is also announced to screen readers. */
export default function CardMessage({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText
      variant="caption"
      weight="semibold"
      tone="onBrand"
      numberOfLines={2}
      maxFontSizeMultiplier={CARD_FONT_SCALE}
      className="flex-1"
    >
      {message}
    </AppText>
  );
}

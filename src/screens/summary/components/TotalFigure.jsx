import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';

const FIGURE_CLASSES = 'flex-1 items-center py-3';

/** A duration above its label. With onPress it is a button. */
export default function TotalFigure({ label, durationMs, hint, onPress }) {
  const accessibleName = `${label} ${formatDuration(durationMs)}`;
  const content = (
    <>
      <AppText
        variant="subtitle"
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {formatShortDuration(durationMs)}
      </AppText>
      <View className="flex-row items-center gap-1">
        <AppText variant="caption" tone={onPress ? 'primary' : 'textMuted'}>
          {label}
        </AppText>
        {onPress && <Icon icon={faChevronRight} size={10} tone="primary" />}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibleName}
      accessibilityHint={hint}
      className={`${FIGURE_CLASSES} active:opacity-60`}
      onPress={onPress}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={accessibleName} className={FIGURE_CLASSES}>
      {content}
    </View>
  );
}

import AppText from '../../../components/AppText';
import { SECOND_MS } from '../../../constants/time';
import { useNow } from '../../../hooks/useNow';
import {
  formatDuration,
  formatTimer,
} from '../../../localization/formatDurations';

/** The only component that renders each second. */
export default function TimerText({ startAt, ...textProps }) {
  const elapsedMs = Math.max(0, useNow(SECOND_MS, startAt) - startAt);

  return (
    <AppText
      role="timer"
      aria-label={formatDuration(elapsedMs)}
      tone="onBrand"
      isTabular
      numberOfLines={1}
      {...textProps}
    >
      {formatTimer(elapsedMs)}
    </AppText>
  );
}

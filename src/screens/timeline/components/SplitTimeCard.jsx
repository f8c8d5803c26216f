import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorMessage from '../../../components/ErrorMessage';
import { MINUTE_MS } from '../../../constants/time';
import { usePlatform } from '../../../context/PlatformContext';
import { useThemeColors } from '../../../context/ThemeContext';
import { clamp } from '../../../domain/numbers';
import { formatEndTime, formatTime } from '../../../localization/formatDates';
import {
  formatDuration,
  formatShortDuration,
} from '../../../localization/formatDurations';
import { t } from '../../../localization/i18n';
import { useBoundedTime } from '../useBoundedTime';

const STEP_MS = 5 * MINUTE_MS;

/** Chooses splitAt within bounds by step buttons, a picker or a slider. */
export default function SplitTimeCard({ entry, bounds, splitAt, onChange }) {
  const { DateTimePicker } = usePlatform();
  const colors = useThemeColors();
  const { resolveTime, boundsError, clearBoundsError } = useBoundedTime(bounds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { minimum, maximum } = bounds;

  function moveTo(time) {
    clearBoundsError();
    onChange(clamp(time, minimum, maximum));
  }

  function renderStepButton(sign, labelKey, stepMs, limit) {
    return (
      <Button
        label={sign + formatShortDuration(STEP_MS)}
        aria-label={t(labelKey, { duration: formatDuration(STEP_MS) })}
        variant="tonal"
        size="medium"
        maxFontScale={1.15}
        disabled={splitAt === limit}
        onPress={() => moveTo(splitAt + stepMs)}
      />
    );
  }

  return (
    <Card className="gap-1 p-4">
      <View className="-mx-4 flex-row items-center justify-evenly">
        {renderStepButton('−', 'split.earlier', -STEP_MS, minimum)}
        <Pressable
          role="button"
          aria-label={t('split.timeLabel', { time: formatTime(splitAt) })}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          className="active:opacity-60"
        >
          <AppText
            variant="timer"
            tone={isPickerOpen ? 'primary' : 'text'}
            isTabular
            allowFontScaling={false}
          >
            {formatTime(splitAt)}
          </AppText>
        </Pressable>
        {renderStepButton('+', 'split.later', STEP_MS, maximum)}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={splitAt}
          onChange={pickedAt => onChange(resolveTime(pickedAt, splitAt))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {/* The native value is a float32, so it counts minutes; it divides by its range, so that cannot be 0. */}
      {minimum < maximum && (
        <Slider
          testID="split-slider"
          accessibilityLabel={t('split.slider')}
          style={styles.slider}
          step={1}
          maximumValue={(maximum - minimum) / MINUTE_MS}
          value={(splitAt - minimum) / MINUTE_MS}
          onValueChange={minuteOffset =>
            moveTo(minimum + Math.round(minuteOffset) * MINUTE_MS)
          }
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
        />
      )}
      <View className="flex-row justify-between">
        <AppText variant="caption" tone="textMuted">
          {formatTime(entry.startAt)}
        </AppText>
        <AppText variant="caption" tone="textMuted">
          {entry.endAt === null ? t('entry.running') : formatEndTime(entry)}
        </AppText>
      </View>
      <ErrorMessage error={boundsError} />
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { height: 44 } });

import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useThemeColors } from '../context/ThemeContext';
import { countCodePoints } from '../domain/text';
import AppText from './AppText';

function getBorderClass(isInvalid, isFocused) {
  if (isInvalid) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary' : 'border-border';
}

/**
 * A text input with its label, unless isLabelHidden, and a counter if lengthLimit is given.
 * The limit counts code points and is enforced on save, so that pasted text is never cut.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  value,
  lengthLimit,
  isInvalid = false,
  multiline = false,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);
  const isTooLong = length > lengthLimit;
  // A counter that appears beneath a single line would move everything below the field.
  const isCounterInline = isLabelHidden && !multiline;
  const counter =
    lengthLimit && (length > 0 || !isLabelHidden) ? (
      <AppText
        variant="tile"
        weight="medium"
        tone={isTooLong ? 'danger' : 'textMuted'}
        isTabular
        maxFontSizeMultiplier={1.5}
        className="self-end"
      >
        {length}/{lengthLimit}
      </AppText>
    ) : null;

  return (
    <View
      className={`rounded-tile border bg-surface px-4 ${
        isCounterInline ? 'flex-row items-center gap-2' : ''
      } ${getBorderClass(isInvalid || isTooLong, isFocused)}`}
    >
      {!isLabelHidden && (
        <View className="-mb-2 flex-row justify-between pt-2.5">
          <AppText variant="caption" tone="textMuted" className="shrink">
            {label}
          </AppText>
          {counter}
        </View>
      )}
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.textMuted}
        // Android would paint it opaque behind selected text, and has the color from its theme.
        selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`px-0 font-sans-medium text-[16px] text-text ${
          multiline ? 'min-h-[96px] py-3' : 'min-h-[46px] py-2'
        } ${isCounterInline ? 'min-w-0 flex-1' : ''}`}
        {...inputProps}
      />
      {isLabelHidden && counter && (
        <View className={multiline ? 'pb-2' : ''}>{counter}</View>
      )}
    </View>
  );
}

import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { getDayStart } from '../domain/periods';
import { combineDateAndTime } from '../domain/pickedTime';
import TimeField from './TimeField';

/**
 * Time fields side by side, with the picker of the open one beneath them. Each of fields is
 * { label, value, timeText, dateText?, isInvalid?, onChange }. onChange gets value with the picked
 * time or date, at second 0.
 */
export default function TimeFieldRow({ fields }) {
  const { DateTimePicker } = usePlatform();
  const [openPicker, setOpenPicker] = useState(null);
  const openField = fields[openPicker?.index];

  function togglePicker(index, mode) {
    const isOpen = openPicker?.index === index && openPicker.mode === mode;
    Keyboard.dismiss();
    setOpenPicker(isOpen ? null : { index, mode, openedAt: Date.now() });
  }

  function handleChange(pickedAt) {
    const { value, onChange } = openField;
    onChange(
      openPicker.mode === 'time'
        ? combineDateAndTime(value, pickedAt)
        : combineDateAndTime(pickedAt, value),
    );
  }

  return (
    <View>
      <View className="flex-row gap-2">
        {fields.map(({ value, onChange, ...fieldProps }, index) => (
          <TimeField
            key={index}
            openMode={openPicker?.index === index ? openPicker.mode : null}
            onPress={mode => togglePicker(index, mode)}
            {...fieldProps}
          />
        ))}
      </View>
      {openField && (
        <DateTimePicker
          key={`${openPicker.index}-${openPicker.mode}`}
          mode={openPicker.mode}
          value={openField.value}
          maximumValue={
            openPicker.mode === 'date'
              ? getDayStart(openPicker.openedAt, 1) - 1
              : undefined
          }
          onChange={handleChange}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}

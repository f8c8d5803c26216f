import { format } from 'date-fns/format';
import { useEffect, useRef } from 'react';

const INPUT_FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };
const LABELS = { time: 'Chọn giờ', date: 'Chọn ngày' };

function applyInputText(mode, text, value) {
  const date = new Date(value);
  if (mode === 'time') {
    const [hours, minutes] = text.split(':').map(Number);
    return date.setHours(hours, minutes, 0, 0);
  }
  const [year, month, day] = text.split('-').map(Number);
  return date.setFullYear(year, month - 1, day);
}

export default function DateTimePicker({
  mode,
  value,
  maximumValue,
  onChange,
  onClose,
}) {
  const inputRef = useRef(null);
  const text = format(value, INPUT_FORMATS[mode]);
  const isDate = mode === 'date';

  // The input is uncontrolled, because React would revert a partly typed value.
  useEffect(() => {
    if (inputRef.current.value !== text) {
      inputRef.current.value = text;
    }
  }, [text]);

  function handleInput({ target }) {
    if (target.value && !target.validity.rangeUnderflow) {
      onChange(applyInputText(mode, target.value, value));
    }
  }

  return (
    <input
      ref={inputRef}
      type={mode}
      className="date-time-picker"
      data-testid="date-time-picker"
      aria-label={LABELS[mode]}
      min={isDate ? '1970-01-01' : undefined}
      max={
        isDate && maximumValue
          ? format(maximumValue, INPUT_FORMATS.date)
          : undefined
      }
      onInput={handleInput}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
    />
  );
}

import { Platform } from 'react-native';
import DateTimeDialog from './DateTimeDialog';
import DateTimeSpinner from './DateTimeSpinner';

const Picker = Platform.OS === 'android' ? DateTimeDialog : DateTimeSpinner;

/**
 * Mount it while a field is open. mode is 'time' or 'date'; value, maximumValue and the
 * argument of onChange are timestamps. Only Android's dialog calls onClose.
 */
export default function DateTimePicker({ mode, maximumValue, ...props }) {
  // Android ignores a maximum in time mode, so iOS gets none either.
  const maximumDate =
    mode === 'date' && maximumValue ? new Date(maximumValue) : undefined;
  return <Picker key={mode} mode={mode} maximumDate={maximumDate} {...props} />;
}

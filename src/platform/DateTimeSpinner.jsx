import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, useColorScheme } from 'react-native';

export default function DateTimeSpinner({
  mode,
  value,
  maximumDate,
  onChange,
}) {
  const colorScheme = useColorScheme();
  return (
    <NativeDateTimePicker
      mode={mode}
      value={new Date(value)}
      maximumDate={maximumDate}
      display="spinner"
      // iOS has no is24Hour: the locale selects the 24-hour clock.
      locale="vi-VN"
      themeVariant={colorScheme === 'dark' ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date.getTime())}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

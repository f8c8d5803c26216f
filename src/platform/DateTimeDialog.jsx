import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Opens the dialog once, on mount. The library's component reopens it when a prop changes. */
export default function DateTimeDialog(props) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { mode, value, maximumDate } = propsRef.current;
    let isOpen = true;

    // Dismissing on unmount also reports a dismissal, which must not close the next picker.
    function handleClose() {
      if (isOpen) {
        isOpen = false;
        propsRef.current.onClose();
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => {
        propsRef.current.onChange(date.getTime());
        handleClose();
      },
      onDismiss: handleClose,
      onError: handleClose,
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, []);

  return null;
}

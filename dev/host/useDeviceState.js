import { useEffect, useState } from 'react';
import { readDeviceState, writeDeviceState } from '../deviceState';

export function useDeviceState(key) {
  const [value, setValue] = useState(() => readDeviceState(key));

  useEffect(() => {
    const refreshValue = () => setValue(readDeviceState(key));
    window.addEventListener('storage', refreshValue);
    return () => window.removeEventListener('storage', refreshValue);
  }, [key]);

  function updateValue(nextValue) {
    writeDeviceState(key, nextValue);
    setValue(nextValue);
  }

  return [value, updateValue];
}

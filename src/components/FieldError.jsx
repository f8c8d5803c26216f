import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ErrorMessage from './ErrorMessage';

/** EditorScreen provides scrollIntoView(view). */
export const ScrollIntoViewContext = createContext(null);

/** The error beside a field of an EditorScreen. Each new error scrolls into view. */
export default function FieldError({ error }) {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (error) {
      scrollIntoView(viewRef.current);
    }
  }, [error, scrollIntoView]);

  return error ? (
    <View ref={viewRef} collapsable={false}>
      <ErrorMessage error={error} />
    </View>
  ) : null;
}

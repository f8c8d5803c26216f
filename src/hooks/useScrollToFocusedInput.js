import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const LABEL_CLEARANCE = 48;

/** Scrolls the focused field to the top when the keyboard opens. Returns refs for a ScrollView and its one child. */
export function useScrollToFocusedInput() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, top - LABEL_CLEARANCE),
          }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}

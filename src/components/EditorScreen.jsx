import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../constants/theme';
import { clamp } from '../domain/numbers';
import { useReloadLock } from '../hooks/useReloadLock';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { t } from '../localization/i18n';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import ErrorMessage from './ErrorMessage';
import { ScrollIntoViewContext } from './FieldError';
import StackScreen from './StackScreen';

// Room for the button that may follow an error.
const ERROR_CLEARANCE = 64;

/**
 * A form with its Save button above the keyboard. It asks before unsaved changes are lost, and
 * closes once isFinished. error is one that belongs to no field; children show the others in a FieldError.
 */
export default function EditorScreen({
  title,
  hasUnsavedChanges,
  isSaving,
  isFinished,
  error,
  onSave,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef } = useScrollToFocusedInput();
  const viewportHeightRef = useRef(0);
  const [blockedAction, setBlockedAction] = useState(null);

  useReloadLock();
  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const scrollIntoView = useCallback(
    view =>
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset =
          top + height + ERROR_CLEARANCE - viewportHeightRef.current;
        scrollRef.current?.scrollTo({ y: clamp(offset, 0, top) });
      }),
    [contentRef, scrollRef],
  );

  function handleSave() {
    if (!isSaving && !isFinished) {
      // The keyboard could hide the field's error.
      Keyboard.dismiss();
      onSave();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom + PAGE_MARGIN / 2}
      className="flex-1 bg-background"
    >
      <StackScreen title={title}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={event => {
            viewportHeightRef.current = event.nativeEvent.layout.height;
          }}
        >
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-3.5 px-4 pb-4 pt-1"
          >
            <ScrollIntoViewContext value={scrollIntoView}>
              {children}
            </ScrollIntoViewContext>
          </View>
        </ScrollView>
        <View
          className="gap-2 px-4 pt-2"
          style={{ paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) }}
        >
          <ErrorMessage error={error} />
          <Button label={t('common.save')} onPress={handleSave} />
        </View>
      </StackScreen>
      {blockedAction && (
        <ConfirmSheet
          title={t('discard.title')}
          body={t('discard.body')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          confirmVariant="danger"
          onConfirmed={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

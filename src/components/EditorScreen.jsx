import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../constants/theme';
import { useReloadLock } from '../hooks/useReloadLock';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { t } from '../localization/i18n';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import ErrorMessage from './ErrorMessage';
import StackScreen from './StackScreen';

/**
 * A form with its Save button above the keyboard. It asks before unsaved changes are lost, and
 * closes once isFinished. error is one that belongs to no field; topFieldError is one that is shown
 * beside a field at the top, which is then scrolled into view.
 */
export default function EditorScreen({
  title,
  hasUnsavedChanges,
  isSaving,
  isFinished,
  error,
  topFieldError,
  onSave,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef } = useScrollToFocusedInput();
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

  useEffect(() => {
    if (topFieldError) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [topFieldError, scrollRef]);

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
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-3.5 px-4 pb-4 pt-1"
          >
            {children}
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

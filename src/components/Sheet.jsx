import { Mutex } from 'async-mutex';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADII } from '../constants/theme';
import { useThemeColors } from '../context/ThemeContext';
import { useReloadLock } from '../hooks/useReloadLock';
import DiscardQuestion from './DiscardQuestion';
import SheetHeader from './SheetHeader';

// iOS refuses to present a second modal, and never retries.
const presentationMutex = new Mutex();

/**
 * A bottom sheet that opens once it is mounted and no other is open, and calls onClose once it has closed.
 * - ref.current.close(afterClose) closes it. Navigate only in afterClose.
 * - ref.current.dismiss() acts as the user's dismissal: it calls onBack if that is given, asks first
 *   if hasUnsavedChanges, and does nothing while isLocked.
 * - hasDragControls turns swipe-to-close off, which would take the touches of a slider or a time picker.
 */
export default function Sheet({
  ref,
  title,
  subtitle,
  footer,
  isTall = false,
  isLocked = false,
  hasDragControls = false,
  hasUnsavedChanges = false,
  onBack,
  onClose,
  children,
}) {
  const colors = useThemeColors();
  const actionSheetRef = useRef(null);
  const afterCloseRef = useRef(null);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  useReloadLock();
  useEffect(() => {
    const lock = presentationMutex.acquire();
    lock.then(() => actionSheetRef.current?.show());
    return () => {
      lock.then(release => release());
    };
  }, []);
  useImperativeHandle(ref, () => ({ close, dismiss }));

  function close(afterClose) {
    afterCloseRef.current ??= afterClose;
    actionSheetRef.current.hide();
  }

  /** Returns whether the sheet may close. */
  function handleRequestClose() {
    if (onBack) {
      onBack();
      return false;
    }
    setIsAskingToDiscard(hasUnsavedChanges);
    return !isLocked && !hasUnsavedChanges;
  }

  function dismiss() {
    if (handleRequestClose()) {
      close();
    }
  }

  function handleClose() {
    onClose();
    afterCloseRef.current?.();
  }

  const footerContent = isAskingToDiscard ? (
    <DiscardQuestion
      onCancel={() => setIsAskingToDiscard(false)}
      onConfirm={() => close()}
    />
  ) : (
    footer
  );

  return (
    <ActionSheet
      ref={actionSheetRef}
      gestureEnabled={!hasDragControls && !isLocked}
      headerAlwaysVisible
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true, accessible: false }}
      containerStyle={[
        styles.container,
        isTall && styles.tall,
        { backgroundColor: colors.background },
      ]}
      indicatorStyle={{ ...styles.indicator, backgroundColor: colors.border }}
      onRequestClose={handleRequestClose}
      onClose={handleClose}
    >
      <SheetHeader
        title={title}
        subtitle={subtitle}
        onBack={onBack}
        onClose={isLocked ? null : dismiss}
      />
      {/* The key starts each page of a sheet at its top. */}
      <ScrollView
        key={title}
        style={styles.body}
        keyboardShouldPersistTaps="handled"
      >
        <View className={`gap-3 px-4 pt-1 ${footerContent ? 'pb-2' : 'pb-4'}`}>
          {children}
        </View>
      </ScrollView>
      {footerContent ? (
        <View className="gap-2 px-4 pb-3 pt-2">{footerContent}</View>
      ) : null}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tall: { height: '90%' },
  indicator: { width: 40, height: 4, marginTop: 10 },
  body: { flexShrink: 1 },
});

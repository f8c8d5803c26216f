import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADII } from '../constants/theme';
import { useReloadLock } from '../hooks/useReloadLock';
import { useThemeColors } from '../hooks/useThemeColors';
import SheetHeader from './SheetHeader';

/**
 * A bottom sheet that opens when it mounts, and calls onClose once it has closed.
 * - ref.current.close(afterClose) closes it. iOS presents one modal at a time, so navigate or open
 *   another sheet only in afterClose.
 * - onBack makes the back button and a dismissal return to the sheet's previous page.
 * - canClose() may return false to refuse a dismissal; isLocked refuses all and hides the close button.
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
  canClose = () => true,
  onBack,
  onClose,
  children,
}) {
  const colors = useThemeColors();
  const actionSheetRef = useRef(null);
  const afterCloseRef = useRef(null);

  useReloadLock();
  useEffect(() => {
    actionSheetRef.current.show();
  }, []);
  useImperativeHandle(ref, () => ({
    close(afterClose) {
      afterCloseRef.current = afterClose;
      actionSheetRef.current.hide();
    },
  }));

  function handleRequestClose() {
    if (onBack) {
      onBack();
      return false;
    }
    return !isLocked && canClose();
  }

  function handleClosePress() {
    if (handleRequestClose()) {
      actionSheetRef.current.hide();
    }
  }

  function handleClose() {
    onClose();
    afterCloseRef.current?.();
  }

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
        onClose={isLocked ? null : handleClosePress}
      />
      <ScrollView style={styles.body} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
      </ScrollView>
      {footer ? <View className="gap-2 px-4 pb-3">{footer}</View> : null}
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

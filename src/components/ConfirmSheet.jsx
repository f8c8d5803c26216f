import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { View } from 'react-native';
import { t } from '../localization/i18n';
import AppText from './AppText';
import Button from './Button';
import ErrorMessage from './ErrorMessage';
import Icon from './Icon';
import { useIsScreenNarrow } from './screenSize';
import Sheet from './Sheet';

const MIN_ICON_SCREEN_WIDTH = 300;

/**
 * Asks a question. Confirming awaits the optional action, whose failure is shown inline, then
 * closes the sheet and calls onConfirmed with the action's result.
 */
export default function ConfirmSheet({
  title,
  body,
  icon,
  confirmLabel,
  confirmVariant = 'primary',
  cancelLabel = t('common.cancel'),
  action,
  errorKey,
  onConfirmed,
  onClose,
  children,
}) {
  const sheetRef = useRef(null);
  const isNarrow = useIsScreenNarrow(MIN_ICON_SCREEN_WIDTH);
  const confirmation = useMutation({
    mutationFn: async () => action?.(),
    onSuccess(result) {
      const reportResult = () => onConfirmed?.(result);
      // Dismissing the sheet does not cancel an action that has begun.
      if (sheetRef.current) {
        sheetRef.current.close(reportResult);
      } else {
        reportResult();
      }
    },
  });

  function handleConfirm() {
    if (!confirmation.isPending && !confirmation.isSuccess) {
      confirmation.mutate();
    }
  }

  const footer = (
    <>
      <ErrorMessage error={confirmation.error} fallbackKey={errorKey} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={handleConfirm}
      />
      <Button
        label={cancelLabel}
        variant="neutral"
        onPress={() => sheetRef.current.close()}
      />
    </>
  );

  return (
    <Sheet ref={sheetRef} title={title} footer={footer} onClose={onClose}>
      {children}
      <View className="flex-row items-center gap-3.5 px-1">
        {icon && !isNarrow && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-warning-surface">
            <Icon icon={icon} size={24} tone="warning" />
          </View>
        )}
        <AppText tone="textMuted" className="flex-1">
          {body}
        </AppText>
      </View>
    </Sheet>
  );
}

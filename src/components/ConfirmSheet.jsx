import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { t } from '../localization/i18n';
import AppText from './AppText';
import Button from './Button';
import ErrorMessage from './ErrorMessage';
import Sheet from './Sheet';

/**
 * Asks a question. Confirming awaits the optional action, whose failure is shown inline, then
 * closes the sheet and calls onConfirmed with the action's result.
 */
export default function ConfirmSheet({
  title,
  body,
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
  const confirmation = useMutation({
    mutationFn: async () => action?.(),
    onSuccess: result => sheetRef.current.close(() => onConfirmed?.(result)),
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
      <AppText tone="textMuted" className="px-1">
        {body}
      </AppText>
    </Sheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useRef } from 'react';
import { showErrorToast, showToast } from '../../components/toasts';
import { usePlatform } from '../../context/PlatformContext';
import { t } from '../../localization/i18n';
import { IMAGE_SIZE } from './cardLayout';

const ERROR_KEYS = {
  save: 'errors.saveImageFailed',
  share: 'errors.shareImageFailed',
};

/** Saves or shares the card { kind, viewRef } that getCurrentCard resolves to, one export at a time. */
export function useCardExport(period, getCurrentCard) {
  const { imageCapture, photoLibrary, shareSheet } = usePlatform();
  // isPending changes only on the next render, which a double tap can precede.
  const isExportingRef = useRef(false);

  async function captureCurrentCard() {
    const { kind, viewRef } = await getCurrentCard();
    const date = lightFormat(period.startAt, 'yyyy-MM-dd');
    return imageCapture.capturePng(viewRef, {
      ...IMAGE_SIZE,
      fileName: `nhip-ngay-${period.kind}-${date}-${kind}.png`,
    });
  }

  const mutation = useMutation({
    async mutationFn(action) {
      const uri = await captureCurrentCard();
      return action === 'save'
        ? photoLibrary.saveImage(uri)
        : shareSheet.shareFile({ uri, mimeType: 'image/png' });
    },
    onSuccess(result) {
      if (result === 'saved') {
        showToast(t('recap.saved'));
      }
    },
    onError: (error, action) => showErrorToast(error, ERROR_KEYS[action]),
    onSettled() {
      isExportingRef.current = false;
    },
  });

  return {
    pendingAction: mutation.isPending ? mutation.variables : null,
    isPermissionDenied: mutation.data === 'denied',
    dismissDenial: mutation.reset,

    /** action is 'save' or 'share'. */
    exportCard(action) {
      if (!isExportingRef.current) {
        isExportingRef.current = true;
        mutation.mutate(action);
      }
    },
  };
}

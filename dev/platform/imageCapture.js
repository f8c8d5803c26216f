import html2canvas from 'html2canvas-pro';
import { addCacheFile } from './fileCache';

export const imageCapture = {
  async capturePng(viewRef, { width, height, fileName }) {
    const view = viewRef.current ?? viewRef;
    const { offsetWidth, offsetHeight } = view;
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = height;

    await html2canvas(view, {
      canvas,
      scale: width / offsetWidth,
      backgroundColor: null,
      logging: false,
      // A phone captures the view alone, without its ancestors' transforms and clipping.
      onclone(clonedDocument, clonedView) {
        clonedView.style.width = `${offsetWidth}px`;
        clonedView.style.height = `${offsetHeight}px`;
        clonedDocument.body.style.overflow = 'visible';
        clonedDocument.body.replaceChildren(clonedView);
      },
    });

    const blob = await new Promise(resolve => canvas.toBlob(resolve));
    const pngName = fileName.endsWith('.png') ? fileName : `${fileName}.png`;
    return addCacheFile(new File([blob], pngName, { type: blob.type }));
  },
};

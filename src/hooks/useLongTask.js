import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';

const PAINT_INTERVAL_MS = 100;

/** Resolves after the next frame, or in the background, where Android pauses timers. */
function waitForPaint() {
  return new Promise(resolve => {
    if (AppState.currentState === 'background') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', finishWaiting);
    requestAnimationFrame(() => setTimeout(finishWaiting, 0));

    function finishWaiting() {
      subscription.remove();
      resolve();
    }
  });
}

/**
 * A mutation of runTask(onProgress), which starts once its pending state is painted.
 * Adds progress (0 to 1), and start(), which does nothing while the task runs.
 */
export function useLongTask(runTask, options) {
  const [progress, setProgress] = useState(0);
  const isRunningRef = useRef(false);

  async function runWithProgress() {
    let paintedAt;
    async function paintProgress(fraction) {
      setProgress(fraction);
      await waitForPaint();
      paintedAt = Date.now();
    }
    await paintProgress(0);
    return runTask(fraction =>
      // The absolute value covers a clock that is set back during the task.
      fraction === 1 || Math.abs(Date.now() - paintedAt) >= PAINT_INTERVAL_MS
        ? paintProgress(fraction)
        : undefined,
    );
  }

  const mutation = useMutation({
    ...options,
    mutationFn: runWithProgress,
    // A parsed import file is large, so it is not cached after a reset.
    gcTime: 0,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function start() {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate();
    }
  }

  return { ...mutation, progress, start };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer, useRef } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../constants/time';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the current time, and renders again at each multiple of intervalMs after originAt.
 * No timer runs while the screen is out of view.
 */
export function useNow(intervalMs = MINUTE_MS, originAt = 0) {
  const services = useServices();
  const [, renderAgain] = useReducer(count => count + 1, 0);
  // A ref, so that a write can advance the time for the render that its new entries cause anyway.
  const nowRef = useRef(Date.now());

  useFocusEffect(
    useCallback(() => {
      const getTickIndex = time => Math.floor((time - originAt) / intervalMs);
      let timeoutId;

      function updateNow() {
        const previousTickIndex = getTickIndex(nowRef.current);
        nowRef.current = Date.now();
        const tickIndex = getTickIndex(nowRef.current);
        if (tickIndex !== previousTickIndex) {
          renderAgain();
        }
        clearTimeout(timeoutId);
        if (AppState.currentState !== 'background') {
          const nextTickAt = originAt + (tickIndex + 1) * intervalMs;
          timeoutId = setTimeout(updateNow, nextTickAt - nowRef.current);
        }
      }

      updateNow();
      const unsubscribe = services.subscribeToCommits(updateNow);
      const subscription = AppState.addEventListener('change', updateNow);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
        subscription.remove();
      };
    }, [intervalMs, originAt, services]),
  );

  return nowRef.current;
}

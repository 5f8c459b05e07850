import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../domain/time/time';
import { useServices } from '../services';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Returns the current time truncated to `resolutionMs`, and renders again at
 * each multiple of it while the screen is visible.
 */
export function useCurrentTime(resolutionMs: number = MINUTE_MS): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timerId: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        const delayMs = resolutionMs - (clock.getCurrentTime() % resolutionMs);
        timerId = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      }
      if (isVisible) {
        scheduleTick();
      }
      return () => clearTimeout(timerId);
    },
    [clock, isVisible, resolutionMs],
  );

  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getCurrentTime() / resolutionMs) * resolutionMs,
  );
}

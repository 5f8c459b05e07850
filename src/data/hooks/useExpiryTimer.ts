import { useEffect, useReducer } from 'react';
import { DAY_MS } from '../../domain/time/time';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services';

/** Returns the exact current time, and renders again at the next of `expiryTimes`. */
export function useExpiryTimer(expiryTimes: number[]): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  const now = clock.getCurrentTime();
  const nextTime = Math.min(...expiryTimes.filter(time => time > now));

  useEffect(() => {
    if (!isVisible || nextTime === Infinity) {
      return;
    }
    // setTimeout overflows above 2^31 ms.
    const delayMs = Math.min(nextTime - clock.getCurrentTime(), DAY_MS);
    const timerId = setTimeout(addTick, delayMs);
    return () => clearTimeout(timerId);
  }, [clock, isVisible, nextTime, tickCount]);

  return now;
}

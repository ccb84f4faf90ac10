import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the device time in Unix milliseconds, and renders again to keep relative times true. */
export function useNow(): number {
  const { clock } = useServices().device;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.now();
}

import { useEffect, useState } from 'react';

import { usePlatform } from './usePlatform';
import { useServices } from './useServices';

/** Returns corrected UTC, and renders again at each multiple of `intervalMs` while `isActive`. */
export function useCorrectedTime(intervalMs: number, isActive: boolean = true): number {
  const { clock: deviceClock } = usePlatform();
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let cancelTimer: () => void;
    function updateTime(): void {
      const timeMs = clock.getNowMs();
      setNowMs(timeMs);
      cancelTimer = deviceClock.startTimer(updateTime, intervalMs - (timeMs % intervalMs));
    }
    updateTime();
    return () => cancelTimer();
  }, [clock, deviceClock, intervalMs, isActive]);

  return nowMs;
}

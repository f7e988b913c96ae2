import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { getSlotDurationMs, getSlotStartMs } from '@core/slot';
import type { CancelTimer } from '@platform/Clock';

import type { ProfileService } from '../ProfileService';
import type { ClockService } from './ClockService';
import type { SlotProgress } from './ReceiveService';
import { subscribeToEvent } from './subscriptions';

/**
 * Reports the progress that slots must have made by each slot boundary, so that sequencing goes on
 * while the decoder is slow or gets no audio: the slot that has just ended is `onTime`, and the one
 * before it is `final`.
 */
export function subscribeToSlotDeadlines(
  clock: ClockService,
  profile: ProfileService,
  listener: (progress: SlotProgress) => void,
): Unsubscribe {
  let cancelTimer: CancelTimer | null = null;

  function scheduleBoundary(): void {
    const mode = profile.getProfile().defaultMode;
    const durationMs = getSlotDurationMs(mode);
    const slotStartMs = getSlotStartMs(clock.getNowMs(), mode);
    cancelTimer?.();
    cancelTimer = clock.startTimerAt(slotStartMs + durationMs, () => {
      scheduleBoundary();
      listener({ slotStartMs: slotStartMs - durationMs, stage: 'final' });
      listener({ slotStartMs, stage: 'onTime' });
    });
  }

  const unsubscribeClock = subscribeToEvent(clock.events, 'change', scheduleBoundary);
  const unsubscribeProfile = profile.subscribe((current, previous) => {
    if (current.defaultMode !== previous.defaultMode) {
      scheduleBoundary();
    }
  });
  scheduleBoundary();
  return () => {
    cancelTimer?.();
    unsubscribeClock();
    unsubscribeProfile();
  };
}

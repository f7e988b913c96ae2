import type { WakeLock } from '@platform/WakeLock';

export class FakeWakeLock implements WakeLock {
  isActive = false;

  setActive(isActive: boolean): void {
    this.isActive = isActive;
  }
}

import type { HaltKey } from '../HaltKey';

export const escapeKey: HaltKey = {
  subscribe(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape') {
        listener();
      }
    }
    // Text fields stop the event before it bubbles.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};

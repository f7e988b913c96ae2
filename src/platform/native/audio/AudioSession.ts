import { AudioManager } from 'react-native-audio-api';

/** The hardware rate of phones and USB radio interfaces, so the library rarely has to resample. */
export const SESSION_SAMPLE_RATE_HZ = 48_000;

export type SessionClient = 'input' | 'output';

/** The iOS audio session and Android's audio focus, which capture and playback share. */
export class AudioSession {
  private readonly clients = new Set<SessionClient>();
  private queue: Promise<void> = Promise.resolve();
  private isInterrupted = false;

  constructor() {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      // Disables the system's gain control and equalization.
      iosMode: 'measurement',
      iosOptions: ['defaultToSpeaker'],
    });
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      this.isInterrupted = type === 'began';
      if (!this.isInterrupted) {
        this.enqueueCleanup(() => this.deactivateIfUnused());
      }
    });
  }

  /**
   * Runs `operation` after all earlier ones. The library runs its calls on a thread pool, where a
   * late deactivation would stop a recorder that has just started.
   */
  enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** Like `enqueue`, for a release whose failure leaves the caller nothing to do. */
  enqueueCleanup(operation: () => Promise<void>): void {
    this.enqueue(operation).catch(() => undefined);
  }

  /** Call only from an enqueued operation. */
  async acquire(client: SessionClient): Promise<void> {
    this.clients.add(client);
    // Exclusive focus mutes Android's notification sounds, which would key a radio through VOX.
    AudioManager.observeAudioInterruptions('gainTransientExclusive');
    await AudioManager.setAudioSessionActivity(true);
    this.isInterrupted = false;
  }

  /**
   * Deactivates after the operations already enqueued, so that a restart keeps the session active.
   * Reactivation can change the iOS route, which would cause another restart.
   */
  release(client: SessionClient): void {
    this.clients.delete(client);
    this.enqueueCleanup(() => this.deactivateIfUnused());
  }

  private async deactivateIfUnused(): Promise<void> {
    // The system reports the end of an interruption only while the app still observes it.
    if (this.clients.size > 0 || this.isInterrupted) {
      return;
    }
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }
}

import type { AudioDevice } from './Audio';

export const SYSTEM_AUDIO_DEVICE: AudioDevice = {
  id: 'system-audio',
  name: 'System audio',
  kind: 'other',
};

/** The sound that the computer plays, as an input. */
export interface SystemAudio {
  /** While true, AudioDevices lists SYSTEM_AUDIO_DEVICE and AudioInput can capture it. */
  setAvailable(isAvailable: boolean): void;
}

import { getDialForMode } from '@core/dialFrequency';
import type { Mode } from '@modem/mode';

import type { ProfileService } from '../ProfileService';

/** The app cannot read the radio, so the operator states and confirms its dial frequency. */
export class TuningService {
  constructor(private readonly profile: ProfileService) {}

  /** Moves to the standard dial frequency of `mode`, which the operator then has to confirm. */
  selectMode(mode: Mode): void {
    const current = this.profile.getProfile();
    if (mode === current.defaultMode) {
      return;
    }
    const dialFreqHz = getDialForMode(current.dialFreqHz, mode);
    const isDialConfirmed = current.isDialConfirmed && dialFreqHz === current.dialFreqHz;
    void this.profile.update({ defaultMode: mode, dialFreqHz, isDialConfirmed });
  }

  selectDial(dialFreqHz: number): void {
    void this.profile.update({ dialFreqHz, isDialConfirmed: true });
  }

  confirmDial(): void {
    void this.profile.update({ isDialConfirmed: true });
  }
}

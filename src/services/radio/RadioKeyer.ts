import { isPttUsed, type RadioSettings } from '@core/radio/settings';
import { findRadioBlocker } from '@core/radio/status';
import type { Clock } from '@platform/Clock';
import { PTT_RENEWAL_INTERVAL_MS, type RadioControl } from '@platform/RadioControl';

import { Timer } from '../station/subscriptions';
import type { Keyer } from '../station/transmitTypes';

export interface RadioKeyerDependencies {
  readonly control: RadioControl;
  readonly clock: Clock;
  readonly settings: RadioSettings;
  getDialFreqHz(): number;
}

/** Reads the radio back before every transmission, and keys it unless VOX does. */
export class RadioKeyer implements Keyer {
  readonly leadMs: number;
  readonly tailMs: number;
  private readonly renewalTimer: Timer;
  private unkeyCount = 0;

  constructor(private readonly dependencies: RadioKeyerDependencies) {
    const { clock, settings } = dependencies;
    this.leadMs = isPttUsed(settings) ? settings.pttLeadMs : 0;
    this.tailMs = isPttUsed(settings) ? settings.pttTailMs : 0;
    this.renewalTimer = new Timer(clock);
  }

  async key(): Promise<void> {
    const { control, settings, getDialFreqHz } = this.dependencies;
    const { unkeyCount } = this;
    const status = await control.readStatus();
    const blocker = findRadioBlocker(status, settings.model);
    if (blocker) {
      throw new Error(`The radio cannot transmit: ${blocker}`);
    }
    if (status.freqHz !== getDialFreqHz()) {
      throw new Error(`The radio is on ${status.freqHz} Hz, expected ${getDialFreqHz()} Hz`);
    }
    if (isPttUsed(settings) && unkeyCount === this.unkeyCount) {
      this.scheduleRenewal();
      await control.key();
    }
  }

  unkey(): void {
    this.unkeyCount++;
    this.renewalTimer.cancel();
    this.dependencies.control.unkey();
  }

  private scheduleRenewal(): void {
    this.renewalTimer.start(() => {
      this.dependencies.control.renewPtt();
      this.scheduleRenewal();
    }, PTT_RENEWAL_INTERVAL_MS);
  }
}

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { findBandName } from '@core/band';
import type { StationProfile } from '@core/profile';
import { getConnection, isPttUsed, type RadioSettings } from '@core/radio/settings';
import { findRadioBlocker, type RadioStatus } from '@core/radio/status';
import type { Platform } from '@platform/Platform';
import {
  type PttFault,
  type RadioControl,
  RadioError,
  type RadioErrorCode,
  type RadioEvent,
  type SerialPortInfo,
} from '@platform/RadioControl';

import type { EntitlementService } from '../pro/EntitlementService';
import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import { Timer, unsubscribeAll } from '../station/subscriptions';
import { RadioKeyer } from './RadioKeyer';
import type { RadioSettingsService } from './RadioSettingsService';

export type RadioLink =
  | { readonly state: 'off' | 'connecting' }
  | { readonly state: 'connected'; readonly status: RadioStatus }
  /** Lasts while the connection is being retried. */
  | { readonly state: 'failed'; readonly code: RadioErrorCode };

export type RadioNotice =
  { readonly kind: PttFault } | { readonly kind: 'tuningFailed'; readonly freqHz: number };

export interface RadioState {
  readonly link: RadioLink;
  readonly notice: RadioNotice | null;
}

export interface RadioDependencies {
  readonly platform: Pick<Platform, 'clock' | 'radioControl'>;
  readonly profile: ProfileService;
  readonly entitlement: EntitlementService;
  readonly radioSettings: RadioSettingsService;
  readonly station: Pick<StationServices, 'receive' | 'transmit'>;
}

export const RECONNECT_DELAY_MS = 3000;

function listKeyerSettings(settings: RadioSettings): unknown[] {
  return [isPttUsed(settings), settings.pttLeadMs, settings.pttTailMs];
}

/** Keeps the radio's dial and the profile's equal, and gives TransmitService its keyer. */
export class RadioService implements Service {
  readonly store = createStore<RadioState>(() => ({ link: { state: 'off' }, notice: null }));
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly reconnectTimer: Timer;
  /** null unless radio control is unlocked and turned on. */
  private control: RadioControl | null = null;
  /** Identifies the latest connect or tune, so that earlier results are ignored. */
  private operationId = 0;
  private isTuning = false;

  constructor(private readonly dependencies: RadioDependencies) {
    this.reconnectTimer = new Timer(dependencies.platform.clock);
  }

  start(): void {
    const { entitlement, platform, profile, radioSettings } = this.dependencies;
    if (!platform.radioControl) {
      return;
    }
    this.subscriptions.push(
      platform.radioControl.subscribe(event => this.handleEvent(event)),
      entitlement.subscribe(() => this.reconnect()),
      radioSettings.subscribe((current, previous) => this.handleSettingsChange(current, previous)),
      profile.subscribe((current, previous) => this.handleProfileChange(current, previous)),
    );
    this.reconnect();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.disconnect();
  }

  async listPorts(): Promise<SerialPortInfo[]> {
    return (await this.dependencies.platform.radioControl?.listPorts()) ?? [];
  }

  /** Applies the settings afresh, which is also the connection test. */
  reconnect(): void {
    const { entitlement, platform, radioSettings } = this.dependencies;
    const { isEnabled, portPath } = radioSettings.getSettings();
    this.disconnect();
    if (platform.radioControl && isEnabled && portPath && entitlement.isUnlocked('radioControl')) {
      this.control = platform.radioControl;
      this.installKeyer();
      this.store.setState({ link: { state: 'connecting' } });
      void this.connect(this.control);
    }
  }

  /** Puts the radio on the profile's dial frequency, in its data mode and without split. */
  async tuneRadio(): Promise<void> {
    const { control } = this;
    const previousStatus = this.getStatus();
    if (!control || !previousStatus) {
      return;
    }
    const freqHz = this.dependencies.profile.getProfile().dialFreqHz;
    const operationId = ++this.operationId;
    this.isTuning = true;
    this.dependencies.station.receive.setDialKnown(false);
    const status = await control.tune(freqHz).catch(() => null);
    if (operationId !== this.operationId) {
      return;
    }
    this.isTuning = false;
    if (status?.freqHz !== freqHz) {
      this.store.setState({ notice: { kind: 'tuningFailed', freqHz } });
    }
    // After a failure, the next poll says where the radio is.
    if (status) {
      this.followStatus(status);
    }
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  private getStatus(): RadioStatus | null {
    const { link } = this.store.getState();
    return link.state === 'connected' ? link.status : null;
  }

  private handleProfileChange(current: StationProfile, previous: StationProfile): void {
    const { dialFreqHz, isDialConfirmed } = current;
    const isRadioOnDial = !this.isTuning && dialFreqHz === this.getStatus()?.freqHz;
    if (isDialConfirmed && this.store.getState().link.state === 'failed') {
      // Choosing a band confirms it, but the radio has not moved.
      void this.dependencies.profile.update({ isDialConfirmed: false });
    } else if (dialFreqHz !== previous.dialFreqHz && !isRadioOnDial) {
      void this.tuneRadio();
    }
  }

  private handleSettingsChange(settings: RadioSettings, previous: RadioSettings): void {
    const isSameConnection = shallow(getConnection(settings), getConnection(previous));
    if (settings.isEnabled !== previous.isEnabled || !isSameConnection) {
      this.reconnect();
    } else if (this.control && !shallow(listKeyerSettings(settings), listKeyerSettings(previous))) {
      this.installKeyer();
    }
  }

  private installKeyer(): void {
    const { platform, profile, radioSettings, station } = this.dependencies;
    const { control } = this;
    station.transmit.setKeyer(
      control &&
        new RadioKeyer({
          control,
          clock: platform.clock,
          settings: radioSettings.getSettings(),
          getDialFreqHz: () => profile.getProfile().dialFreqHz,
        }),
    );
  }

  private async connect(control: RadioControl): Promise<void> {
    const operationId = ++this.operationId;
    const connection = getConnection(this.dependencies.radioSettings.getSettings());
    try {
      const status = await control.connect(connection);
      if (operationId === this.operationId) {
        this.followStatus(status);
      }
    } catch (error) {
      if (operationId === this.operationId) {
        this.handleLinkFailure(control, error instanceof RadioError ? error.code : 'portClosed');
      }
    }
  }

  private disconnect(): void {
    const { control } = this;
    if (!control) {
      return;
    }
    this.control = null;
    this.dependencies.station.transmit.halt();
    this.installKeyer();
    this.resetLink({ state: 'off' });
    this.dependencies.station.receive.setDialKnown(true);
    void control.disconnect();
  }

  private resetLink(link: RadioLink): void {
    this.operationId++;
    this.isTuning = false;
    this.reconnectTimer.cancel();
    this.store.setState({ link });
  }

  private handleEvent(event: RadioEvent): void {
    const { control } = this;
    if (event.type === 'pttFault') {
      this.handlePttFault(event.fault);
    }
    if (!control || !this.getStatus()) {
      return;
    }
    if (event.type === 'disconnected') {
      this.handleLinkFailure(control, event.code);
    } else if (event.type === 'status' && !this.isTuning) {
      this.followStatus(event.status);
    }
  }

  private handlePttFault(fault: PttFault): void {
    const { transmit } = this.dependencies.station;
    if (fault !== 'suspended' || transmit.store.getState().isEnabled) {
      transmit.halt();
      this.store.setState({ notice: { kind: fault } });
    }
  }

  private handleLinkFailure(control: RadioControl, code: RadioErrorCode): void {
    const { profile, station } = this.dependencies;
    if (this.store.getState().link.state !== 'failed') {
      station.transmit.halt();
      void profile.update({ isDialConfirmed: false });
    }
    this.resetLink({ state: 'failed', code });
    this.reconnectTimer.start(() => void this.connect(control), RECONNECT_DELAY_MS);
  }

  private followStatus(status: RadioStatus): void {
    const { profile, radioSettings, station } = this.dependencies;
    const blocker = findRadioBlocker(status, radioSettings.getSettings().model);
    // The profile keeps its dial outside the bands, so TransmitService sees no change of tuning.
    const hasLeftBands = blocker === 'outOfBand' && status.freqHz !== this.getStatus()?.freqHz;
    if (hasLeftBands || (blocker && station.transmit.isTransmitting())) {
      station.transmit.halt();
    }
    if (!shallow(status, this.getStatus())) {
      this.store.setState({ link: { state: 'connected', status } });
    }
    const current = profile.getProfile();
    const isDialConfirmed = findBandName(status.freqHz) !== null;
    const dialFreqHz = isDialConfirmed ? status.freqHz : current.dialFreqHz;
    if (dialFreqHz !== current.dialFreqHz || isDialConfirmed !== current.isDialConfirmed) {
      void profile.update({ dialFreqHz, isDialConfirmed });
    }
    station.receive.setDialKnown(isDialConfirmed);
  }
}

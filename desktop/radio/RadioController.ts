import mitt from 'mitt';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { RadioConnection } from '@core/radio/settings';
import type { RadioStatus } from '@core/radio/status';
import type { Clock } from '@platform/Clock';
import {
  type PttFault,
  type RadioControl,
  RadioError,
  type RadioErrorCode,
  type RadioEvent,
  type SerialPortInfo,
} from '@platform/RadioControl';
import { subscribeToEvent, Timer } from '@services/station/subscriptions';
import { getErrorMessage } from '@utils/errors';

import { CivBus } from './CivBus';
import { IcomRadio } from './IcomRadio';
import { PttGuard } from './PttGuard';
import type { SerialConnection, SerialDriver } from './SerialDriver';

/** The operator can turn the radio's own announcements off. */
export const POLL_INTERVAL_MS = 1000;
const BROADCAST_POLL_DELAY_MS = 50;
/** How long a release of PTT may delay retuning or closing the port. */
const RELEASE_TIMEOUT_MS = 3000;

interface Link {
  readonly serial: SerialConnection;
  readonly bus: CivBus;
  readonly radio: IcomRadio;
  readonly ptt: PttGuard;
}

/** The connection to one Icom radio. Operations run in turn; PTT waits for none of them. */
export class RadioController implements RadioControl {
  private readonly events = mitt<{ event: RadioEvent }>();
  private readonly pollTimer: Timer;
  private link: Link | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isPollDue = false;

  constructor(
    private readonly driver: SerialDriver,
    private readonly clock: Clock,
  ) {
    this.pollTimer = new Timer(clock);
  }

  listPorts(): Promise<SerialPortInfo[]> {
    return this.driver.listPorts();
  }

  connect(connection: RadioConnection): Promise<RadioStatus> {
    this.unkey();
    return this.enqueue(async () => {
      await this.closeLink();
      const link = await this.openLink(connection);
      this.link = link;
      try {
        // An earlier run may have ended with the radio keyed.
        await link.radio.unkey();
        const status = await link.radio.readStatus();
        this.schedulePoll(POLL_INTERVAL_MS);
        return status;
      } catch (error) {
        await this.closeLink();
        throw error;
      }
    });
  }

  disconnect(): Promise<void> {
    this.unkey();
    return this.enqueue(() => this.closeLink());
  }

  readStatus(): Promise<RadioStatus> {
    return this.enqueue(() => this.getLink().radio.readStatus());
  }

  tune(freqHz: number): Promise<RadioStatus> {
    return this.enqueue(async () => {
      const { ptt, radio } = this.getLink();
      if (ptt.isReleasing()) {
        await this.releasePtt(ptt);
      }
      return radio.tune(freqHz);
    });
  }

  async key(): Promise<void> {
    await this.getLink().ptt.key();
  }

  renewPtt(): void {
    this.link?.ptt.renew();
  }

  unkey(): void {
    void this.link?.ptt.unkey();
  }

  /** Releases PTT, if it is on, and tells the subscribers why. */
  forceRelease(fault: PttFault): void {
    this.link?.ptt.forceRelease(fault);
  }

  /** Reports a fault even between transmissions, which would otherwise resume on waking. */
  suspend(): void {
    this.unkey();
    this.emitEvent({ type: 'pttFault', fault: 'suspended' });
  }

  subscribe(listener: (event: RadioEvent) => void): Unsubscribe {
    return subscribeToEvent(this.events, 'event', listener);
  }

  private getLink(): Link {
    if (!this.link) {
      throw new RadioError('portClosed', 'The radio is not connected');
    }
    return this.link;
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async openLink({ portPath, baudRate, address, model }: RadioConnection): Promise<Link> {
    const { clock } = this;
    const bus = new CivBus({
      clock,
      address,
      write: bytes => serial.write(bytes),
      onBroadcast: () => this.requestPoll(),
    });
    const serial: SerialConnection = await this.driver
      .open({
        path: portPath,
        baudRate,
        onData: bytes => bus.receiveBytes(bytes),
        onDisconnect: () => {
          bus.close();
          this.requestPoll();
        },
      })
      .catch(error => {
        throw new RadioError('portUnavailable', getErrorMessage(error));
      });
    const radio = new IcomRadio(bus, model);
    const ptt = new PttGuard(radio, clock, fault => this.emitEvent({ type: 'pttFault', fault }));
    return { serial, bus, radio, ptt };
  }

  private async closeLink(): Promise<void> {
    const { link } = this;
    this.link = null;
    this.isPollDue = false;
    this.pollTimer.cancel();
    if (link) {
      await this.releasePtt(link.ptt);
      link.bus.close();
      await link.serial.close();
    }
  }

  private releasePtt(ptt: PttGuard): Promise<void> {
    return new Promise(resolve => {
      const cancelTimeout = this.clock.startTimer(resolve, RELEASE_TIMEOUT_MS);
      void ptt.unkey().then(cancelTimeout).then(resolve);
    });
  }

  /** A turning dial sends many announcements, which share one poll. */
  private requestPoll(): void {
    if (!this.isPollDue) {
      this.isPollDue = true;
      this.schedulePoll(BROADCAST_POLL_DELAY_MS);
    }
  }

  private schedulePoll(delayMs: number): void {
    this.pollTimer.start(() => void this.enqueue(() => this.pollRadio()), delayMs);
  }

  private async pollRadio(): Promise<void> {
    const { link } = this;
    this.isPollDue = false;
    if (!link) {
      return;
    }
    try {
      // The port stays open, whatever else fails, for as long as PTT off is being repeated.
      if (!link.ptt.isReleasing()) {
        this.emitEvent({ type: 'status', status: await link.radio.readStatus() });
      }
    } catch (error) {
      link.ptt.forceRelease('unconfirmed');
      if (!link.ptt.isReleasing()) {
        return this.dropLink(error instanceof RadioError ? error.code : 'portClosed');
      }
    }
    if (!this.isPollDue) {
      this.schedulePoll(POLL_INTERVAL_MS);
    }
  }

  private async dropLink(code: RadioErrorCode): Promise<void> {
    await this.closeLink();
    this.emitEvent({ type: 'disconnected', code });
  }

  private emitEvent(event: RadioEvent): void {
    this.events.emit('event', event);
  }
}

import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { ModemEvent, ModemRequest, SynthesisRequest } from '@modem/worker/protocol';
import type { Platform } from '@platform/Platform';

import type { Service } from '../Service';
import { Timer, unsubscribeAll } from './subscriptions';

export interface DecoderState {
  /** `failed`: several workers in a row have ended. Restarts continue. */
  readonly status: 'starting' | 'ready' | 'restarting' | 'failed';
  /** null until the worker has timed itself. */
  readonly hasJit: boolean | null;
}

export type SynthesisParameters = Omit<SynthesisRequest, 'type' | 'requestId'>;
export type Waveform = Extract<ModemEvent, { type: 'waveform' }>;
export type StreamEvent = Extract<ModemEvent, { streamId: number }>;

interface PendingSynthesis {
  readonly request: SynthesisRequest;
  resolve(waveform: Waveform): void;
  reject(error: Error): void;
}

const HEARTBEAT_INTERVAL_MS = 5000;
/** Without a JIT, one decoding stage can keep the worker silent for several intervals. */
const MAX_SILENT_HEARTBEAT_COUNT = 6;
const FIRST_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 30_000;
const REPORTED_FAILURE_COUNT = 3;

/** Keeps a modem worker running, and replaces one that ends or stops answering. */
export class DecoderService implements Service {
  /** `ready`: a new worker has started and holds no state. */
  readonly events = mitt<{ ready: undefined; stream: StreamEvent }>();
  readonly store = createStore<DecoderState>(() => ({ status: 'starting', hasJit: null }));

  private readonly subscriptions: Unsubscribe[] = [];
  private readonly timer: Timer;
  private pendingSynthesis: PendingSynthesis | null = null;
  private lastRequestId = 0;
  private silentHeartbeatCount = 0;
  private failureCount = 0;

  constructor(private readonly platform: Pick<Platform, 'clock' | 'decoderHost' | 'lifecycle'>) {
    this.timer = new Timer(platform.clock);
  }

  start(): void {
    this.subscriptions.push(
      this.platform.lifecycle.subscribe(() => {
        this.silentHeartbeatCount = 0;
      }),
    );
    this.startWorker();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.timer.cancel();
    this.platform.decoderHost.stop();
  }

  /** Drops `request` while no worker is ready. */
  send(request: ModemRequest): void {
    if (this.store.getState().status === 'ready') {
      this.platform.decoderHost.send(request);
    }
  }

  /** Survives a worker restart. A later call rejects this one. */
  synthesize(parameters: SynthesisParameters): Promise<Waveform> {
    this.pendingSynthesis?.reject(new Error('Synthesis was replaced by a later request'));
    const request: SynthesisRequest = {
      ...parameters,
      type: 'synthesize',
      requestId: ++this.lastRequestId,
    };
    return new Promise((resolve, reject) => {
      this.pendingSynthesis = { request, resolve, reject };
      this.send(request);
    });
  }

  private startWorker(): void {
    this.silentHeartbeatCount = 0;
    this.timer.start(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.platform.decoderHost.start({
      onEvent: event => this.handleEvent(event),
      onTerminated: () => this.scheduleRestart(),
    });
  }

  private scheduleRestart(): void {
    this.platform.decoderHost.stop();
    const delayMs = Math.min(FIRST_RESTART_DELAY_MS * 2 ** this.failureCount, MAX_RESTART_DELAY_MS);
    this.failureCount++;
    const status = this.failureCount >= REPORTED_FAILURE_COUNT ? 'failed' : 'restarting';
    this.store.setState({ status });
    this.timer.start(() => this.startWorker(), delayMs);
  }

  private checkHeartbeat(): void {
    // A phone suspends the worker in the background.
    if (this.platform.lifecycle.getState() === 'foreground') {
      this.silentHeartbeatCount++;
    }
    if (this.silentHeartbeatCount > MAX_SILENT_HEARTBEAT_COUNT) {
      this.scheduleRestart();
      return;
    }
    this.timer.start(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.send({ type: 'ping' });
  }

  private handleEvent(event: ModemEvent): void {
    this.silentHeartbeatCount = 0;
    switch (event.type) {
      case 'ready':
        return this.handleReady();
      case 'speed':
        return this.store.setState({ hasJit: event.hasJit });
      case 'pong':
        this.failureCount = 0;
        return;
      case 'waveform':
        return this.takeSynthesis(event.requestId)?.resolve(event);
      case 'synthesisFailed':
        return this.takeSynthesis(event.requestId)?.reject(new Error(event.reason));
      default:
        return this.events.emit('stream', event);
    }
  }

  private handleReady(): void {
    this.store.setState({ status: 'ready' });
    this.events.emit('ready');
    if (this.pendingSynthesis) {
      this.send(this.pendingSynthesis.request);
    }
  }

  private takeSynthesis(requestId: number): PendingSynthesis | null {
    const synthesis = this.pendingSynthesis;
    if (synthesis?.request.requestId !== requestId) {
      return null;
    }
    this.pendingSynthesis = null;
    return synthesis;
  }
}

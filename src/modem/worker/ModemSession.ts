import { CallsignHashTable } from '../message';
import type { ModemEvent, ModemRequest, ReceiverPriors, SynthesisRequest } from './protocol';
import { ReceiveStream } from './ReceiveStream';
import { synthesizeTransmission } from './synthesizeTransmission';

export interface ModemSessionOptions {
  readonly emitEvent: (event: ModemEvent) => void;
  /** Monotonic time for the receiver's deadlines. Without it, every stage runs to its end. */
  readonly getTimeMs?: () => number;
}

/**
 * The modem behind the worker protocol, independent of any host. A request is handled at once;
 * decoding happens only in `runStep`, so the host decides when to yield.
 */
export class ModemSession {
  private readonly hashTable = new CallsignHashTable();
  private stream: ReceiveStream | null = null;
  private priors: ReceiverPriors | null = null;

  constructor(private readonly options: ModemSessionOptions) {}

  handleRequest(request: ModemRequest): void {
    const { emitEvent, getTimeMs } = this.options;
    switch (request.type) {
      case 'startStream':
        this.stream = new ReceiveStream({
          streamId: request.streamId,
          mode: request.mode,
          hashTable: this.hashTable,
          getTimeMs,
          emitEvent,
        });
        return this.applyPriors();
      case 'setPriors':
        this.priors = request.priors;
        return this.applyPriors();
      case 'restoreState':
        request.callsigns.forEach(callsign => this.hashTable.addCallsign(callsign));
        return this.stream?.receiver.restoreDecodes(request.recentDecodes);
      case 'audio':
        return this.stream?.pushAudio(request, request.sampleRateHz);
      case 'synthesize':
        return emitEvent(createSynthesisEvent(request));
      case 'ping':
        return emitEvent({ type: 'pong' });
    }
  }

  /** Decodes for a few milliseconds. Returns true while more work remains. */
  runStep(): boolean {
    return this.stream?.receiver.runStep() ?? false;
  }

  private applyPriors(): void {
    if (this.priors !== null) {
      this.stream?.receiver.setPriors(this.priors);
    }
  }
}

function createSynthesisEvent(request: SynthesisRequest): ModemEvent {
  const { requestId } = request;
  try {
    return { type: 'waveform', requestId, ...synthesizeTransmission(request) };
  } catch (error) {
    return { type: 'synthesisFailed', requestId, reason: (error as Error).message };
  }
}

import { fromByteArray } from 'base64-js';
import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';
import {
  type AppMessage,
  decodeSamples,
  encodeSamples,
  type PageMessage,
  WAVEFORM_PART_SAMPLE_COUNT,
} from './transport';

type WaveformEvent = Extract<ModemEvent, { type: 'waveform' }>;

/** The decoder page's end of the string channel to the app. */
export class PageEndpoint {
  private readonly pendingWaveforms = new Map<number, WaveformEvent>();

  constructor(
    private readonly postText: (text: string) => void,
    private readonly onRequest: (request: ModemRequest) => void,
  ) {}

  receiveText(text: string): void {
    const message: AppMessage = JSON.parse(text);
    switch (message.type) {
      case 'audio':
        return this.onRequest({ ...message, samples: decodeSamples(message.samples) });
      case 'getWaveformPart':
        return this.sendWaveformPart(message.requestId, message.offset);
      default:
        return this.onRequest(message);
    }
  }

  sendEvent(event: ModemEvent): void {
    switch (event.type) {
      case 'spectrum':
        return this.postMessage({ ...event, bins: fromByteArray(event.bins) });
      case 'waveform':
        this.pendingWaveforms.set(event.requestId, event);
        return this.sendWaveformPart(event.requestId, 0);
      default:
        return this.postMessage(event);
    }
  }

  sendFailure(reason: string): void {
    this.postMessage({ type: 'workerFailed', reason });
  }

  private sendWaveformPart(requestId: number, offset: number): void {
    const waveform = this.pendingWaveforms.get(requestId);
    if (!waveform) {
      return;
    }
    const endOffset = offset + WAVEFORM_PART_SAMPLE_COUNT;
    if (endOffset >= waveform.samples.length) {
      this.pendingWaveforms.delete(requestId);
    }
    this.postMessage({
      type: 'waveformPart',
      requestId,
      leadMs: waveform.leadMs,
      totalSampleCount: waveform.samples.length,
      offset,
      samples: encodeSamples(waveform.samples.subarray(offset, endOffset)),
    });
  }

  private postMessage(message: PageMessage): void {
    this.postText(JSON.stringify(message));
  }
}

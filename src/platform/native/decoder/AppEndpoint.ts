import { toByteArray } from 'base64-js';
import type { ModemRequest } from '@modem/worker/protocol';
import type { DecoderHostListener } from '@platform/DecoderHost';
import {
  type AppMessage,
  decodeSamples,
  encodeSamples,
  type PageMessage,
  WAVEFORM_PART_SAMPLE_COUNT,
  type WaveformPart,
} from './transport';

/** The app's end of the string channel to one decoder page. */
export class AppEndpoint {
  private isReady = false;
  private readonly partialWaveforms = new Map<number, Float32Array>();

  constructor(
    private readonly postText: (text: string) => void,
    private readonly listener: DecoderHostListener,
  ) {}

  /** Drops `request` until the page is ready, since a web view does not queue messages. */
  sendRequest(request: ModemRequest): void {
    if (!this.isReady) {
      return;
    }
    this.postMessage(
      request.type === 'audio' ? { ...request, samples: encodeSamples(request.samples) } : request,
    );
  }

  receiveText(text: string): void {
    const message: PageMessage = JSON.parse(text);
    switch (message.type) {
      case 'ready':
        this.isReady = true;
        return this.listener.onEvent(message);
      case 'spectrum':
        return this.listener.onEvent({ ...message, bins: toByteArray(message.bins) });
      case 'waveformPart':
        return this.receiveWaveformPart(message);
      case 'workerFailed':
        return this.listener.onTerminated(message.reason);
      default:
        return this.listener.onEvent(message);
    }
  }

  private receiveWaveformPart(part: WaveformPart): void {
    const { requestId, leadMs, totalSampleCount, offset } = part;
    const nextOffset = offset + WAVEFORM_PART_SAMPLE_COUNT;
    const samples = this.partialWaveforms.get(requestId) ?? new Float32Array(totalSampleCount);
    samples.set(decodeSamples(part.samples), offset);
    if (nextOffset < totalSampleCount) {
      this.partialWaveforms.set(requestId, samples);
      this.postMessage({ type: 'getWaveformPart', requestId, offset: nextOffset });
      return;
    }
    this.partialWaveforms.delete(requestId);
    this.listener.onEvent({ type: 'waveform', requestId, samples, leadMs });
  }

  private postMessage(message: AppMessage): void {
    this.postText(JSON.stringify(message));
  }
}

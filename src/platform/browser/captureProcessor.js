/* global AudioWorkletProcessor, registerProcessor */

/** Collects the first input channel into chunks of `chunkLength` samples and posts each. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.chunkLength = processorOptions.chunkLength;
    this.chunk = new Float32Array(this.chunkLength);
    this.filledLength = 0;
  }

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.chunk[this.filledLength++] = sample;
      if (this.filledLength === this.chunkLength) {
        this.port.postMessage(this.chunk, [this.chunk.buffer]);
        this.chunk = new Float32Array(this.chunkLength);
        this.filledLength = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);

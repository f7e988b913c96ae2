import seedrandom from 'seedrandom';

/** At the default TX level, these give an SNR of about -13 dB in 2500 Hz. */
const SIGNAL_GAIN = 0.03;
const NOISE_PEAK = 0.25;

/** Carries one platform's audio output to another's input, with noise and lost transmissions. */
export class AudioChannel {
  lostCount = 0;
  isLostByPlayback = new WeakMap();

  constructor({ from, to, lossProbability, seed }) {
    this.playbacks = from.audioOutput.playbacks;
    this.lossProbability = lossProbability;
    this.getLossRandom = seedrandom(`${seed} loss`);
    this.getNoiseRandom = seedrandom.alea(`${seed} noise`);
    to.audioInput.renderChunk = (startMs, sampleCount) =>
      this.renderChunk(startMs, sampleCount, to.audioInput.sampleRateHz);
  }

  renderChunk(startMs, sampleCount, sampleRateHz) {
    const chunk = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      chunk[index] = NOISE_PEAK * (2 * this.getNoiseRandom() - 1);
    }
    for (const playback of this.playbacks.slice(-2)) {
      if (playback.endMs > startMs && !this.isLost(playback)) {
        addPlayback(chunk, startMs, sampleRateHz, playback);
      }
    }
    return chunk;
  }

  isLost(playback) {
    if (!this.isLostByPlayback.has(playback)) {
      const isLost = this.getLossRandom() < this.lossProbability;
      this.isLostByPlayback.set(playback, isLost);
      this.lostCount += isLost ? 1 : 0;
    }
    return this.isLostByPlayback.get(playback);
  }
}

/** Adds the audible part of `playback`. Taking the nearest sample is exact enough in this noise. */
function addPlayback(chunk, startMs, sampleRateHz, playback) {
  const { samples, audibleStartMs, endMs, startMonotonicMs, gain } = playback;
  for (let index = 0; index < chunk.length; index++) {
    const timeMs = startMs + (index * 1000) / sampleRateHz;
    if (timeMs >= audibleStartMs && timeMs < endMs) {
      const sourceIndex = Math.floor(((timeMs - startMonotonicMs) * playback.sampleRateHz) / 1000);
      chunk[index] += SIGNAL_GAIN * gain * (samples[sourceIndex] ?? 0);
    }
  }
}

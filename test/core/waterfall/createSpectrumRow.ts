import { getBinIndex } from '@core/waterfall/spectrumScale';
import { SPECTRUM_BIN_COUNT } from '@modem/worker/protocol';

/** Returns a spectrum row of random noise, with 50 Hz signals 20 dB above it at `signalFreqsHz`. */
export function createSpectrumRow(getRandom, { noiseDbfs = -70, signalFreqsHz = [] } = {}) {
  // A bin of the analyzer takes the stronger of two FFT bins, whose powers are exponential.
  const powers = Array.from(
    { length: SPECTRUM_BIN_COUNT },
    () => -Math.log(1 - Math.max(getRandom(), getRandom())),
  );
  for (const freqHz of signalFreqsHz) {
    powers.fill(150, getBinIndex(freqHz), getBinIndex(freqHz + 50));
  }
  return Uint8Array.from(powers, power =>
    Math.max(Math.round(2 * (noiseDbfs + 10 * Math.log10(power) + 127.5)), 0),
  );
}

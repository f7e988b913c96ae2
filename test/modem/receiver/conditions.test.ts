import { SeededRandom } from '@dev/band/SeededRandom';
import { generateSpacedBand } from '@dev/signals/generateBand';
import { generateMessage } from '@dev/signals/generateMessages';
import { addSignals, type GeneratedSignal } from '@dev/signals/generateSlot';
import { addReverberation, clipAudio, dropAudio, skewClock } from '@dev/signals/impairments';
import { MODE_PARAMETERS, MODES } from '@modem/mode';
import { createReceiver, createSlot, decodeMessages } from './receiverFixtures';

const THRESHOLD_SNR_DB = { FT8: -24, FT4: -19.4 };
const MAX_DT_SEC = { FT8: 2.4, FT4: 0.95 };

function getTexts(signals: readonly GeneratedSignal[]) {
  return signals.map(({ text }) => text).sort();
}

function createBand(signalCount: number, minSnrDb: number, maxSnrDb = minSnrDb) {
  return generateSpacedBand({ signalCount, minSnrDb, maxSnrDb }, new SeededRandom(5));
}

describe.each(MODES)('%s', mode => {
  const { durationMs, bandwidthHz, slotMs } = MODE_PARAMETERS[mode];
  const frameSec = durationMs / 1000;
  const thresholdDb = THRESHOLD_SNR_DB[mode];
  const band = createBand(6, -10, 0);

  test('decodes most signals 1 dB above the threshold, and nothing else', () => {
    const signals = createBand(16, thresholdDb + 1);

    const messages = decodeMessages(mode, createSlot(mode, signals));

    expect(messages.length).toBeGreaterThanOrEqual(12);
    expect(getTexts(signals)).toEqual(expect.arrayContaining(messages));
  });

  test.each<[string, Partial<GeneratedSignal>]>([
    ['a drift of 4 Hz', { driftHz: 4 }],
    ['fading', { spreadHz: 1 }],
    ['a start a quarter of the frame late', { lateStartSec: frameSec / 4 }],
    ['the earliest time offset', { dtSec: -MAX_DT_SEC[mode] }],
    ['the latest time offset', { dtSec: MAX_DT_SEC[mode] }],
  ])('decodes transmitters with %s', (_, change) => {
    const signals = band.map(signal => ({ ...signal, ...change }));

    expect(decodeMessages(mode, createSlot(mode, signals))).toEqual(getTexts(band));
  });

  test.each<[string, (samples: Float32Array) => Float32Array]>([
    ['a sample clock 500 ppm off', samples => skewClock(samples, 500)],
    ['clipping', samples => clipAudio(samples, 0.5)],
    ['the reverberation of a room', samples => addReverberation(samples, new SeededRandom(1))],
    ['NaN samples', samples => samples.map((sample, index) => (index % 1000 === 0 ? NaN : sample))],
    ['half a second of silence', samples => samples.fill(0, 30000, 36000)],
    ['a level 60 dB lower', samples => samples.map(sample => sample / 1000)],
  ])('decodes audio with %s', (_, alterAudio) => {
    expect(decodeMessages(mode, alterAudio(createSlot(mode, band)))).toEqual(getTexts(band));
  });

  test('decodes weak signals across a dropped buffer that the timestamps do not show', () => {
    const signals = createBand(12, 0).map((signal, index) =>
      index % 2 === 0 ? signal : { ...signal, snrDb: thresholdDb + 2.5 },
    );

    const samples = dropAudio(createSlot(mode, signals), frameSec / 2, 0.02);

    expect(decodeMessages(mode, samples)).toEqual(getTexts(signals));
  });

  test('decodes a weak signal that a +30 dB neighbour half covers', () => {
    const signals = [
      { text: 'CQ K1ABC FN42', freqHz: 1500, snrDb: 30 },
      {
        text: 'W9XYZ G4ABC -15',
        freqHz: 1500 + bandwidthHz / 2,
        snrDb: thresholdDb + 5,
        dtSec: 0.2,
      },
    ];

    expect(decodeMessages(mode, createSlot(mode, signals))).toEqual(getTexts(signals));
  });

  test('decodes signals 10 dB below fading neighbours with the same frequency and time offset', () => {
    const random = new SeededRandom(1);
    const neighbors = createBand(6, 10).map(signal => ({ ...signal, spreadHz: 1 }));
    const signals = neighbors.flatMap(neighbor => [
      neighbor,
      { ...neighbor, text: generateMessage(random), snrDb: 0 },
    ]);

    expect(decodeMessages(mode, createSlot(mode, signals))).toEqual(getTexts(signals));
  });

  test('decodes signals at both edges of the passband, without any noise', () => {
    const signals = [
      { text: 'CQ K1ABC FN42', freqHz: 200, snrDb: 20 },
      { text: 'TNX BOB 73 GL', freqHz: 3000, snrDb: 20 },
    ];
    const samples = new Float32Array(12 * slotMs);
    addSignals(mode, signals, new SeededRandom(1), samples);

    expect(decodeMessages(mode, samples)).toEqual(getTexts(signals));
  });

  test('reports the SNR within 1 dB from near the threshold to +20 dB', () => {
    const snrsDb = [thresholdDb + 2, -15, -8, 0, 10, 20];
    const signals = createBand(6, 0).map((signal, index) => ({ ...signal, snrDb: snrsDb[index] }));

    const decodes = createReceiver(mode).receiveSlot(createSlot(mode, signals));

    const errorsDb = signals.map(
      ({ text, snrDb }) => decodes.find(({ message }) => message === text)!.snrDb - snrDb,
    );
    expect(Math.max(...errorsDb.map(Math.abs))).toBeLessThan(1);
  });
});

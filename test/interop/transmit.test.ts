import { composeMessage, type MessageDraft } from '@core/message/composeMessage';
import { NoiseSource } from '@dev/band/NoiseSource';
import { SeededRandom } from '@dev/band/SeededRandom';
import { type Mode, MODES } from '@modem/mode';
import { renderSlot, SLOT_AMPLITUDE } from '@scripts/support/renderSlot';
import { measureMaxDifference, measurePeak } from '../modem/signalMeasurement';
import { decodeWithJt9, generateWithFt8sim } from './wsjtx';

const DIRECTED_STEPS = ['reply', 'report', 'rReport', 'rr73', '73'] as const;
const FREE_TEXTS = ['TNX 73 GL', '73', '0123', '5W +-./? 09AZ'];

function composeCase(draft: MessageDraft, callsign: string, cqModifier = '') {
  const { text, refusal } = composeMessage(draft, { callsign, grid: 'EN37ab', cqModifier });
  if (refusal) {
    throw new Error(`composeMessage refused "${text}": ${refusal.reason}`);
  }
  return { text, isFreeText: draft.step === 'freeText' };
}

function composeContact(myCall: string, partnerCall: string, reportDb: number) {
  return DIRECTED_STEPS.map(step => composeCase({ step, partnerCall, reportDb }, myCall));
}

/** The CQs come first, so that each hashed callsign has been sent in full before. */
const CASES = [
  ...['W9XYZ', 'W9XYZ/P', 'KH6/W9XYZ', 'K1ABC', 'K1ABC/R', 'PJ4/K1ABC'].map(callsign =>
    composeCase({ step: 'cq' }, callsign),
  ),
  composeCase({ step: 'cq' }, 'W9XYZ', 'POTA'),
  ...composeContact('W9XYZ', 'K1ABC', -24),
  ...composeContact('W9XYZ', 'K1ABC/R', 0),
  ...composeContact('W9XYZ/P', 'K1ABC', 50),
  ...composeContact('W9XYZ/P', 'K1ABC/R', 5),
  ...composeContact('KH6/W9XYZ', 'K1ABC', -12),
  ...composeContact('W9XYZ', 'PJ4/K1ABC', -12),
  ...composeContact('W9XYZ/P', 'PJ4/K1ABC', -10),
  ...composeContact('KH6/W9XYZ', 'PJ4/K1ABC', -3),
  ...FREE_TEXTS.map(text => composeCase({ step: 'freeText', text }, 'W9XYZ')),
].map((message, index) => ({ ...message, index, freqHz: 300 + 50 * index }));

function renderNoisySlot(mode: Mode, { text, isFreeText, freqHz, index }: (typeof CASES)[number]) {
  const noise = new NoiseSource(new SeededRandom(index), 0.03);
  const gain = noise.getSignalAmplitude(-5, 12000) / SLOT_AMPLITUDE;
  const signal = renderSlot({ mode, text, isFreeText, freqHz });
  return noise.createSamples(signal.length).map((sample, offset) => sample + gain * signal[offset]);
}

describe.each(MODES)('jt9 in %s', mode => {
  let decodesBySlot: ReturnType<typeof decodeWithJt9>;

  beforeAll(() => {
    decodesBySlot = decodeWithJt9(
      mode,
      CASES.map(testCase => renderNoisySlot(mode, testCase)),
    );
  });

  test.each(CASES)('decodes "$text" at $freqHz Hz', ({ text, freqHz, index }) => {
    const decodes = decodesBySlot[index];

    expect(decodes.map(decode => decode.message)).toEqual([text]);
    expect(Math.abs(decodes[0].freqHz - freqHz)).toBeLessThanOrEqual(1);
    expect(Math.abs(decodes[0].dtSec)).toBeLessThanOrEqual(0.1);
  });
});

test("our FT8 waveform matches ft8sim's sample by sample", () => {
  const reference = generateWithFt8sim('CQ K1ABC FN42', { freqHz: 1500, dtSec: 0, snrDb: 99 });
  const referencePeak = measurePeak(reference);

  const actual = renderSlot({ mode: 'FT8', text: 'CQ K1ABC FN42', freqHz: 1500 });

  const expected = reference.map(sample => (sample * SLOT_AMPLITUDE) / referencePeak);
  expect(measureMaxDifference(actual, expected)).toBeLessThan(0.05 * SLOT_AMPLITUDE);
});

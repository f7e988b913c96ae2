import { NoiseSource } from '@dev/band/NoiseSource';
import { SeededRandom } from '@dev/band/SeededRandom';
import { type Mode, MODES } from '@modem/mode';
import { renderSlot, SLOT_AMPLITUDE } from '@scripts/support/renderSlot';
import { measureMaxDifference, measurePeak } from '../modem/signalMeasurement';
import { decodeWithJt9, generateWithFt8sim } from './wsjtx';

/** In an order in which each hashed callsign has been sent in full before. */
const STRUCTURED_MESSAGES = [
  'CQ W9XYZ EN37',
  'CQ POTA W9XYZ EN37',
  'K1ABC W9XYZ EN37',
  'K1ABC W9XYZ -24',
  'K1ABC W9XYZ +00',
  'K1ABC W9XYZ +50',
  'K1ABC W9XYZ R-12',
  'K1ABC W9XYZ RR73',
  'K1ABC W9XYZ 73',
  'CQ W9XYZ/P EN37',
  'K1ABC/P W9XYZ R+05',
  'K1ABC/R W9XYZ EN37',
  'CQ KH6/W9XYZ',
  '<K1ABC> KH6/W9XYZ',
  'K1ABC <KH6/W9XYZ> -12',
  'K1ABC <KH6/W9XYZ> R-12',
  '<K1ABC> KH6/W9XYZ RR73',
  '<K1ABC> KH6/W9XYZ 73',
  'CQ PJ4/K1ABC',
  '<PJ4/K1ABC> W9XYZ EN37',
  '<PJ4/K1ABC> W9XYZ R-12',
  '<PJ4/K1ABC> W9XYZ/P R-10',
  'PJ4/K1ABC <W9XYZ> 73',
  '<PJ4/K1ABC> <KH6/W9XYZ> -03',
  '<PJ4/K1ABC> KH6/W9XYZ RR73',
];
const FREE_TEXTS = ['TNX 73 GL', '73', '0123', '5W +-./? 09AZ'];

const CASES = [
  ...STRUCTURED_MESSAGES.map(text => ({ text, isFreeText: false })),
  ...FREE_TEXTS.map(text => ({ text, isFreeText: true })),
].map((message, index) => ({ ...message, index, freqHz: 300 + 90 * index }));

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

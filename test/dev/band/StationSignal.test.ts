import { SeededRandom } from '@dev/band/SeededRandom';
import { createStationProfiles } from '@dev/band/stationProfiles';
import { StationSignal } from '@dev/band/StationSignal';
import { MODES } from '@modem/mode';
import { renderSlot, SLOT_AMPLITUDE } from '@scripts/support/renderSlot';
import { measureMaxDifference } from '@test/modem/signalMeasurement';

test.each(MODES)("chunks of %s add up to the transmitter's waveform", mode => {
  const text = 'CQ K1ABC FN42';
  const [station] = createStationProfiles(2, new SeededRandom(1));
  const profile = { ...station, dtSec: mode === 'FT4' ? 0.048 : 0 };
  const expected = renderSlot({ mode, text, freqHz: profile.freqHz, sampleRateHz: 48000 });
  const signal = new StationSignal(mode, { profile, text }, 0);

  const actual = new Float32Array(expected.length);
  for (let offset = 0; offset < actual.length; offset += 4800) {
    signal.addTo(actual.subarray(offset, offset + 4800), offset / 48, SLOT_AMPLITUDE);
  }

  // The envelope is constant within a block, so the largest error is on the ramps.
  expect(measureMaxDifference(actual, expected)).toBeLessThan(0.12 * SLOT_AMPLITUDE);
  expect(
    measureMaxDifference(actual.subarray(48000, 240000), expected.subarray(48000)),
  ).toBeLessThan(0.01 * SLOT_AMPLITUDE);
});

import { ModemSession } from '@modem/worker/ModemSession';
import type { ModemDecode } from '@modem/worker/protocol';
import { generateWithFt8sim } from './wsjtx';

const CHUNK_LENGTH = 1200;

function decodeSlot(audio: Float32Array) {
  const decodes: ModemDecode[] = [];
  const session = new ModemSession({
    emitEvent: event => event.type === 'decode' && decodes.push(event.decode),
  });
  session.handleRequest({ type: 'startStream', streamId: 1, mode: 'FT8' });
  session.handleRequest({
    type: 'restoreState',
    callsigns: ['W9XYZ', 'PJ4/K1ABC'],
    recentDecodes: [],
  });
  for (let offset = 0; offset < audio.length; offset += CHUNK_LENGTH) {
    const samples = audio.subarray(offset, offset + CHUNK_LENGTH);
    session.handleRequest({ type: 'audio', samples, sampleRateHz: 12000, startMs: offset / 12 });
    while (session.runStep()) {}
  }
  return decodes;
}

test.each([
  { text: 'CQ K1ABC FN42', freqHz: 1500, dtSec: 0, snrDb: -15 },
  { text: 'W9XYZ K1ABC -08', freqHz: 250, dtSec: 1.2, snrDb: -10 },
  { text: 'W9XYZ K1ABC R+03', freqHz: 2890, dtSec: -0.4, snrDb: 5 },
  { text: 'W9XYZ G4ABC/P RR73', freqHz: 733, dtSec: 0.3, snrDb: -12 },
  { text: 'CQ PJ4/K1ABC', freqHz: 2101, dtSec: 0.1, snrDb: -12 },
  { text: '<W9XYZ> PJ4/K1ABC 73', freqHz: 1234, dtSec: 0.2, snrDb: -12 },
  { text: 'G0XYZ RR73; W9XYZ <PJ4/K1ABC> -08', freqHz: 420, dtSec: 0, snrDb: -12 },
  { text: 'W9XYZ K1ABC 2B EMA', freqHz: 1777, dtSec: 0.5, snrDb: -12 },
  { text: 'TNX BOB 73 GL', freqHz: 999, dtSec: 0, snrDb: -12 },
])('decodes "$text" from ft8sim at $snrDb dB', ({ text, ...signal }) => {
  const decode = decodeSlot(generateWithFt8sim(text, signal)).find(
    ({ message }) => message === text,
  );

  expect(decode).toMatchObject({
    freqHz: expect.closeTo(signal.freqHz, 0),
    dtSec: expect.closeTo(signal.dtSec, 1),
  });
  expect(Math.abs(decode!.snrDb - signal.snrDb)).toBeLessThanOrEqual(2);
});

import { NoiseSource } from '@dev/band/NoiseSource';
import { SeededRandom } from '@dev/band/SeededRandom';
import { MODES } from '@modem/mode';
import { ModemSession } from '@modem/worker/ModemSession';
import type { ModemEvent, SynthesisRequest } from '@modem/worker/protocol';
import { renderSlot, SLOT_AMPLITUDE, type SlotOptions } from '@scripts/support/renderSlot';
import { createSine, measureAmplitude } from '../signalMeasurement';

const SLOT_START_MS = Date.UTC(2027, 0, 10, 12);

function createSession() {
  const events: ModemEvent[] = [];
  const session = new ModemSession({ emitEvent: event => events.push(event) });

  function getEvents<Type extends ModemEvent['type']>(type: Type) {
    return events.filter(
      (event): event is Extract<ModemEvent, { type: Type }> => event.type === type,
    );
  }

  /** Streams one slot with the signal at -10 dB, in 100 ms chunks whose timestamps jitter. */
  function receiveSlot({ sampleRateHz = 12000, ...options }: Omit<SlotOptions, 'freqHz'>) {
    const noise = new NoiseSource(new SeededRandom(1), 0.03);
    const gain = noise.getSignalAmplitude(-10, sampleRateHz) / SLOT_AMPLITUDE;
    const signal = renderSlot({ ...options, freqHz: 1200, sampleRateHz });
    const audio = noise
      .createSamples(signal.length)
      .map((sample, index) => sample + gain * signal[index]);
    const chunkLength = sampleRateHz / 10;
    for (let chunk = 0; chunk * chunkLength < audio.length; chunk++) {
      const samples = audio.subarray(chunk * chunkLength, (chunk + 1) * chunkLength);
      const startMs = SLOT_START_MS + 100 * chunk + 6 * Math.sin(chunk);
      session.handleRequest({ type: 'audio', samples, sampleRateHz, startMs });
      while (session.runStep()) {}
    }
  }

  function synthesize(content: SynthesisRequest['content']) {
    session.handleRequest({
      type: 'synthesize',
      requestId: 3,
      mode: 'FT4',
      freqHz: 1500,
      sampleRateHz: 48000,
      content,
    });
  }

  return { session, events, getEvents, receiveSlot, synthesize };
}

describe('reception', () => {
  test.each(MODES.flatMap(mode => [44100, 48000].map(sampleRateHz => ({ mode, sampleRateHz }))))(
    'decodes $mode captured at $sampleRateHz Hz with its time and frequency',
    ({ mode, sampleRateHz }) => {
      const { session, getEvents, receiveSlot } = createSession();
      session.handleRequest({ type: 'startStream', streamId: 7, mode });

      receiveSlot({ mode, text: 'CQ K1ABC FN42', sampleRateHz });

      expect(getEvents('decode')).toMatchObject([
        {
          streamId: 7,
          decode: {
            slotStartMs: SLOT_START_MS,
            message: 'CQ K1ABC FN42',
            // FT4's ramp symbol precedes the Costas array that defines DT.
            dtSec: expect.closeTo(mode === 'FT4' ? 0.048 : 0, 2),
            freqHz: expect.closeTo(1200, 0),
          },
        },
      ]);
    },
  );

  test('reports the decode, then the on-time stage, then the final stage', () => {
    const { session, events, receiveSlot } = createSession();
    session.handleRequest({ type: 'startStream', streamId: 1, mode: 'FT4' });

    receiveSlot({ mode: 'FT4', text: 'CQ K1ABC FN42' });

    expect(events.filter(event => event.type !== 'spectrum')).toMatchObject([
      { type: 'decode' },
      { type: 'slotDecoded', slotStartMs: SLOT_START_MS, stage: 'onTime' },
      { type: 'slotDecoded', slotStartMs: SLOT_START_MS, stage: 'final' },
    ]);
  });

  test('resolves our own hash from priors that were set before the stream started', () => {
    const { session, getEvents, receiveSlot } = createSession();
    session.handleRequest({
      type: 'setPriors',
      priors: { myCall: 'KH6/W9XYZ', partner: null, rxFreqHz: 1500 },
    });
    session.handleRequest({ type: 'startStream', streamId: 1, mode: 'FT4' });

    receiveSlot({ mode: 'FT4', text: '<KH6/W9XYZ> K1ABC FN42' });

    expect(getEvents('decode')[0].decode.message).toBe('<KH6/W9XYZ> K1ABC FN42');
  });

  test('resolves hashes from restored callsigns', () => {
    const { session, getEvents, receiveSlot } = createSession();
    session.handleRequest({ type: 'startStream', streamId: 1, mode: 'FT4' });
    session.handleRequest({ type: 'restoreState', callsigns: ['PJ4/K1ABC'], recentDecodes: [] });

    receiveSlot({ mode: 'FT4', text: 'W9XYZ <PJ4/K1ABC> -08' });

    expect(getEvents('decode')[0].decode.message).toBe('W9XYZ <PJ4/K1ABC> -08');
  });

  test('ignores audio before a stream has started', () => {
    const { events, receiveSlot } = createSession();

    receiveSlot({ mode: 'FT4', text: 'CQ K1ABC FN42' });

    expect(events).toEqual([]);
  });

  test('flags clipping on the row that contains it only', () => {
    const { session, getEvents } = createSession();
    session.handleRequest({ type: 'startStream', streamId: 1, mode: 'FT8' });

    [0.5, 1, 0.5, 0.5].forEach((amplitude, chunk) => {
      const samples = createSine(1000, 48000, 4800, amplitude);
      session.handleRequest({
        type: 'audio',
        samples,
        sampleRateHz: 48000,
        startMs: SLOT_START_MS + 100 * chunk,
      });
    });

    expect(getEvents('spectrum').map(event => event.isClipping)).toEqual([true, false]);
  });
});

describe('synthesis', () => {
  test('puts the lead tone before the message', () => {
    const { getEvents, synthesize } = createSession();

    synthesize({ kind: 'message', text: 'CQ K1ABC FN42', isFreeText: false, leadToneMs: 200 });

    const [{ requestId, samples, leadMs }] = getEvents('waveform');
    expect({ requestId, leadMs, durationMs: samples.length / 48 }).toEqual({
      requestId: 3,
      leadMs: 200,
      durationMs: 5240,
    });
    expect(measureAmplitude(samples.subarray(0, 9600), 1500, 48000)).toBeGreaterThan(0.9);
  });

  test('renders a test tone', () => {
    const { getEvents, synthesize } = createSession();

    synthesize({ kind: 'tone', durationMs: 2000 });

    const [{ samples }] = getEvents('waveform');
    expect(samples.length).toBe(96000);
    expect(measureAmplitude(samples, 1500, 48000)).toBeCloseTo(1, 1);
  });

  test.each([
    [
      { kind: 'message', text: '0123', isFreeText: false, leadToneMs: 0 },
      'text cannot be sent unchanged',
    ],
    [
      { kind: 'message', text: 'HI', isFreeText: true, leadToneMs: 501 },
      'leadToneMs must be in 0..500',
    ],
    [{ kind: 'tone', durationMs: 10_001 }, 'durationMs must be in 0..10000'],
  ] as const)('refuses %j', (content, reason) => {
    const { events, synthesize } = createSession();

    synthesize(content);

    expect(events).toEqual([
      { type: 'synthesisFailed', requestId: 3, reason: expect.stringContaining(reason) },
    ]);
  });
});

test('answers a ping', () => {
  const { session, events } = createSession();

  session.handleRequest({ type: 'ping' });

  expect(events).toEqual([{ type: 'pong' }]);
});

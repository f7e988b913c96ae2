import { CaptureTimeline } from '@core/CaptureTimeline';
import { SeededRandom } from '@dev/band/SeededRandom';
import { generateSpacedBand } from '@dev/signals/generateBand';
import { dropAudio } from '@dev/signals/impairments';
import { MODE_PARAMETERS, MODES } from '@modem/mode';
import { runAllSteps, warmUpReceiver } from '@modem/receiver';
import { createReceiver, createSlot, getMessages, SLOT_START_MS } from './receiverFixtures';

const CQ = { text: 'CQ K1ABC FN42', freqHz: 1234.5, dtSec: 0.3, snrDb: -10 };

describe.each(MODES)('%s', mode => {
  const { slotMs } = MODE_PARAMETERS[mode];

  test('reports a message once, with its slot, frequency and time offset', () => {
    const decodes = createReceiver(mode).receiveSlot(createSlot(mode, [CQ]));

    expect(decodes).toEqual([
      {
        slotStartMs: SLOT_START_MS,
        message: CQ.text,
        freqHz: expect.closeTo(CQ.freqHz, 0),
        dtSec: expect.closeTo(CQ.dtSec, 2),
        snrDb: expect.any(Number),
        isAssisted: false,
      },
    ]);
  });

  test('reports on-time signals and the onTime stage a second before the slot ends', () => {
    const { receiver, decodes, stageEnds } = createReceiver(mode);

    receiver.pushAudio(createSlot(mode, [CQ]).subarray(0, 12 * (slotMs - 1400)), SLOT_START_MS);
    runAllSteps(receiver);

    expect(getMessages(decodes)).toEqual([CQ.text]);
    expect(stageEnds).toEqual([{ slotStartMs: SLOT_START_MS, stage: 'onTime' }]);
  });

  test('ends both stages of a silent slot without a decode', () => {
    const { receiveSlot, stageEnds } = createReceiver(mode);

    const decodes = receiveSlot(new Float32Array(12 * slotMs));

    expect(decodes).toEqual([]);
    expect(stageEnds.map(({ stage }) => stage)).toEqual(['onTime', 'final']);
  });
});

test('emits a strong FT8 signal before its transmission has ended', () => {
  const { receiver, decodes } = createReceiver('FT8');

  receiver.pushAudio(createSlot('FT8', [CQ]).subarray(0, 12 * 11800), SLOT_START_MS);
  runAllSteps(receiver);

  expect(getMessages(decodes)).toEqual([CQ.text]);
});

test('emits the partner before stronger stations', () => {
  const { receiver, receiveSlot } = createReceiver('FT4');
  const reply = { text: 'W9XYZ G4ABC -15', freqHz: 2000, snrDb: -15 };
  receiver.setPriors({
    myCall: 'W9XYZ',
    partner: { call: 'G4ABC', freqHz: 2000, parity: 'even' },
    rxFreqHz: 2000,
  });

  const decodes = receiveSlot(createSlot('FT4', [{ ...CQ, snrDb: 10 }, reply]));

  expect(getMessages(decodes)).toEqual([reply.text, CQ.text]);
});

test('resolves a hash from a callsign of an earlier slot', () => {
  const { receiveSlot } = createReceiver('FT4');
  receiveSlot(createSlot('FT4', [{ ...CQ, text: 'CQ PJ4/K1ABC' }]));

  const decodes = receiveSlot(
    createSlot('FT4', [{ ...CQ, text: '<PJ4/K1ABC> G4ABC IO91' }]),
    SLOT_START_MS + 7500,
  );

  expect(getMessages(decodes)).toEqual(['<PJ4/K1ABC> G4ABC IO91']);
});

test('a slow device loses only its weakest decodes, and still ends the slot', () => {
  const signals = generateSpacedBand(
    { signalCount: 16, minSnrDb: 0, maxSnrDb: 0 },
    new SeededRandom(1),
  ).map((signal, index) => ({ ...signal, snrDb: index % 4 === 0 ? 0 : -16 }));
  let clockMs = 0;
  const { receiver, decodes, stageEnds } = createReceiver('FT4', () => (clockMs += 200));

  receiver.pushAudio(createSlot('FT4', signals), SLOT_START_MS);
  runAllSteps(receiver);

  const strongTexts = signals.filter(({ snrDb }) => snrDb === 0).map(({ text }) => text);
  expect(getMessages(decodes)).toEqual(expect.arrayContaining(strongTexts));
  expect(decodes.length).toBeLessThan(signals.length);
  expect(stageEnds.map(({ stage }) => stage)).toEqual(['onTime', 'final']);
});

test('drops the oldest slots of a burst instead of building a backlog', () => {
  const { receiver, decodes, stageEnds } = createReceiver('FT4');
  const slot = createSlot('FT4', [CQ]);

  for (let index = 0; index < 6; index++) {
    receiver.pushAudio(slot, SLOT_START_MS + 7500 * index);
  }
  runAllSteps(receiver);

  expect(decodes.map(({ slotStartMs }) => (slotStartMs - SLOT_START_MS) / 7500)).toEqual([3, 4, 5]);
  expect(stageEnds.filter(({ stage }) => stage === 'final')).toHaveLength(6);
});

test('decodes across a dropped chunk that the capture timestamps report late', () => {
  const { receiver, decodes } = createReceiver('FT4');
  const samples = dropAudio(createSlot('FT4', [{ ...CQ, snrDb: -16 }]), 2, 0.1);
  const timeline = new CaptureTimeline();

  for (let offset = 0; offset < samples.length; offset += 1200) {
    const arrivalMs = SLOT_START_MS + offset / 12 + (offset < 24000 ? 100 : 200);
    receiver.pushAudio(samples.subarray(offset, offset + 1200), timeline.addChunk(100, arrivalMs));
    runAllSteps(receiver);
  }

  expect(getMessages(decodes)).toEqual([CQ.text]);
});

test('decodes a slot whose start was missed', () => {
  const samples = createSlot('FT8', [CQ]).subarray(12 * 4000);

  const decodes = createReceiver('FT8').receiveSlot(samples, SLOT_START_MS + 4000);

  expect(getMessages(decodes)).toEqual([CQ.text]);
});

test.each([
  [0.01, true],
  [100, false],
])(
  'the warm-up, when the clock advances %d ms per reading, reports hasJit %s',
  (stepMs, expected) => {
    let clockMs = 0;

    const { hasJit } = warmUpReceiver('FT4', () => (clockMs += stepMs));

    expect(hasJit).toBe(expected);
  },
);

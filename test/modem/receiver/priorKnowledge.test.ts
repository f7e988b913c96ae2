import { type Mode, MODE_PARAMETERS, MODES } from '@modem/mode';
import { createReceiver, createSlot, getMessages, SLOT_START_MS } from './receiverFixtures';

const FREQ_HZ = 1500;
/** About 2.5 dB below the threshold without prior knowledge. */
const WEAK_SNR_DB = { FT8: -26.5, FT4: -22 };

function createWeakSlot(mode: Mode, text: string, seed = 1) {
  return createSlot(mode, [{ text, freqHz: FREQ_HZ, dtSec: 0.1, snrDb: WEAK_SNR_DB[mode] }], seed);
}

function createContactReceiver(mode: Mode, call = 'K1ABC') {
  const fixture = createReceiver(mode);
  const partner = { call, freqHz: FREQ_HZ + 1, parity: 'even' } as const;
  fixture.receiver.setPriors({ myCall: 'W9XYZ', partner, rxFreqHz: FREQ_HZ });
  return fixture;
}

describe.each(MODES)('%s', mode => {
  const { slotMs } = MODE_PARAMETERS[mode];
  const strongCall = { text: 'G4ABC K1ABC FN42', freqHz: FREQ_HZ, dtSec: 0.1, snrDb: -10 };

  test('a weak report is not decoded without prior knowledge', () => {
    expect(createReceiver(mode).receiveSlot(createWeakSlot(mode, 'W9XYZ K1ABC -15'))).toEqual([]);
  });

  test("the partner's weak report is decoded and marked", () => {
    const decodes = createContactReceiver(mode).receiveSlot(
      createWeakSlot(mode, 'W9XYZ K1ABC -15'),
    );

    expect(decodes).toMatchObject([{ message: 'W9XYZ K1ABC -15', isAssisted: true }]);
  });

  test('a weak repeat of the previous same-parity slot is decoded and marked', () => {
    const { receiveSlot } = createReceiver(mode);
    receiveSlot(createSlot(mode, [strongCall]));

    const decodes = receiveSlot(
      createWeakSlot(mode, strongCall.text, 2),
      SLOT_START_MS + 2 * slotMs,
    );

    expect(decodes).toMatchObject([{ message: strongCall.text, isAssisted: true }]);
  });

  test('a predicted station that has gone silent is not decoded', () => {
    const { receiveSlot } = createReceiver(mode);
    receiveSlot(createSlot(mode, [strongCall]));

    expect(receiveSlot(createSlot(mode, [], 2), SLOT_START_MS + 2 * slotMs)).toEqual([]);
  });
});

test("the partner's strong report is not marked", () => {
  const slot = createSlot('FT4', [{ text: 'W9XYZ K1ABC -15', freqHz: FREQ_HZ, snrDb: -12 }]);

  expect(createContactReceiver('FT4').receiveSlot(slot)).toMatchObject([{ isAssisted: false }]);
});

test("a compound partner's weak report is decoded with its hash resolved", () => {
  const slot = createWeakSlot('FT4', 'W9XYZ <PJ4/K1ABC> -08');

  const decodes = createContactReceiver('FT4', 'PJ4/K1ABC').receiveSlot(slot);

  expect(getMessages(decodes)).toEqual(['W9XYZ <PJ4/K1ABC> -08']);
});

test.each(['W9XYY', 'W8XYZ', 'KW9XYZ', 'G4ABC'])(
  "the partner's weak report to %s is not taken as ours",
  addressee => {
    const text = `${addressee} K1ABC -15`;

    const decodes = createContactReceiver('FT4').receiveSlot(createWeakSlot('FT4', text));

    expect(getMessages(decodes).filter(message => message !== text)).toEqual([]);
  },
);

test('our own callsign lets more weak callers through', () => {
  const signals = ['K1ABC', 'G4ABC', 'DL1ABC', 'JA1ABC', 'F5ABC', 'N6ABC', 'EA4ABC', 'I2ABC'].map(
    (call, index) => ({ text: `W9XYZ ${call} -15`, freqHz: 400 + 300 * index, snrDb: -20.5 }),
  );
  const slot = createSlot('FT4', signals);
  const { receiver, receiveSlot } = createReceiver('FT4');
  receiver.setPriors({ myCall: 'W9XYZ', partner: null, rxFreqHz: FREQ_HZ });

  const decodes = receiveSlot(slot);

  expect(decodes.some(({ isAssisted }) => isAssisted)).toBe(true);
  expect(signals.map(({ text }) => text)).toEqual(expect.arrayContaining(getMessages(decodes)));
});

describe('restored decodes', () => {
  const restored = {
    slotStartMs: SLOT_START_MS,
    message: 'G4ABC K1ABC R-10',
    snrDb: -10,
    dtSec: 0.1,
    freqHz: FREQ_HZ,
  };

  test.each([
    ['predict the next step of their contact', false, ['G4ABC K1ABC 73']],
    ['predict nothing if they were assisted themselves', true, []],
  ])('%s', (_, isAssisted, expected) => {
    const { receiver, receiveSlot } = createReceiver('FT4');
    receiver.restoreDecodes([{ ...restored, isAssisted }]);

    const decodes = receiveSlot(createWeakSlot('FT4', 'G4ABC K1ABC 73'), SLOT_START_MS + 15000);

    expect(getMessages(decodes)).toEqual(expected);
  });
});

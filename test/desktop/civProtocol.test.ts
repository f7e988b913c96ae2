import { CivFrameParser, decodeFrequency } from '@desktop/radio/civFrame';
import { ICOM_MODES } from '@dev/fakes/SimulatedIcom';

import { CONNECTION, connectRadioRig, createRadioRig } from '../support/radio';

const parseHex = text => Uint8Array.from(text.split(' '), digits => parseInt(digits, 16));
const parseFrames = text => new CivFrameParser().parseBytes(parseHex(text));
const OK_FRAME = { to: 0xe0, from: 0x94, body: [0xfb] };

// The expected frames were captured from Hamlib 4.5.4.
describe('reference vectors', () => {
  test('reads frequency, mode and split', async () => {
    const { controller, serial, runToCompletion } = await connectRadioRig();

    await runToCompletion(controller.readStatus());

    expect(serial.writtenFrames).toEqual([
      'FE FE 94 E0 03 FD',
      'FE FE 94 E0 26 00 FD',
      'FE FE 94 E0 0F FD',
    ]);
  });

  test('switches and reads PTT', async () => {
    const { controller, serial, runToCompletion } = await connectRadioRig();

    await runToCompletion(controller.key());
    await runToCompletion(controller.disconnect());

    expect(serial.writtenFrames).toEqual([
      'FE FE 94 E0 1C 00 01 FD',
      'FE FE 94 E0 1C 00 00 FD',
      'FE FE 94 E0 1C 00 FD',
    ]);
  });

  test.each([
    [14_074_000, '00 40 07 14 00'],
    [7_047_500, '00 75 04 07 00'],
    [50_313_000, '00 30 31 50 00'],
    [144_174_000, '00 40 17 44 01'],
    [432_174_000, '00 40 17 32 04'],
  ])('encodes and decodes %d Hz', async (freqHz, digits) => {
    const { controller, serial, runToCompletion } = await connectRadioRig();

    await runToCompletion(controller.tune(freqHz));

    expect(serial.writtenFrames).toContain(`FE FE 94 E0 05 ${digits} FD`);
    expect(decodeFrequency([...parseHex(digits)])).toBe(freqHz);
  });

  test('selects USB-D and turns split off', async () => {
    const radioState = { mode: ICOM_MODES.CW, isDataMode: false, isSplit: true };
    const { controller, serial, runToCompletion } = await connectRadioRig({}, radioState);

    const status = await runToCompletion(controller.tune(7_074_000));

    expect(serial.writtenFrames).toContain('FE FE 94 E0 26 00 01 01 01 FD');
    expect(serial.writtenFrames).toContain('FE FE 94 E0 0F 00 FD');
    expect(status).toEqual({ freqHz: 7_074_000, mode: 'USB-D', isSplit: false });
  });

  test('uses the older commands for an IC-7410', async () => {
    const { controller, serial, runToCompletion } = await connectRadioRig(
      { model: 'IC-7410', address: 0x80 },
      { address: 0x80, isLegacy: true, isDataMode: false },
    );

    const status = await runToCompletion(controller.tune(14_074_000));

    expect(serial.writtenFrames).toEqual(
      expect.arrayContaining([
        'FE FE 80 E0 05 00 40 07 14 00 FD',
        'FE FE 80 E0 06 01 01 FD',
        'FE FE 80 E0 1A 06 01 FD',
      ]),
    );
    expect(status.mode).toBe('USB-D');
  });
});

describe('CivFrameParser', () => {
  test.each([
    ['extra preamble bytes', 'FE FE FE FE E0 94 FB FD'],
    ['noise', '12 FD FE 00 FE FE E0 94 FB FD 34'],
    ['a truncated frame', 'FE FE E0 94 03 00 FE FE E0 94 FB FD'],
    ['an empty frame', 'FE FE FD FE FE E0 94 FB FD'],
  ])('finds the frame after %s', (_, text) => {
    expect(parseFrames(text)).toEqual([OK_FRAME]);
  });

  test('reports a jam byte and drops the frame', () => {
    expect(parseFrames('FE FE E0 94 03 FC FD')).toEqual(['collision']);
  });

  test('refuses a frequency that is not BCD', () => {
    expect(decodeFrequency([0x00, 0x4a, 0x07, 0x14, 0x00])).toBeNull();
  });
});

describe('RadioController', () => {
  test.each([
    ['an echo', { hasEcho: true }],
    ['no echo', { hasEcho: false }],
    ['two collisions', { collisionCount: 2 }],
    ['a lost reply', { lostReplyCount: 1 }],
    ['PTT left on', { isTransmitting: true }],
  ])('connects, without keying, to a radio with %s', async (_, radioState) => {
    const { controller, icom, runToCompletion } = createRadioRig();
    Object.assign(icom, radioState);

    const status = await runToCompletion(controller.connect(CONNECTION), 900);

    expect(status).toEqual({ freqHz: 14_074_000, mode: 'USB-D', isSplit: false });
    expect(icom.changes).not.toContain('ptt on');
    expect(icom.isTransmitting).toBe(false);
  });

  test.each([
    ['timeout', { address: 0xa4 }, {}],
    ['timeout', { baudRate: 9600 }, {}],
    ['portUnavailable', { portPath: '/dev/ttyUSB9' }, {}],
    ['collision', {}, { collisionCount: 3 }],
  ])('fails with %s for %j %j and closes the port', async (code, connection, radioState) => {
    const { controller, icom, serial, runToCompletion } = createRadioRig();
    Object.assign(icom, radioState);

    const error = await runToCompletion(controller.connect({ ...CONNECTION, ...connection }), 2000);

    expect(error.code).toBe(code);
    expect(serial.isOpen()).toBe(false);
  });

  test('resends a request whose echo is corrupted', async () => {
    const { controller, icom, serial, runToCompletion } = await connectRadioRig(
      {},
      { hasEcho: false },
    );
    icom.lostReplyCount = 1;
    icom.onOutput(parseHex('FE FE 94 E0 07 FD'));

    await runToCompletion(controller.readStatus());

    expect(serial.writtenFrames.slice(0, 2)).toEqual(['FE FE 94 E0 03 FD', 'FE FE 94 E0 03 FD']);
  });

  test('does not take an announcement or another radio for the reply', async () => {
    const { controller, icom, runToCompletion } = await connectRadioRig();
    icom.onOutput(parseHex('FE FE 00 94 00 00 40 07 07 00 FD FE FE E0 A4 03 00 40 07 21 00 FD'));

    const status = await runToCompletion(controller.readStatus());

    expect(status.freqHz).toBe(14_074_000);
  });

  test.each([
    [true, 100],
    [false, 1100],
  ])('follows the dial with transceive %s within %d ms', async (hasTransceive, durationMs) => {
    const { clock, events, icom } = await connectRadioRig({}, { hasTransceive });

    icom.turnDial(21_074_000);
    await clock.advance(durationMs);

    expect(events.at(-1).status.freqHz).toBe(21_074_000);
  });

  test('rejects a frequency that the radio refuses', async () => {
    const { controller, runToCompletion } = await connectRadioRig();

    expect((await runToCompletion(controller.tune(144_174_000))).code).toBe('refused');
  });

  test('never retunes a transmitting radio', async () => {
    const { controller, icom, runToCompletion } = await connectRadioRig();
    await runToCompletion(controller.key());

    const error = await runToCompletion(controller.tune(7_074_000));

    expect(error.code).toBe('transmitting');
    expect(icom.freqHz).toBe(14_074_000);
  });

  test.each([
    ['portClosed', ({ serial }) => serial.setPluggedIn(false)],
    ['timeout', ({ icom }) => (icom.isPoweredOn = false)],
  ])('reports a lost link as %s', async (code, breakLink) => {
    const rig = await connectRadioRig();

    breakLink(rig);
    await rig.clock.advance(3000);

    expect(rig.events).toEqual([{ type: 'disconnected', code }]);
  });
});

import { startStation } from '@test/support/startStation';

describe('slot timing', () => {
  test('starts the audio 0.5 s into the slot', async () => {
    const station = await startStation();

    await station.answerCq();
    await station.advanceToSlot(2);

    const [playback] = station.platform.audioOutput.playbacks;
    expect(playback.wallStartMs).toBe(station.getSlotStartMs(1) + 500);
  });

  test('answers on time a decode that arrives just before the 0.5 s mark', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.advanceToSlot(3, 350);

    await station.deliverDecodes(2, ['W9XYZ K1ABC -08']);
    await station.advanceToSlot(4);

    expect(station.listTransmissions().slice(1)).toEqual(['T3 K1ABC W9XYZ R-12']);
    expect(station.platform.audioOutput.playbacks[1].wallStartMs).toBe(
      station.getSlotStartMs(3) + 500,
    );
  });

  test('answers a caller although the decoder never reports the slot as decoded', async () => {
    const station = await startStation();
    station.qso.callCq();
    await station.advanceToSlot(1, 14_000);
    const decode = { snrDb: -12, dtSec: 0, freqHz: 800, isAssisted: false };

    station.platform.decoderHost.emitDecodes([
      { ...decode, slotStartMs: station.getSlotStartMs(1), message: 'W9XYZ K1ABC FN42' },
    ]);
    await station.advanceToSlot(3);

    expect(station.listTransmissions()[1]).toBe('T2 K1ABC W9XYZ -12');
  });
});

describe('a late tap', () => {
  test('starts at once and omits the audio that is already due', async () => {
    const station = await startStation();
    await station.receiveMessages(0, 'CQ K1ABC FN42');
    await station.advanceToSlot(1, 3000);

    station.tap('CQ K1ABC FN42');
    await station.advance(0);

    const playback = station.platform.audioOutput.getCurrentPlayback();
    expect(playback.audibleStartMs - playback.startMonotonicMs).toBe(2500);
  });

  test.each([
    ['FT8', 4000, 1],
    ['FT8', 4100, 3],
    ['FT4', 1500, 1],
    ['FT4', 1600, 3],
  ])('in %s at %d ms is answered in slot %d', async (defaultMode, offsetMs, expectedSlot) => {
    const station = await startStation({ profile: { defaultMode } });
    await station.receiveMessages(0, 'CQ K1ABC FN42');
    await station.advanceToSlot(1, offsetMs);

    station.tap('CQ K1ABC FN42');
    await station.advanceToSlot(4);

    expect(station.getTransmissions()[0].slot).toBe(expectedSlot);
  });

  test('on an old third-party row calls its sender, in the parity of the row', async () => {
    const station = await startStation();
    await station.receiveMessages(0, 'G0XYZ K1ABC RR73');
    await station.advanceToSlot(4, 1000);

    station.tap('G0XYZ K1ABC RR73');
    await station.advanceToSlot(6);

    expect(station.listTransmissions()).toEqual(['T5 K1ABC W9XYZ EN37']);
  });

  test("stops a CQ that is on air in the new partner's parity", async () => {
    const station = await startStation();
    await station.receiveMessages(0, 'CQ K1ABC FN42');
    station.qso.callCq();
    await station.advanceToSlot(2, 6000);

    station.tap('CQ K1ABC FN42');

    expect(station.platform.audioOutput.isPlaying()).toBe(false);
  });

  test('does not cut short a 73 that is on air', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.receiveMessages(2, 'W9XYZ K1ABC -08');
    await station.receiveMessages(4, 'W9XYZ K1ABC RR73', 'CQ G0XYZ IO91');
    await station.advanceToSlot(5, 2000);

    station.tap('CQ G0XYZ IO91');
    await station.advanceToSlot(8);

    expect(station.listTransmissions().slice(2)).toEqual([
      'T5 K1ABC W9XYZ 73',
      'T7 G0XYZ W9XYZ EN37',
    ]);
  });
});

describe('a late decode', () => {
  test('1 s into our slot replaces the repeated message', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.advanceToSlot(3, 1000);

    await station.deliverDecodes(2, ['W9XYZ K1ABC -08']);

    expect(station.getQso().state).toBe('SentRReport');
    expect(station.transmit.store.getState().onAir.text).toBe('K1ABC W9XYZ R-12');
  });

  test('6 s into our slot is answered in our next slot', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.advanceToSlot(3, 6000);

    await station.deliverDecodes(2, ['W9XYZ K1ABC -08']);
    await station.advanceToSlot(5);
    expect(station.getQso().retries).toBe(0);
    await station.advanceToSlot(6);

    expect(station.listTransmissions().slice(1)).toEqual([
      'T3 K1ABC W9XYZ EN37',
      'T5 K1ABC W9XYZ R-12',
    ]);
  });

  test('never replaces the chosen partner', async () => {
    const station = await startStation();
    station.qso.callCq();
    await station.receiveMessages(1, 'W9XYZ K1ABC FN42');
    await station.advanceToSlot(2, 1000);

    await station.deliverDecodes(1, ['W9XYZ G0XYZ IO91']);

    expect(station.getQso().partnerCall).toBe('K1ABC');
  });
});

describe('a step of the system time during a transmission', () => {
  test.each([5000, -5000])('of %d ms neither lengthens it nor repeats its slot', async stepMs => {
    const station = await startStation();
    const { audioOutput, clock } = station.platform;
    await station.answerCq();
    await station.advanceToSlot(1, 6000);

    clock.stepWallTime(stepMs);
    await station.advanceToSlot(4);

    const [first] = audioOutput.playbacks;
    expect(first.endMs - first.audibleStartMs).toBeLessThanOrEqual(12_640);
    expect(station.getTransmissions().map(({ slot }) => slot)).toEqual([1, 3]);
  });

  test('of an hour back leaves the retry limit working', async () => {
    const station = await startStation({ profile: { maxTxCycles: 1 } });
    await station.answerCq();
    await station.advanceToSlot(2);

    station.platform.clock.stepWallTime(-3_600_000);
    await station.advance(60_000);

    expect(station.getQso().state).toBe('Abandoned');
  });
});

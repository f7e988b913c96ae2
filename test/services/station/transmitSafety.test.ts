import { DEFAULT_PROFILE } from '@core/profile';
import { findProfileBlocker } from '@core/transmitRules';
import { startStation } from '@test/support/startStation';

async function startDuringRReport() {
  const station = await startStation();
  await station.answerCq();
  await station.receiveMessages(2, 'W9XYZ K1ABC -08');
  await station.advanceToSlot(3, 5000);
  return station;
}

describe('Halt and TX Enable', () => {
  test('Halt stops the audio at once, and nothing is sent until TX is enabled', async () => {
    const station = await startDuringRReport();
    expect(station.platform.audioOutput.isPlaying()).toBe(true);

    station.transmit.halt();

    expect(station.platform.audioOutput.isPlaying()).toBe(false);
    await station.advanceToSlot(8);
    station.transmit.setEnabled(true);
    await station.advanceToSlot(10);
    expect(station.listTransmissions().slice(2)).toEqual(['T9 K1ABC W9XYZ R-12']);
  });

  test('Halt cancels audio that is scheduled but not yet audible', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.advanceToSlot(1, 450);

    station.transmit.halt();
    await station.advanceToSlot(2);

    expect(station.listTransmissions()).toEqual([]);
  });

  test('a tap only queues while TX Enable is off, and uses up no retries', async () => {
    const station = await startStation({ isTxEnabled: false });

    await station.answerCq();
    await station.advanceToSlot(20);

    expect(station.listTransmissions()).toEqual([]);
    expect(station.getQso()).toMatchObject({ state: 'Replying', retries: 0 });
    expect(station.transmit.store.getState().queued.slotStartMs).toBe(station.getSlotStartMs(21));
  });

  test.each([
    ['Halt', station => station.transmit.halt()],
    ['backgrounding', station => station.platform.lifecycle.setState('background')],
    ['exit', station => station.stop()],
  ])('the contact is logged once when %s prevents the 73', async (_, interrupt) => {
    const station = await startDuringRReport();
    await station.receiveMessages(4, 'W9XYZ K1ABC RR73');

    interrupt(station);
    await station.advanceToSlot(8);

    expect(station.listTransmissions()).toHaveLength(2);
    expect(station.entries).toHaveLength(1);
  });
});

describe('blockers', () => {
  test.each([
    ['noCallsign', { callsign: '' }],
    ['dialUnconfirmed', { isDialConfirmed: false }],
    ['outOfBand', { dialFreqHz: 14_349_000 }],
  ])('%s prevents audio', async (blocker, profile) => {
    const station = await startStation({ profile });

    station.qso.sendFreeText('TEST');
    await station.advanceToSlot(3);

    expect(station.transmit.store.getState().blocker).toBe(blocker);
    expect(station.listTransmissions()).toEqual([]);
  });

  test.each([199, 2901])('a TX frequency of %d Hz is out of range', txFreqHz => {
    const profile = { ...DEFAULT_PROFILE, callsign: 'W9XYZ', txFreqHz };

    expect(findProfileBlocker(profile)).toBe('frequencyOutOfRange');
  });

  test('confirming the dial frequency releases the queued message', async () => {
    const station = await startStation({ profile: { isDialConfirmed: false } });
    await station.answerCq();

    station.tuning.confirmDial();
    await station.advanceToSlot(2);

    expect(station.listTransmissions()).toEqual(['T1 K1ABC W9XYZ EN37']);
  });
});

describe('the watchdog', () => {
  test('stops a CQ after watchdogMin with a notice', async () => {
    const station = await startStation({ profile: { watchdogMin: 1 } });
    station.qso.callCq();

    await station.advance(59_999);
    expect(station.transmit.store.getState().isEnabled).toBe(true);
    await station.advance(1);

    expect(station.transmit.store.getState()).toMatchObject({
      isEnabled: false,
      notice: { kind: 'watchdog' },
    });
    await station.advanceToSlot(10);
    expect(station.getTransmissions().map(({ slot }) => slot)).toEqual([0, 2]);
  });

  test('cuts a transmission that is on air', async () => {
    const station = await startStation({ profile: { watchdogMin: 1 } });
    await station.advance(5000);
    station.qso.callCq();

    await station.advance(59_999);
    expect(station.platform.audioOutput.isPlaying()).toBe(true);
    await station.advance(1);

    expect(station.platform.audioOutput.isPlaying()).toBe(false);
  });

  test('is not reset by decodes or completed contacts', async () => {
    const station = await startStation({ profile: { watchdogMin: 2 } });
    station.qso.callCq();

    await station.receiveMessages(1, 'W9XYZ K1ABC FN42');
    await station.receiveMessages(3, 'W9XYZ K1ABC R-08');
    await station.receiveMessages(5, 'W9XYZ K1ABC 73');
    await station.advanceToSlot(8);

    expect(station.entries).toHaveLength(1);
    expect(station.transmit.store.getState().notice).toEqual({ kind: 'watchdog' });
  });

  test('is reset by a touch', async () => {
    const station = await startStation({ profile: { watchdogMin: 1 } });
    station.qso.callCq();
    await station.advance(50_000);

    station.transmit.recordUserInteraction();
    await station.advance(50_000);

    expect(station.transmit.getWatchdogRemainingMs()).toBe(10_000);
    expect(station.transmit.store.getState().isEnabled).toBe(true);
  });

  test('is reset by a CQ after an hour of listening', async () => {
    const station = await startStation({ profile: { watchdogMin: 1 } });
    await station.advanceToSlot(240);

    station.qso.callCq();
    await station.advanceToSlot(241);

    expect(station.listTransmissions()).toEqual(['T240 CQ W9XYZ EN37']);
  });
});

describe('the background', () => {
  test('stops audio and capture, and holds the contact', async () => {
    const station = await startDuringRReport();
    const { audioInput, audioOutput, lifecycle } = station.platform;

    lifecycle.setState('background');

    expect([audioInput.isCapturing, audioOutput.isPlaying(), audioOutput.isOpen]).toEqual([
      false,
      false,
      false,
    ]);
    await station.advanceToSlot(30);
    expect(station.getQso().state).toBe('SentRReport');
  });

  test('asks before resuming, and then repeats the step in our parity', async () => {
    const station = await startDuringRReport();
    station.platform.lifecycle.setState('background');
    await station.advanceToSlot(6);

    station.platform.lifecycle.setState('foreground');
    await station.advanceToSlot(10);
    expect(station.qso.store.getState().isResumePending).toBe(true);
    station.qso.resume();
    await station.advanceToSlot(12);

    expect(station.listTransmissions().slice(2)).toEqual(['T11 K1ABC W9XYZ R-12']);
  });

  test('abandons the contact if the operator declines', async () => {
    const station = await startDuringRReport();
    station.platform.lifecycle.setState('background');
    station.platform.lifecycle.setState('foreground');

    station.qso.cancel();

    expect(station.qso.store.getState()).toMatchObject({
      isResumePending: false,
      qso: { state: 'Abandoned' },
    });
  });

  test('drops queued free text without asking', async () => {
    const station = await startStation({ profile: { cqParity: 'odd' } });
    station.qso.sendFreeText('TEST');

    station.platform.lifecycle.setState('background');
    station.platform.lifecycle.setState('foreground');
    await station.advanceToSlot(4);

    expect(station.qso.store.getState().isResumePending).toBe(false);
    expect(station.listTransmissions()).toEqual([]);
  });
});

describe('a change of band or mode', () => {
  test('stops TX and abandons the contact', async () => {
    const station = await startDuringRReport();

    station.tuning.selectDial(7_074_000);

    expect(station.platform.audioOutput.isPlaying()).toBe(false);
    expect(station.getQso().state).toBe('Abandoned');
    expect(station.transmit.store.getState()).toMatchObject({ isEnabled: false, queued: null });
  });

  test('leaves no way to call the partner on the new band', async () => {
    const station = await startDuringRReport();
    const [decode] = station.getDecodes();
    station.tuning.selectDial(7_074_000);

    station.qso.answerDecode(decode);
    station.qso.sendStep('73');

    expect(station.transmit.store.getState().queued).toBeNull();
  });

  test('to FT4 on 20 m selects 14.080 MHz and waits for the operator to retune', async () => {
    const station = await startStation();

    station.tuning.selectMode('FT4');

    expect(station.profile.getProfile().dialFreqHz).toBe(14_080_000);
    expect(station.transmit.store.getState().blocker).toBe('dialUnconfirmed');
  });
});

describe('a failure', () => {
  test.each([
    ['synthesisFailed', ({ decoderHost }) => (decoderHost.synthesisFailure = 'out of memory')],
    ['synthesisFailed', ({ decoderHost }) => (decoderHost.isResponsive = false)],
    ['outputFailed', ({ audioOutput }) => (audioOutput.openError = new Error('device busy'))],
  ])('stops TX with the notice %s and counts no step (case %#)', async (kind, breakPlatform) => {
    const station = await startStation();
    await station.answerCq();

    breakPlatform(station.platform);
    await station.advanceToSlot(2);

    expect(station.transmit.store.getState()).toMatchObject({ isEnabled: false, notice: { kind } });
    expect(station.getQso().retries).toBe(0);
    expect(station.listTransmissions()).toEqual([]);
  });

  test('of the output driver between transmissions is repaired by enabling TX', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.advanceToSlot(2);
    station.platform.audioOutput.isOpen = false;
    await station.advanceToSlot(4);
    expect(station.transmit.store.getState().notice.kind).toBe('outputFailed');

    station.transmit.setEnabled(true);
    await station.advanceToSlot(6);

    expect(station.getTransmissions().map(({ slot }) => slot)).toEqual([1, 5]);
  });
});

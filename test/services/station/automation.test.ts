import { startStation } from '@test/support/startStation';

describe('automatic replies', () => {
  async function startWithAutoReply(profile) {
    const station = await startStation({ profile });
    station.qso.setAutoReplyEnabled(true);
    return station;
  }

  test('answer a station that calls us, and start no CQ run', async () => {
    const station = await startWithAutoReply();

    await station.receiveMessages(0, 'W9XYZ K1ABC FN42');
    await station.receiveMessages(2, 'W9XYZ K1ABC R-08');
    await station.advanceToSlot(8);

    expect(station.listTransmissions()).toEqual(['T1 K1ABC W9XYZ -12', 'T3 K1ABC W9XYZ RR73']);
  });

  test('continue with the R-report when the partner answers after Abandoned', async () => {
    const station = await startWithAutoReply();
    await station.answerCq();

    await station.receiveMessages(14, 'W9XYZ K1ABC -08');
    await station.advanceToSlot(16);

    expect(station.listTransmissions().slice(6)).toEqual(['T15 K1ABC W9XYZ R-12']);
  });

  test('never answer a CQ', async () => {
    const station = await startWithAutoReply();

    await station.receiveMessages(0, 'CQ K1ABC FN42');

    expect(station.getQso()).toBeNull();
  });

  test('do not start after Halt', async () => {
    const station = await startWithAutoReply();
    station.transmit.halt();

    await station.receiveMessages(0, 'W9XYZ K1ABC FN42');

    expect(station.getQso()).toBeNull();
  });

  test('do not start past the watchdog', async () => {
    const station = await startWithAutoReply({ watchdogMin: 1 });

    await station.receiveMessages(4, 'W9XYZ K1ABC FN42');

    expect(station.getQso()).toBeNull();
  });

  test('do not start after the phone has slept past the watchdog', async () => {
    const station = await startWithAutoReply({ watchdogMin: 5 });
    const { clock, lifecycle } = station.platform;
    lifecycle.setState('background');
    // The monotonic clock and the timers pause during sleep.
    clock.stepWallTime(8 * 3_600_000);
    lifecycle.setState('foreground');

    await station.receiveSlot({ parity: 'even', messages: ['W9XYZ K1ABC FN42'] });
    await station.advance(30_000);

    expect(station.getDecodes()).toHaveLength(1);
    expect(station.listTransmissions()).toEqual([]);
  });

  test('do not interrupt a contact', async () => {
    const station = await startWithAutoReply();
    await station.answerCq();

    await station.receiveMessages(2, 'W9XYZ G0XYZ IO91');
    await station.advanceToSlot(4);

    expect(station.listTransmissions()).toEqual(['T1 K1ABC W9XYZ EN37', 'T3 K1ABC W9XYZ EN37']);
  });
});

describe('automatic text', () => {
  test('is sent in its own slot only', async () => {
    const station = await startStation();

    station.qso.scheduleAutomaticText({ text: 'BEACON', slotStartMs: station.getSlotStartMs(4) });
    await station.advanceToSlot(10);

    expect(station.listTransmissions()).toEqual(['T4 BEACON']);
    expect(station.qso.isIdle()).toBe(true);
  });

  test('gives way to a contact', async () => {
    const station = await startStation();
    await station.answerCq();

    station.qso.scheduleAutomaticText({ text: 'BEACON', slotStartMs: station.getSlotStartMs(2) });
    await station.advanceToSlot(4);

    expect(station.getTransmittedMessages()).not.toContain('BEACON');
  });
});

describe('a keyer', () => {
  async function startWithKeyer(key = async () => {}) {
    const station = await startStation();
    const events = [];
    const record = name =>
      events.push([name, station.clock.getNowMs() - station.getSlotStartMs(1)]);
    station.transmit.setKeyer({
      leadMs: 150,
      tailMs: 50,
      key() {
        record('key');
        return key();
      },
      unkey: () => record('unkey'),
    });
    await station.answerCq();
    return { station, events };
  }

  test('is keyed before the lead time and released after the tail time', async () => {
    const { station, events } = await startWithKeyer();

    await station.advanceToSlot(2);

    expect(events).toEqual([
      ['key', 250],
      ['unkey', 13_190],
    ]);
    expect(station.platform.audioOutput.playbacks[0].wallStartMs).toBe(
      station.getSlotStartMs(1) + 500,
    );
  });

  test('is released at once by Halt', async () => {
    const { station, events } = await startWithKeyer();
    await station.advanceToSlot(1, 5000);

    station.transmit.halt();

    expect(events.at(-1)).toEqual(['unkey', 5000]);
  });

  test('that refuses stops TX without any audio', async () => {
    const { station, events } = await startWithKeyer(() => Promise.reject(new Error('no radio')));

    await station.advanceToSlot(4);

    expect(station.transmit.store.getState().notice).toEqual({
      kind: 'keyingFailed',
      detail: 'no radio',
    });
    expect(events.map(([name]) => name)).toEqual(['key', 'unkey']);
    expect(station.listTransmissions()).toEqual([]);
  });
});

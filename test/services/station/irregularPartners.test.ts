import { isAddressedTo, mentionsCallsign } from '@core/message/parseMessage';
import { startStation } from '@test/support/startStation';

async function startInSentRReport() {
  const station = await startStation();
  await station.answerCq();
  await station.receiveMessages(2, 'W9XYZ K1ABC -08');
  return station;
}

async function startCallingCq() {
  const station = await startStation();
  station.qso.callCq();
  return station;
}

async function startInSentRr73() {
  const station = await startCallingCq();
  await station.receiveMessages(1, 'W9XYZ K1ABC FN42');
  await station.receiveMessages(3, 'W9XYZ K1ABC R-08');
  return station;
}

describe('abbreviated steps', () => {
  test.each(['RRR', '73'])('accepts %s in place of RR73', async word => {
    const station = await startInSentRReport();

    await station.receiveMessages(4, `W9XYZ K1ABC ${word}`);
    await station.advanceToSlot(8);

    expect(station.listTransmissions().slice(2)).toEqual(['T5 K1ABC W9XYZ 73']);
    expect(station.entries).toHaveLength(1);
  });

  test.each(['RRR', 'RR73', '73'])('logs nothing for %s received before a report', async word => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, `W9XYZ K1ABC ${word}`);

    expect(station.getQso().state).toBe('Replying');
    expect(station.entries).toEqual([]);
  });

  test('logs nothing for RR73 if our report never went on air', async () => {
    const station = await startInSentRReport();
    station.transmit.halt();

    await station.receiveMessages(4, 'W9XYZ K1ABC RR73');

    expect(station.entries).toEqual([]);
  });

  test('answers a caller who skips the grid with an R-report, then calls CQ again', async () => {
    const station = await startCallingCq();

    await station.receiveMessages(1, 'W9XYZ K1ABC -08');
    expect(station.getQso().state).toBe('SentRReport');
    await station.receiveMessages(3, 'W9XYZ K1ABC RR73');
    await station.advanceToSlot(7);

    expect(station.listTransmissions().slice(1)).toEqual([
      'T2 K1ABC W9XYZ R-12',
      'T4 K1ABC W9XYZ 73',
      'T6 CQ W9XYZ EN37',
    ]);
    expect(station.entries).toMatchObject([{ grid: null }]);
  });

  test('takes a skipped grid from an earlier decode', async () => {
    const station = await startCallingCq();
    await station.receiveMessages(1, 'G0XYZ K1ABC FN42');

    await station.receiveMessages(3, 'W9XYZ K1ABC -08');
    await station.receiveMessages(5, 'W9XYZ K1ABC RR73');

    expect(station.entries).toMatchObject([{ grid: 'FN42' }]);
  });

  test('accepts a reply of two callsigns only', async () => {
    const station = await startCallingCq();

    await station.receiveMessages(1, 'W9XYZ K1ABC');
    await station.advanceToSlot(3);

    expect(station.listTransmissions()[1]).toBe('T2 K1ABC W9XYZ -12');
  });

  test('answers an R-report with an R-report while the partner has no report', async () => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, 'W9XYZ K1ABC R-08');
    await station.advanceToSlot(4);

    expect(station.listTransmissions()[1]).toBe('T3 K1ABC W9XYZ R-12');
  });

  test('confirms a contest R-grid with RR73 and logs empty reports', async () => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, 'W9XYZ K1ABC R FN42');
    await station.advanceToSlot(8);

    expect(station.listTransmissions().slice(1)).toEqual(['T3 K1ABC W9XYZ RR73']);
    expect(station.entries).toMatchObject([{ grid: 'FN42', rstSent: '', rstRcvd: '' }]);
  });

  test('shows a Field Day exchange without changing state', async () => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, 'W9XYZ K1ABC 2B EMA');

    expect(station.getDecodes()[0].message).toBe('W9XYZ K1ABC 2B EMA');
    expect(station.getQso().state).toBe('Replying');
  });
});

describe('repeated steps', () => {
  test('repeats the same R-report as a retry, and logs the latest received report', async () => {
    const station = await startInSentRReport();

    await station.receiveMessages(4, { message: 'W9XYZ K1ABC -10', snrDb: -3 });
    await station.advanceToSlot(6);
    expect(station.getQso().retries).toBe(2);
    await station.receiveMessages(6, 'W9XYZ K1ABC RR73');

    expect(station.listTransmissions()[2]).toBe('T5 K1ABC W9XYZ R-12');
    expect(station.entries).toMatchObject([{ rstSent: '-12', rstRcvd: '-10' }]);
  });

  test('sends a lost RR73 again, ahead of a new caller', async () => {
    const station = await startInSentRr73();

    await station.receiveMessages(5, 'W9XYZ G0XYZ IO91', 'W9XYZ K1ABC R-08');
    await station.advanceToSlot(9);

    expect(station.listTransmissions().slice(3)).toEqual([
      'T6 K1ABC W9XYZ RR73',
      'T8 G0XYZ W9XYZ -12',
    ]);
    expect(station.entries).toHaveLength(1);
  });

  test('sends RR73 at most maxTxCycles times in total', async () => {
    const station = await startInSentRr73();

    for (let slot = 5; slot <= 19; slot += 2) {
      await station.receiveMessages(slot, 'W9XYZ K1ABC R-08');
    }

    const rr73s = station.getTransmissions().filter(({ text }) => text.endsWith('RR73'));
    expect(rr73s.map(({ slot }) => slot)).toEqual([4, 6, 8, 10, 12, 14]);
    expect(station.entries).toHaveLength(1);
  });

  test.each([false, true])('sends a lost 73 again once (auto-reply %s)', async isAutoReplyOn => {
    const station = await startInSentRReport();
    station.qso.setAutoReplyEnabled(isAutoReplyOn);

    for (const slot of [4, 6, 8, 10]) {
      await station.receiveMessages(slot, 'W9XYZ K1ABC RR73');
    }

    expect(station.listTransmissions().slice(2)).toEqual([
      'T5 K1ABC W9XYZ 73',
      'T7 K1ABC W9XYZ 73',
    ]);
    expect(station.entries).toHaveLength(1);
  });

  test('does not send a lost 73 again once another contact has started', async () => {
    const station = await startInSentRReport();
    await station.receiveMessages(4, 'W9XYZ K1ABC RR73', 'CQ G0XYZ IO91');
    await station.advanceToSlot(6);
    station.tap('CQ G0XYZ IO91');

    await station.receiveMessages(6, 'W9XYZ K1ABC RR73');
    await station.advanceToSlot(8);

    expect(station.listTransmissions().slice(3)).toEqual(['T7 G0XYZ W9XYZ EN37']);
  });

  test('does not send a lost RR73 long after the partner asked for it', async () => {
    const station = await startInSentRr73();
    await station.receiveMessages(5, 'W9XYZ K1ABC R-08');
    station.transmit.halt();

    await station.advanceToSlot(20);

    expect(station.transmit.store.getState().queued.text).toBe('CQ W9XYZ EN37');
  });

  test('a tap on a row of a completed contact repeats the 73 without a second entry', async () => {
    const station = await startInSentRReport();
    await station.receiveMessages(4, 'W9XYZ K1ABC RR73');
    await station.advanceToSlot(6);

    station.tap('W9XYZ K1ABC -08');
    await station.advanceToSlot(10);

    expect(station.listTransmissions().slice(3)).toEqual(['T7 K1ABC W9XYZ 73']);
    expect(station.entries).toHaveLength(1);
  });
});

describe('other stations', () => {
  test("a tap on an old row of a completed contact follows the partner's latest parity", async () => {
    const station = await startInSentRReport();
    await station.advanceToSlot(4);
    station.transmit.halt();
    await station.receiveMessages(5, 'W9XYZ K1ABC RR73');
    station.qso.cancel();

    station.tap('W9XYZ K1ABC -08');

    expect(station.transmit.store.getState().queued.parity).toBe('even');
  });

  test.each([[['W9XYZ G0XYZ -02', 'W9XYZ K1ABC R-08']], [['W9XYZ K1ABC R-08', 'W9XYZ G0XYZ -02']]])(
    'stays with the partner when a second station calls: %j',
    async messages => {
      const station = await startCallingCq();
      await station.receiveMessages(1, 'W9XYZ K1ABC FN42');

      await station.receiveMessages(3, ...messages);
      await station.advanceToSlot(5);

      expect(station.listTransmissions()[2]).toBe('T4 K1ABC W9XYZ RR73');
      expect(mentionsCallsign('W9XYZ G0XYZ -02', 'W9XYZ')).toBe(true);
    },
  );

  test('keeps calling on our own offset while the partner works another station', async () => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, 'G0XYZ K1ABC -05');
    await station.receiveMessages(4, 'G0XYZ K1ABC RR73');

    expect(station.getQso()).toMatchObject({
      state: 'Replying',
      retries: 2,
      partnerWorkingCall: 'G0XYZ',
    });
    expect(station.profile.getProfile()).toMatchObject({ txFreqHz: 1500, rxFreqHz: 400 });
    expect(station.entries).toEqual([]);
  });

  test('changes parity when the partner does', async () => {
    const station = await startStation({ isTxEnabled: false });
    await station.answerCq();

    await station.receiveMessages(1, 'CQ K1ABC FN42');

    expect(station.transmit.store.getState().queued.parity).toBe('even');
  });

  test('sends nothing for an answer after Abandoned until it is tapped', async () => {
    const station = await startStation();
    await station.answerCq();
    await station.receiveMessages(14, 'W9XYZ K1ABC -08');
    expect(station.transmit.store.getState().queued).toBeNull();

    station.tap('W9XYZ K1ABC -08');
    await station.advanceToSlot(16);

    expect(station.listTransmissions().slice(6)).toEqual(['T15 K1ABC W9XYZ R-12']);
  });

  test('a tap on an RR73 that came after Abandoned logs the report that was sent', async () => {
    const station = await startInSentRReport();
    await station.receiveMessages(18, { message: 'W9XYZ K1ABC RR73', snrDb: 5 });

    station.tap('W9XYZ K1ABC RR73');

    expect(station.entries).toMatchObject([{ rstSent: '-12', rstRcvd: '-08' }]);
  });

  test('follows both halves of double messages from a DXpedition', async () => {
    const station = await startStation();
    await station.answerCq('CQ PJ4/K1ABC');

    await station.receiveMessages(2, 'G0XYZ RR73; W9XYZ <PJ4/K1ABC> -08');
    await station.receiveMessages(4, 'W9XYZ RR73; PA9XYZ <PJ4/K1ABC> -14');
    await station.advanceToSlot(6);

    expect(station.listTransmissions().slice(1)).toEqual([
      'T3 <PJ4/K1ABC> W9XYZ R-12',
      'T5 PJ4/K1ABC <W9XYZ> 73',
    ]);
    expect(station.entries).toMatchObject([{ call: 'PJ4/K1ABC', rstRcvd: '-08' }]);
    expect(isAddressedTo('W9XYZ RR73; PA9XYZ <PJ4/K1ABC> -14', 'W9XYZ')).toBe(true);
  });

  test('shows parallel streams of the partner and advances on the one to us', async () => {
    const station = await startStation();
    await station.answerCq();

    await station.receiveMessages(2, 'G0XYZ K1ABC RR73', 'W9XYZ K1ABC -08');

    expect(station.receive.store.getState().slots[0].decodes).toHaveLength(2);
    expect(station.getQso()).toMatchObject({ state: 'SentRReport', partnerWorkingCall: null });
  });
});

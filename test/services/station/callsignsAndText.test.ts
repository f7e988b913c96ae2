import { mentionsCallsign } from '@core/message/parseMessage';
import { CallsignHashTable, packMessage, unpackMessage } from '@modem/message';
import { startStation } from '@test/support/startStation';

describe('directed CQ', () => {
  test.each(['CQ POTA K1ABC FN42', 'CQ DX K1ABC FN42', 'CQ 290 K1ABC FN42', 'CQ K1ABC'])(
    'answers %s',
    async message => {
      const station = await startStation();

      await station.answerCq(message);
      await station.advanceToSlot(2);

      expect(station.getDecodes()).toMatchObject([{ isCQ: true, fromCall: 'K1ABC' }]);
      expect(station.listTransmissions()).toEqual(['T1 K1ABC W9XYZ EN37']);
    },
  );

  test('adds our modifier to the CQ', async () => {
    const station = await startStation({ profile: { cqModifier: 'pota' } });

    station.qso.callCq();
    await station.advanceToSlot(1);

    expect(station.listTransmissions()).toEqual(['T0 CQ POTA W9XYZ EN37']);
  });
});

describe('compound callsigns', () => {
  test('works a compound partner and does not log the grid of its home call', async () => {
    const station = await startStation();
    await station.receiveMessages(0, 'CQ K1ABC FN42');
    await station.answerCq('CQ PJ4/K1ABC');

    await station.receiveMessages(2, 'W9XYZ <PJ4/K1ABC> -08');
    await station.receiveMessages(4, '<W9XYZ> PJ4/K1ABC RR73');
    await station.advanceToSlot(6);

    expect(station.listTransmissions()).toEqual([
      'T1 <PJ4/K1ABC> W9XYZ EN37',
      'T3 <PJ4/K1ABC> W9XYZ R-12',
      'T5 PJ4/K1ABC <W9XYZ> 73',
    ]);
    expect(station.entries).toMatchObject([{ call: 'PJ4/K1ABC', grid: null }]);
  });

  test('runs CQ with our own compound call, which the decoder knows from launch', async () => {
    const station = await startStation({ profile: { callsign: 'KH6/W9XYZ' } });
    expect(station.platform.decoderHost.priors.myCall).toBe('KH6/W9XYZ');

    station.qso.callCq();
    await station.receiveMessages(1, '<KH6/W9XYZ> K1ABC FN42');
    await station.receiveMessages(3, '<KH6/W9XYZ> K1ABC R-08');
    await station.advanceToSlot(5);

    expect(station.listTransmissions()).toEqual([
      'T0 CQ KH6/W9XYZ',
      'T2 K1ABC <KH6/W9XYZ> -12',
      'T4 <K1ABC> KH6/W9XYZ RR73',
    ]);
  });

  test('opens with our compound call in full as the answerer', async () => {
    const station = await startStation({ profile: { callsign: 'KH6/W9XYZ' } });

    await station.answerCq();
    await station.advanceToSlot(2);

    expect(station.listTransmissions()).toEqual(['T1 <K1ABC> KH6/W9XYZ']);
  });

  test('keeps a portable suffix', async () => {
    const station = await startStation();
    await station.answerCq('CQ K1ABC/P FN42');

    await station.receiveMessages(2, 'W9XYZ K1ABC/P -08');
    await station.receiveMessages(4, 'W9XYZ K1ABC/P RR73');

    expect(station.listTransmissions()[0]).toBe('T1 K1ABC/P W9XYZ EN37');
    expect(station.entries).toMatchObject([{ call: 'K1ABC/P' }]);
  });

  test('shows a message from an unknown hash but never answers it', async () => {
    const station = await startStation();
    station.qso.callCq();

    await station.receiveMessages(1, 'W9XYZ <...> -08');

    expect(station.getDecodes()).toMatchObject([{ fromCall: null, toCall: 'W9XYZ' }]);
    expect(station.tap('W9XYZ <...> -08')).toBe(false);
    expect(station.getQso().state).toBe('CallingCQ');
  });

  test('lets the partner win a hash collision until the final 73', async () => {
    const station = await startStation({ profile: { callsign: 'KH6/W9XYZ' } });
    station.qso.callCq();
    await station.receiveMessages(1, '<KH6/W9XYZ> K1ABC FN42');
    await station.receiveMessages(3, '<KH6/W9XYZ> K1ABC R-08');
    await station.advanceToSlot(5, 13_000);
    const { myCall, partner } = station.platform.decoderHost.priors;
    const hashTable = new CallsignHashTable();
    hashTable.addCallsign('K1ABC');
    hashTable.addCallsign('Q1NQG');

    hashTable.setPreferredCallsigns([myCall, partner.call]);

    const { text } = unpackMessage(packMessage('KH6/W9XYZ <K1ABC> 73'), hashTable);
    expect(text).toBe('KH6/W9XYZ <K1ABC> 73');
  });

  test('refuses a CQ that does not fit, and says why', async () => {
    const station = await startStation({ profile: { callsign: 'PJ4/K1ABC', cqModifier: 'POTA' } });

    station.qso.callCq();
    await station.advanceToSlot(3);

    expect(station.qso.store.getState()).toMatchObject({
      qso: null,
      notice: { kind: 'messageRefused', text: 'CQ POTA PJ4/K1ABC', refusal: { reason: 'tooLong' } },
    });
    expect(station.listTransmissions()).toEqual([]);
  });
});

describe('grids', () => {
  test('never takes RR73 for a grid', async () => {
    const station = await startStation();
    await station.answerCq('CQ K1ABC');

    await station.receiveMessages(2, 'W9XYZ K1ABC -08');
    await station.receiveMessages(4, 'W9XYZ K1ABC RR73');

    expect(station.getDecodes()[0].grid).toBeNull();
    expect(station.entries).toMatchObject([{ grid: null }]);
  });

  test('sends four characters of our grid and logs all six', async () => {
    const station = await startStation({ profile: { grid: 'en37AB' } });

    station.qso.callCq();
    await station.receiveMessages(1, 'W9XYZ K1ABC -08');
    await station.receiveMessages(3, 'W9XYZ K1ABC RR73');

    expect(station.listTransmissions()[0]).toBe('T0 CQ W9XYZ EN37');
    expect(station.entries).toMatchObject([{ myGrid: 'EN37ab' }]);
  });
});

describe('free text', () => {
  test('is sent once in upper case and logs nothing', async () => {
    const station = await startStation();

    station.qso.sendFreeText('tnx 73 gl');
    await station.advanceToSlot(6);

    expect(station.listTransmissions()).toEqual(['T0 TNX 73 GL']);
    expect(station.entries).toEqual([]);
  });

  test('is refused if it has characters outside the alphabet', async () => {
    const station = await startStation();

    const refusal = station.qso.sendFreeText('TNX, 73!');

    expect(refusal).toMatchObject({ reason: 'invalidCharacters', characters: [',', '!'] });
    expect(station.transmit.store.getState().queued).toBeNull();
  });

  test('takes one of our slots during a contact, which then continues', async () => {
    const station = await startStation();
    await station.answerCq();

    station.qso.sendFreeText('PSE QRS');
    await station.advanceToSlot(4);

    expect(station.listTransmissions()).toEqual(['T1 PSE QRS', 'T3 K1ABC W9XYZ EN37']);
  });

  test('is not sent again after Halt has cut it short', async () => {
    const station = await startStation();
    station.qso.sendFreeText('TNX 73 GL');
    await station.advanceToSlot(0, 5000);

    station.transmit.halt();
    station.transmit.setEnabled(true);
    await station.advanceToSlot(4);

    expect(station.listTransmissions()).toEqual(['T0 TNX 73 GL']);
  });
});

describe('messages that are not for us', () => {
  test('drops the echo of our own CQ and of our own free text', async () => {
    const station = await startStation();
    station.qso.sendFreeText('TNX 73 GL');

    await station.receiveMessages(0, 'TNX 73 GL', 'CQ W9XYZ EN37');

    expect(station.getDecodes()).toEqual([]);
  });

  test('neither highlights nor answers a callsign that contains ours', async () => {
    const station = await startStation();
    station.qso.callCq();

    await station.receiveMessages(1, 'KW9XYZ K1ABC -08');

    expect(mentionsCallsign('KW9XYZ K1ABC -08', 'W9XYZ')).toBe(false);
    expect(station.getQso().state).toBe('CallingCQ');
  });
});

import { composeMessage } from '@core/message/composeMessage';
import { findExchange, parseMessage } from '@core/message/parseMessage';

const MY_CALLS = ['W9XYZ', 'W9XYZ/P', 'W9XYZ/R', 'KH6/W9XYZ', 'W9XYZ/QRP', 'YW18FIFA'];
const PARTNER_CALLS = ['K1ABC', 'K1ABC/P', 'K1ABC/R', 'PJ4/K1ABC', '3DA0XYZ'];
const STEPS = ['reply', 'report', 'rReport', 'rr73', '73'];

const createSender = callsign => ({ callsign, grid: 'EN37ab', cqModifier: '' });

describe.each(MY_CALLS)('as %s', callsign => {
  test('composes a CQ that names us', () => {
    const { text, refusal } = composeMessage({ step: 'cq' }, createSender(callsign));

    expect(refusal).toBeNull();
    expect(parseMessage(text)).toMatchObject({ isCQ: true, fromCall: callsign });
  });

  test.each(PARTNER_CALLS)('composes every step so that %s can follow it', partnerCall => {
    const messages = STEPS.map(step =>
      composeMessage({ step, partnerCall, reportDb: -12 }, createSender(callsign)),
    );

    expect(messages.filter(({ refusal }) => refusal)).toEqual([]);
    expect(messages.map(({ text }) => findExchange(text, partnerCall).kind)).toEqual([
      expect.stringMatching(/^(grid|callsignsOnly)$/),
      ...STEPS.slice(1),
    ]);
  });
});

test('refuses a directed CQ that would go out as free text', () => {
  const sender = { ...createSender('F/G4AB'), cqModifier: 'DX' };

  expect(composeMessage({ step: 'cq' }, sender).refusal).toEqual({ reason: 'unsupportedFormat' });
});

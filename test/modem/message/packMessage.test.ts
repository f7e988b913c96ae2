import fc from 'fast-check';
import { checkMessage, packMessage, unpackMessage } from '@modem/message';
import { ALL_VECTORS, createHashTableFor } from '../protocolVectors';

const faithfulVectors = ALL_VECTORS.filter(({ status }) =>
  ['exact', 'normalized'].includes(status),
);
const unfaithfulVectors = ALL_VECTORS.filter(vector => !faithfulVectors.includes(vector));

describe('packMessage', () => {
  test.each(faithfulVectors)('packs "$input" as the reference does', ({ input, payload }) => {
    expect(packMessage(input)).toBe(payload);
  });

  test.each(unfaithfulVectors)('refuses or preserves "$input"', ({ input }) => {
    const payload = packMessage(input);

    const receivedText = payload && unpackMessage(payload, createHashTableFor(input))?.text;

    expect([null, input]).toContain(receivedText);
  });

  test('preserves any text of message words that it accepts', () => {
    const word = fc.constantFrom(
      ...'CQ DX 290 DE QRZ TU; RR73; K1ABC W9XYZ/P G4ABC/R PJ4/K1ABC <PJ4/K1ABC> <W9XYZ>'.split(
        ' ',
      ),
      ...'FN42 R RRR RR73 73 -08 R+50 -00 +51 6A 579 WI 0013 590003 JO22DB'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 2, maxLength: 5, size: 'max' }), words => {
        const text = words.join(' ');
        const payload = packMessage(text);

        expect([null, text]).toContain(
          payload && unpackMessage(payload, createHashTableFor(text))?.text,
        );
      }),
      { seed: 1, numRuns: 10_000 },
    );
  });
});

describe('checkMessage', () => {
  test('returns the normalized text, payload and type of a valid message', () => {
    expect(checkMessage(' cq  k1abc fn42 ')).toEqual({
      isValid: true,
      text: 'CQ K1ABC FN42',
      payload: packMessage('CQ K1ABC FN42'),
      type: '1',
    });
  });

  test('resolves the hashes of the text itself', () => {
    expect(checkMessage('<W9XYZ> PJ4/K1ABC RR73')).toMatchObject({ isValid: true, type: '4' });
  });

  test.each(['73', '0123', 'CQ K1ABC FN42'])('sends "%s" as free text on request', text => {
    expect(checkMessage(text, { asFreeText: true })).toMatchObject({ text, type: '0.0' });
  });

  test.each([
    ['  ', { reason: 'empty' }],
    ['TNX, 73!!', { reason: 'invalidCharacters', characters: [',', '!'] }],
    ['CQ POTA PJ4/K1ABC', { reason: 'tooLong' }],
    ['<W9XYZ> PJ4/K1ABC -11', { reason: 'unsupportedFormat' }],
    ['0123', { reason: 'altered', receivedText: '123' }],
  ])('explains the refusal of "%s"', (text, refusal) => {
    expect(checkMessage(text)).toEqual({ isValid: false, ...refusal });
  });
});

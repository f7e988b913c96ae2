/** Expectations that follow from our own callsign and the contact in progress. */
import { isStandardCallsign, packMessage } from '../../message';
import type { PartnerPrior } from '../../worker/protocol';
import type { Expectations } from './expectations';
import {
  CQ_FIELD,
  createPattern,
  findLayout,
  GRID_EXCHANGE,
  type Layout,
  type MessageFields,
  type MessageTemplate,
  readFields,
  REPORT_EXCHANGE,
} from './templates';

const ACKNOWLEDGEMENTS = ['RR73', 'RRR', '73'];
/** Any standard callsign; it fills the sender field, which the my-call templates leave unknown. */
const ARBITRARY_SENDER = 'K1ABC';
const NO_EXPECTATIONS: Expectations = { templates: [], targets: [] };

/** Anyone may call us, on any frequency. */
export function createMyCallTemplates(myCall: string): MessageTemplate[] {
  const pair = packCallsigns(myCall, ARBITRARY_SENDER);
  if (!pair) {
    return [];
  }
  const { layout, addressee } = pair;
  return [GRID_EXCHANGE, REPORT_EXCHANGE].map(exchange => ({
    pattern: createPattern(layout, { addressee, exchange }),
    weight: 0.02,
  }));
}

/** The partner's possible messages to us, and their rivals: a CQ, or a message to anyone else. */
export function createPartnerExpectations(myCall: string, partner: PartnerPrior): Expectations {
  const pair = packCallsigns(myCall, partner.call);
  if (!pair) {
    return NO_EXPECTATIONS;
  }
  const { layout, addressee, sender } = pair;
  const { freqHz } = partner;
  const createTemplate = (weight: number, fields: MessageFields): MessageTemplate => ({
    pattern: createPattern(layout, { sender, ...fields }),
    weight,
    freqHz,
  });
  return {
    templates: [
      createTemplate(1, { addressee, exchange: REPORT_EXCHANGE }),
      createTemplate(0.2, { addressee }),
      createTemplate(1, { exchange: REPORT_EXCHANGE }),
      createTemplate(0.2, {}),
      createTemplate(0.5, { addressee: CQ_FIELD, exchange: GRID_EXCHANGE }),
      ...packAcknowledgements(myCall, partner.call).map(pattern => ({
        pattern,
        weight: 0.2,
        freqHz,
      })),
    ],
    targets: [{ freqHz, pattern: createPattern(layout, { addressee, sender }) }],
  };
}

/** A callsign that fits no 28-bit field travels as its hash in messages with a report. */
function formatField(call: string): string {
  return isStandardCallsign(call.replace(/\/P$/, '')) ? call : `<${call}>`;
}

function packCallsigns(
  addresseeCall: string,
  senderCall: string,
): (Required<MessageFields> & { readonly layout: Layout }) | undefined {
  const payload = packMessage(`${formatField(addresseeCall)} ${formatField(senderCall)} -10`);
  const layout = payload === null ? undefined : findLayout(payload);
  return payload !== null && layout ? { layout, ...readFields(layout, payload) } : undefined;
}

/** A nonstandard callsign on either side makes these type 4, with the other callsign hashed. */
function packAcknowledgements(myCall: string, partnerCall: string): string[] {
  const isStandardPair = [myCall, partnerCall].every(call => formatField(call) === call);
  const pairs = isStandardPair
    ? [`${myCall} ${partnerCall}`]
    : [`<${myCall}> ${partnerCall}`, `${myCall} <${partnerCall}>`];
  return pairs
    .flatMap(pair => ACKNOWLEDGEMENTS.map(word => packMessage(`${pair} ${word}`)))
    .filter(payload => payload !== null);
}

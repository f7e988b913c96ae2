import { QrzError, type QrzInsertResult, type QrzLogbook, type QrzRefusalReason } from './types';

const REFUSAL_PATTERNS: readonly [RegExp, QrzRefusalReason][] = [
  [/wrong station_callsign/i, 'wrongCallsign'],
  [/outside date range/i, 'outsideDateRange'],
  [/DXCC could not be determined/i, 'unknownEntity'],
  [/cannot determine band/i, 'missingBand'],
  [/required field missing mode/i, 'missingMode'],
];
const SUCCESS_RESULTS = ['OK', 'REPLACE'];
const MAX_DETAIL_LENGTH = 300;

interface Reply {
  readonly isSuccess: boolean;
  /** `REASON` and `EXTENDED` together, because either can hold the cause. */
  readonly detail: string;
  readonly fields: ReadonlyMap<string, string>;
}

/** A reply resembles a form body but is not URL-encoded, and a value can hold `&` and `=`. */
function parseFields(body: string): Map<string, string> {
  const fields = new Map<string, string>();
  for (const pair of body.split(/&(?=\s*[A-Z_]+=)/)) {
    const [name, ...valueParts] = pair.split('=');
    fields.set(name.trim(), valueParts.join('=').trim());
  }
  return fields;
}

/** QRZ echoes the key in some reasons, with or without its hyphens. */
function redactApiKey(text: string, apiKey: string): string {
  const pattern = [...apiKey.replace(/-/g, '')]
    .map(character => character.replace(/[^\w]/, '.'))
    .join('-?');
  return text.replace(new RegExp(pattern, 'gi'), '[key]');
}

/** Throws a QrzError if `body` is not an API reply or refuses `apiKey`. */
function parseReply(body: string, apiKey: string): Reply {
  const fields = parseFields(body);
  const result = fields.get('RESULT') ?? fields.get('STATUS');
  if (result === undefined) {
    throw new QrzError('unavailable', 'The response body has neither RESULT nor STATUS');
  }
  const detail = redactApiKey([fields.get('REASON'), fields.get('EXTENDED')].join(' '), apiKey)
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .trim()
    .slice(0, MAX_DETAIL_LENGTH);
  if (/valid QRZ subscription/i.test(detail)) {
    throw new QrzError('noSubscription', detail);
  }
  if (result === 'AUTH' || /invalid api key/i.test(detail)) {
    throw new QrzError('invalidKey', detail);
  }
  return { isSuccess: SUCCESS_RESULTS.includes(result), detail, fields };
}

export function parseStatusReply(body: string, apiKey: string): QrzLogbook {
  const { isSuccess, detail, fields } = parseReply(body, apiKey);
  if (!isSuccess) {
    throw new QrzError('unavailable', `ACTION=STATUS failed: ${detail}`);
  }
  return {
    callsign: fields.get('CALLSIGN') ?? '',
    contactCount: Number(fields.get('COUNT')) || 0,
    startDate: fields.get('START_DATE') || null,
    endDate: fields.get('END_DATE') || null,
  };
}

export function parseInsertReply(body: string, apiKey: string): QrzInsertResult {
  const { isSuccess, detail, fields } = parseReply(body, apiKey);
  if (isSuccess) {
    const logId = fields.get('LOGID') ?? fields.get('LOGIDS') ?? '';
    return { status: 'added', logId: /^\d{1,20}$/.test(logId) ? logId : null };
  }
  if (/: duplicate/i.test(detail)) {
    return { status: 'duplicate' };
  }
  const reason = REFUSAL_PATTERNS.find(([pattern]) => pattern.test(detail))?.[1] ?? 'other';
  return { status: 'refused', refusal: { reason, detail } };
}

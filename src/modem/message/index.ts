export type { Payload } from '../coding/bits';
export {
  CallsignHashTable,
  DEFAULT_HASH_TABLE_CAPACITY,
  UNRESOLVED_CALLSIGN,
} from './CallsignHashTable';
export { checkMessage, type MessageCheck, type MessageRefusal } from './checkMessage';
export { isStandardCallsign } from './fields/callsignField';
export { hashCallsign, isEncodableCallsign } from './fields/callsignHash';
export { formatReport, parseReport } from './fields/reportField';
export type { MessageType } from './messageType';
export { normalizeMessageText, packMessage, type PackOptions } from './packMessage';
export { MAX_FREE_TEXT_LENGTH } from './types/freeText';
export { type UnpackedMessage, unpackMessage } from './unpackMessage';

import { BitReader, type Payload } from '../coding/bits';
import { FT4_SCRAMBLING_VECTOR } from '../coding/scrambling';
import { CallsignHashTable } from './CallsignHashTable';
import { type MessageContent, type MessageType, readTypeName } from './messageType';
import { unpackDxpedition } from './types/dxpedition';
import { unpackEuVhfContest } from './types/euVhfContest';
import { unpackFieldDay } from './types/fieldDay';
import { unpackFreeText } from './types/freeText';
import { unpackNonstandard } from './types/nonstandard';
import { unpackRttyRoundup } from './types/rttyRoundup';
import { unpackStandard } from './types/standard';
import { unpackTelemetry } from './types/telemetry';

export interface UnpackedMessage extends MessageContent {
  readonly type: MessageType;
}

type Unpacker = (
  reader: BitReader,
  hashTable: CallsignHashTable,
  type: MessageType,
) => MessageContent | null;

const UNPACKERS: Readonly<Record<MessageType, Unpacker>> = {
  '0.0': unpackFreeText,
  '0.1': unpackDxpedition,
  '0.3': unpackFieldDay,
  '0.4': unpackFieldDay,
  '0.5': unpackTelemetry,
  '1': unpackStandard,
  '2': unpackStandard,
  '3': unpackRttyRoundup,
  '4': unpackNonstandard,
  '5': unpackEuVhfContest,
};

/**
 * Returns null for a payload that a receiver must discard: an unassigned type or value, a malformed
 * callsign or CQ, or the all-zero codeword. `hashTable` is only read; add the result's `callsigns`
 * to it once the decode is accepted.
 */
export function unpackMessage(
  payload: Payload,
  hashTable: CallsignHashTable = new CallsignHashTable(),
): UnpackedMessage | null {
  const type = readTypeName(payload);
  // FT4's all-zero codeword descrambles to the scrambling vector.
  if (!isMessageType(type) || payload === FT4_SCRAMBLING_VECTOR) {
    return null;
  }
  const content = UNPACKERS[type](new BitReader(payload), hashTable, type);
  return content === null ? null : { ...content, type };
}

function isMessageType(typeName: string): typeName is MessageType {
  return typeName in UNPACKERS;
}

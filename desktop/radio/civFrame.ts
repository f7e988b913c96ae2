export const CONTROLLER_ADDRESS = 0xe0;
export const BROADCAST_ADDRESS = 0x00;
export const REPLY_OK = 0xfb;
export const REPLY_NG = 0xfa;

const PREAMBLE = 0xfe;
const TERMINATOR = 0xfd;
const JAM = 0xfc;
const MIN_FRAME_LENGTH = 3;
/** Longer frames, such as scope data, answer none of our requests. */
const MAX_FRAME_LENGTH = 64;
const FREQUENCY_BYTE_COUNT = 5;

export interface CivFrame {
  readonly to: number;
  readonly from: number;
  /** Command, subcommand and data. */
  readonly body: readonly number[];
}

export function encodeFrame({ to, from, body }: CivFrame): Uint8Array {
  return Uint8Array.of(PREAMBLE, PREAMBLE, to, from, ...body, TERMINATOR);
}

/** Returns `freqHz` as BCD, least significant byte first. */
export function encodeFrequency(freqHz: number): number[] {
  return Array.from({ length: FREQUENCY_BYTE_COUNT }, (_, index) =>
    parseInt(String(Math.floor(freqHz / 100 ** index) % 100), 16),
  );
}

/** Returns null unless `bytes` is a frequency in BCD. */
export function decodeFrequency(bytes: readonly number[]): number | null {
  const digits = bytes.reduce((text, byte) => byte.toString(16).padStart(2, '0') + text, '');
  return /^\d{10}$/.test(digits) ? Number(digits) : null;
}

/** Reassembles frames from a byte stream that splits, joins and corrupts them. */
export class CivFrameParser {
  /** The bytes after the preamble; null outside a frame. */
  private content: number[] | null = null;
  private previousByte = 0;

  parseBytes(bytes: Uint8Array): (CivFrame | 'collision')[] {
    return [...bytes].flatMap(byte => this.parseByte(byte) ?? []);
  }

  private parseByte(byte: number): CivFrame | 'collision' | null {
    const { content, previousByte } = this;
    this.previousByte = byte;
    this.content = null;
    if (byte === JAM) {
      return 'collision';
    }
    if (byte === TERMINATOR && content && content.length >= MIN_FRAME_LENGTH) {
      const [to, from, ...body] = content;
      return { to, from, body };
    }
    if (byte === PREAMBLE) {
      this.content = previousByte === PREAMBLE ? [] : null;
    } else if (byte !== TERMINATOR && content && content.length < MAX_FRAME_LENGTH) {
      this.content = [...content, byte];
    }
    return null;
  }
}

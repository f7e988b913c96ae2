import { fromByteArray } from 'base64-js';
import { buf as computeCrc32 } from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

/**
 * A strip is an indexed PNG whose pixels are levels. Its parts are held as separate base64
 * strings, so a change of contrast replaces the palette without encoding the pixels again.
 * The parts can be joined because the header (33 bytes) and the palette chunk (12 + 3n bytes) are
 * whole base64 groups.
 */
export interface StripImage {
  readonly headerBase64: string;
  readonly pixelsBase64: string;
}

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const END_CHUNK = createChunk('IEND', new Uint8Array());

/** Layout: data length (4 bytes), type (4), data, CRC-32 of type and data (4). */
function createChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(strToU8(type, true), 4);
  chunk.set(data, 8);
  view.setInt32(data.length + 8, computeCrc32(chunk.subarray(4, -4)));
  return chunk;
}

function createHeaderChunk(width: number, height: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(13));
  view.setUint32(0, width);
  view.setUint32(4, height);
  view.setUint8(8, BIT_DEPTH);
  view.setUint8(9, INDEXED_COLOR_TYPE);
  return createChunk('IHDR', new Uint8Array(view.buffer));
}

function encodeBase64(first: Uint8Array, second: Uint8Array): string {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return fromByteArray(bytes);
}

/** Encodes `rows`, given oldest first, as an image with the newest row at the top. */
export function encodeStripImage(rows: readonly Uint8Array[]): StripImage {
  const width = rows[0].length;
  // Each scanline starts with its filter type, 0.
  const scanlines = new Uint8Array((width + 1) * rows.length);
  rows.forEach((row, index) => scanlines.set(row, (rows.length - 1 - index) * (width + 1) + 1));
  // Noise barely compresses, and deflate is slow without a JIT.
  const pixels = zlibSync(scanlines, { level: 0 });
  return {
    headerBase64: encodeBase64(PNG_SIGNATURE, createHeaderChunk(width, rows.length)),
    pixelsBase64: encodeBase64(createChunk('IDAT', pixels), END_CHUNK),
  };
}

export function encodePalette(palette: Uint8Array): string {
  return fromByteArray(createChunk('PLTE', palette));
}

export function createStripUri(image: StripImage, paletteBase64: string): string {
  return `data:image/png;base64,${image.headerBase64}${paletteBase64}${image.pixelsBase64}`;
}

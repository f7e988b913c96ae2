import { PNG } from 'pngjs';

import { createPalette } from '@core/waterfall/colorRamp';
import { createStripUri, encodePalette, encodeStripImage } from '@core/waterfall/pngStrip';

const FLOOR_RGBA = [0x04, 0x0a, 0x14, 0xff];
const PEAK_RGBA = [0xf0, 0xfa, 0xaa, 0xff];

function decodeStrip(image, contrast) {
  const uri = createStripUri(image, encodePalette(createPalette(contrast)));
  return PNG.sync.read(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
}

test.each([1, 2, 3, 4, 94, 200])('encodes a valid PNG of %i rows', rowCount => {
  const rows = Array.from({ length: rowCount }, () => new Uint8Array(480));

  expect(decodeStrip(encodeStripImage(rows), 5)).toMatchObject({ width: 480, height: rowCount });
});

test('puts the newest row at the top, in the colours of the ramp', () => {
  const image = encodeStripImage([Uint8Array.of(0), Uint8Array.of(127)]);

  expect([...decodeStrip(image, 5).data]).toEqual([...PEAK_RGBA, ...FLOOR_RGBA]);
});

test('brightens a weak signal at a higher contrast without encoding it again', () => {
  const image = encodeStripImage([Uint8Array.of(20)]);

  const [lowGreen, highGreen] = [1, 10].map(contrast => decodeStrip(image, contrast).data[1]);

  expect(highGreen).toBeGreaterThan(2 * lowGreen);
});

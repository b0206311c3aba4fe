import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { Skia } from '@shopify/react-native-skia';
import { toBuffer } from 'qrcode/lib/server';
import { readQr } from '../../src/services/incoming/readQr';
import { asFile, fixture } from '../support/samples';

afterEach(() => jest.restoreAllMocks());

test.each(['two-qrs.jpg', 'far-away.jpg'])('the colorway’s QR is found in %s', async (name) => {
  expect(await readQr(asFile(fixture(`pictures/${name}`)))).toBe(
    new TextDecoder().decode(fixture('pictures/code.txt')),
  );
});

test('a picture with no code or another QR, or no picture, says so', async () => {
  await expect(readQr(asFile(readFileSync('assets/app/icon.png')))).rejects.toThrow('No QR code found');
  await expect(readQr(asFile(await toBuffer('Table 12')))).rejects.toThrow('isn’t a colorway');
  await expect(readQr(asFile(new Uint8Array(64)))).rejects.toThrow("can't be opened");
});

function hugePng() {
  const png = readFileSync('assets/app/icon.png');
  for (const sizeAt of [16, 20]) png.writeUInt32BE(14_000, sizeAt);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

function hugeBmp() {
  const bmp = Buffer.from('BM'.padEnd(54, '\0'));
  bmp.writeInt32LE(16_000, 18);
  bmp.writeInt32LE(-16_000, 22);
  return bmp;
}

test.each([hugePng, hugeBmp])('%p is refused from its header', async (make) => {
  const decode = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  await expect(readQr(asFile(make()))).rejects.toThrow('over 65 megapixels');
  expect(decode).not.toHaveBeenCalled();
});

test('a file of over 50 MB is refused unread', async () => {
  const read = jest.fn();
  await expect(readQr({ size: 50 * 1024 * 1024 + 1, read })).rejects.toThrow('over 50 MB');
  expect(read).not.toHaveBeenCalled();
});

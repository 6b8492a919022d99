import { Buffer } from 'buffer';
import { drawStripes } from '../../dev/fakePhotos';
import { decodePng } from '../png';

const WIDTH_OFFSET = 16;
const PIXELS = [
  [255, 0, 0, 255],
  [0, 128, 255, 64],
];

function createPngFile() {
  return Buffer.from(drawStripes(PIXELS, { width: 2, height: 1 }));
}

describe('decodePng', () => {
  it('returns the RGBA bytes', () => {
    expect([...decodePng(createPngFile())]).toEqual([255, 0, 0, 255, 0, 128, 255, 64]);
  });

  it('throws for bytes in another format', () => {
    expect(() => decodePng(Buffer.from('GIF89a with some more bytes'))).toThrow();
  });

  it('throws for a file truncated at any length', () => {
    const file = createPngFile();

    for (let length = 0; length < file.length; length += 1) {
      expect(() => decodePng(file.subarray(0, length))).toThrow();
    }
  });

  it('throws for a file truncated inside a text chunk', () => {
    const file = createPngFile();
    const header = file.subarray(0, file.indexOf('IDAT'));

    expect(() => decodePng(Buffer.concat([header, Buffer.from('tEXtComment')]))).toThrow();
  });

  it('throws for a chunk length beyond the end of the file', () => {
    const file = createPngFile();
    file.writeUInt32BE(0xffffffff, file.indexOf('IDAT') - 4);

    expect(() => decodePng(file)).toThrow('PNG chunk ends at offset 4294967353');
  });

  it('throws for corrupt pixel data', () => {
    const file = createPngFile();
    file[file.indexOf('IDAT') + 8] ^= 0xff;

    expect(() => decodePng(file)).toThrow();
  });

  it.each([0, 2_000_000_000])('throws for a width of %d', (width) => {
    const file = createPngFile();
    file.writeUInt32BE(width, WIDTH_OFFSET);

    expect(() => decodePng(file)).toThrow(`PNG must have 1 to 65536 pixels, got ${width}×1`);
  });
});

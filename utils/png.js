/**
 * Decodes a small PNG file. upng-js trusts the lengths in the file and can loop for minutes on a
 * corrupt one, so they are validated first.
 */
import { Buffer } from 'buffer';
import UPNG from 'upng-js';

const SIGNATURE_LENGTH = 8;
/** A chunk is a 4-byte length, a 4-byte type, the data and a 4-byte checksum. */
const CHUNK_TYPE_OFFSET = 4;
const CHUNK_DATA_OFFSET = 8;
const CHUNK_OVERHEAD = 12;
const MAX_PIXEL_COUNT = 256 * 256;

function validateSize(width, height) {
  if (width * height === 0 || width * height > MAX_PIXEL_COUNT) {
    throw new RangeError(`PNG must have 1 to ${MAX_PIXEL_COUNT} pixels, got ${width}×${height}`);
  }
}

function validateChunks(file) {
  let offset = SIGNATURE_LENGTH;
  let type;
  while (type !== 'IEND') {
    const dataLength = file.readUInt32BE(offset);
    const dataOffset = offset + CHUNK_DATA_OFFSET;
    type = file.toString('latin1', offset + CHUNK_TYPE_OFFSET, dataOffset);
    if (type === 'IHDR') {
      validateSize(file.readUInt32BE(dataOffset), file.readUInt32BE(dataOffset + 4));
    }
    offset += dataLength + CHUNK_OVERHEAD;
    if (offset > file.length) {
      throw new RangeError(
        `PNG chunk ends at offset ${offset}, but the file has ${file.length} bytes`,
      );
    }
  }
}

/** Returns four bytes per pixel: red, green, blue and alpha. Throws if pngBytes is not a PNG file. */
export function decodePng(pngBytes) {
  validateChunks(Buffer.from(pngBytes));
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(pngBytes))[0]);
}

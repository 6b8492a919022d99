/**
 * AES-CCM (RFC 3610) with the parameters of TLS (RFC 6655, section 6.1): a 12-byte nonce and an
 * 8-byte tag. @noble/ciphers has no CCM mode, so it is composed here from CBC and CTR.
 */
import { cbc, ctr } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { encodeUint, encodeVector } from './bytes';

export const TAG_LENGTH = 8;

const BLOCK_LENGTH = 16;
const ZERO_BLOCK = new Uint8Array(BLOCK_LENGTH);
/** L in RFC 3610: the bytes of a block that remain after the flags and the nonce. */
const LENGTH_FIELD_SIZE = 3;

/** The flags of the counter blocks (section 2.3) and of the first MAC block (section 2.2). */
const COUNTER_FLAGS = LENGTH_FIELD_SIZE - 1;
const ADDITIONAL_DATA_FLAG = 0x40;
const MAC_FLAGS = ADDITIONAL_DATA_FLAG | (((TAG_LENGTH - 2) / 2) << 3) | COUNTER_FLAGS;

function formatBlock(flags, nonce, value) {
  return concatBytes(Uint8Array.of(flags), nonce, encodeUint(value, LENGTH_FIELD_SIZE));
}

function padToBlockLength(bytes) {
  const paddedBytes = new Uint8Array(Math.ceil(bytes.length / BLOCK_LENGTH) * BLOCK_LENGTH);
  paddedBytes.set(bytes);
  return paddedBytes;
}

/** CBC-MAC is the last block of a CBC encryption with a zero IV (section 2.2). */
function computeMacBlock({ key, nonce, additionalData }, plaintext) {
  const blocks = concatBytes(
    formatBlock(MAC_FLAGS, nonce, plaintext.length),
    padToBlockLength(encodeVector(additionalData, 2)),
    padToBlockLength(plaintext),
  );
  return cbc(key, ZERO_BLOCK, { disablePadding: true }).encrypt(blocks).subarray(-BLOCK_LENGTH);
}

/** Counter 0 masks the tag and the following counters mask the message (section 2.3). */
function applyKeyStream({ key, nonce }, tag, message) {
  const cipher = ctr(key, formatBlock(COUNTER_FLAGS, nonce, 0));
  const output = cipher.encrypt(concatBytes(padToBlockLength(tag), message));
  return { tag: output.subarray(0, TAG_LENGTH), message: output.subarray(BLOCK_LENGTH) };
}

/** `parameters` is `{ key, nonce, additionalData }`. Returns the ciphertext followed by the tag. */
export function encryptCcm(parameters, plaintext) {
  const macBlock = computeMacBlock(parameters, plaintext);
  const { tag, message } = applyKeyStream(parameters, macBlock, plaintext);
  return concatBytes(message, tag);
}

/** Returns the plaintext, or null if the tag at the end of `ciphertext` does not match. */
export function decryptCcm(parameters, ciphertext) {
  if (ciphertext.length < TAG_LENGTH) return null;
  const { tag, message } = applyKeyStream(
    parameters,
    ciphertext.subarray(-TAG_LENGTH),
    ciphertext.subarray(0, -TAG_LENGTH),
  );
  const expectedTag = computeMacBlock(parameters, message).subarray(0, TAG_LENGTH);
  return equalBytes(tag, expectedTag) ? message : null;
}

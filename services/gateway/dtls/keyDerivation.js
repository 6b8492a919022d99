/** Derives a session's keys and Finished values from the pre-shared key. */
import { Buffer } from 'buffer';
import { concatBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { ByteReader, encodeVector } from './bytes';

const MASTER_SECRET_LENGTH = 48;
const VERIFY_DATA_LENGTH = 12;
const KEY_LENGTH = 16;
/** The implicit part of each record's nonce (RFC 6655, section 3). */
const SALT_LENGTH = 4;

/** The pseudorandom function of RFC 5246, section 5. */
function computePrf(secret, label, seed, outputLength) {
  const labeledSeed = concatBytes(Buffer.from(label), seed);
  let chainValue = labeledSeed;
  let output = new Uint8Array(0);
  while (output.length < outputLength) {
    chainValue = hmac(sha256, secret, chainValue);
    output = concatBytes(output, hmac(sha256, secret, concatBytes(chainValue, labeledSeed)));
  }
  return output.subarray(0, outputLength);
}

/** RFC 4279, section 2. The gateway uses the characters of `psk` as they are, without decoding. */
function createPremasterSecret(psk) {
  const pskBytes = Buffer.from(psk);
  return concatBytes(encodeVector(new Uint8Array(pskBytes.length), 2), encodeVector(pskBytes, 2));
}

/** RFC 5246, sections 8.1 and 6.3. */
export function deriveSecrets({ psk, clientRandom, serverRandom }) {
  const masterSecret = computePrf(
    createPremasterSecret(psk),
    'master secret',
    concatBytes(clientRandom, serverRandom),
    MASTER_SECRET_LENGTH,
  );
  const keyBlock = computePrf(
    masterSecret,
    'key expansion',
    concatBytes(serverRandom, clientRandom),
    2 * (KEY_LENGTH + SALT_LENGTH),
  );
  const reader = new ByteReader(keyBlock);
  const clientKey = reader.readBytes(KEY_LENGTH);
  const serverKey = reader.readBytes(KEY_LENGTH);
  return {
    masterSecret,
    clientKeys: { key: clientKey, salt: reader.readBytes(SALT_LENGTH) },
    serverKeys: { key: serverKey, salt: reader.readBytes(SALT_LENGTH) },
  };
}

/** Returns the body of Finished for `sender`, 'client' or 'server' (RFC 5246, section 7.4.9). */
export function computeVerifyData(masterSecret, sender, transcript) {
  const label = `${sender} finished`;
  return computePrf(masterSecret, label, transcript.computeHash(), VERIFY_DATA_LENGTH);
}

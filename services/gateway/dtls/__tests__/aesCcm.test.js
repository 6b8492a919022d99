import { createCipheriv } from 'node:crypto';
import * as fc from 'fast-check';
import { decryptCcm, encryptCcm } from '../aesCcm';

fc.configureGlobal({ seed: 1 });

const createBytesArbitrary = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const parametersArbitrary = fc.record({
  key: createBytesArbitrary(16),
  nonce: createBytesArbitrary(12),
  additionalData: createBytesArbitrary(13),
});
const plaintextArbitrary = fc.uint8Array({ minLength: 1, maxLength: 1200, size: 'max' });

function encryptWithNode({ key, nonce, additionalData }, plaintext) {
  const cipher = createCipheriv('aes-128-ccm', key, nonce, { authTagLength: 8 });
  cipher.setAAD(additionalData, { plaintextLength: plaintext.length });
  return new Uint8Array([...cipher.update(plaintext), ...cipher.final(), ...cipher.getAuthTag()]);
}

describe('AES-128-CCM-8', () => {
  it('encrypts as Node does', () => {
    fc.assert(
      fc.property(parametersArbitrary, plaintextArbitrary, (parameters, plaintext) => {
        expect(encryptCcm(parameters, plaintext)).toEqual(encryptWithNode(parameters, plaintext));
      }),
    );
  });

  it('decrypts what Node encrypted', () => {
    fc.assert(
      fc.property(parametersArbitrary, plaintextArbitrary, (parameters, plaintext) => {
        expect(decryptCcm(parameters, encryptWithNode(parameters, plaintext))).toEqual(plaintext);
      }),
    );
  });

  it('rejects bytes that the key did not encrypt, also fewer than a tag', () => {
    fc.assert(
      fc.property(parametersArbitrary, fc.uint8Array({ maxLength: 40 }), (parameters, bytes) => {
        expect(decryptCcm(parameters, bytes)).toBeNull();
      }),
    );
  });
});

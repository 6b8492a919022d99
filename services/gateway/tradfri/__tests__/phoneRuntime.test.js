/** Node resolves 'buffer' to its own module. A phone gets the npm package, as this test does. */
import '../../../../polyfills';
import { createDriverFixture } from './driverFixture';

jest.mock('buffer', () => {
  const bufferPackage = jest.requireActual('buffer/');
  // Hermes ignores Symbol.species, so `subarray` of a Buffer is a plain Uint8Array there.
  Object.defineProperty(bufferPackage.Buffer, Symbol.species, { value: Uint8Array });
  return bufferPackage;
});

describe('driver on the buffer package', () => {
  it('pairs', async () => {
    const { pair, gateway } = createDriverFixture();

    const { identity, psk } = await pair();

    expect(psk).toBe(gateway.getPsk(identity));
  });

  it('reads back what it wrote', async () => {
    const connection = await createDriverFixture().connect();

    await connection.writeLight(65537, { bri: 77 });

    expect(await connection.readLight(65537)).toMatchObject({ name: 'Sofa lamp', brightness: 77 });
  });
});

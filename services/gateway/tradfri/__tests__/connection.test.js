import * as fc from 'fast-check';
import { GatewayError } from '../../gatewayError';
import { createConnection } from '../connection';

/** Returns a connection whose gateway gives the same response to every request. */
function createStubConnection(code, body) {
  return createConnection({ sendRequest: async () => ({ code, payload: Buffer.from(body) }) });
}

describe('createConnection', () => {
  it('lists distinct ids in ascending order and skips other values', async () => {
    const connection = createStubConnection('2.05', '[65539,65536,null,"x",65536]');

    expect(await connection.listDeviceIds()).toEqual([65536, 65539]);
  });

  it.each([
    ['an error body', '{"r":"06"}'],
    ['an empty body', ''],
    ['truncated JSON', '[65536,'],
  ])('does not take %s for an empty device list', async (_title, body) => {
    const connection = createStubConnection('2.05', body);

    await expect(connection.listDeviceIds()).rejects.toMatchObject({ code: 'refused' });
  });

  it.each([
    ['4.04', '', 'notFound'],
    ['5.00', '{"r":"07"}', 'refused'],
    ['5.03', '', 'refused'],
    ['2.05', '{"r":"06"}', 'refused'],
    ['2.05', '', 'refused'],
  ])("reports a read that returns %s '%s' as %s", async (responseCode, body, code) => {
    const connection = createStubConnection(responseCode, body);

    await expect(connection.readLight(65537)).rejects.toMatchObject({ code });
  });

  it('reports an error body as a refused write, whatever the response code', async () => {
    const connection = createStubConnection('2.04', '{"r":"09"}');

    await expect(connection.writeLight(65537, {})).rejects.toMatchObject({ code: 'refused' });
  });

  it('reads a device with truncated JSON as null', async () => {
    expect(await createStubConnection('2.05', '{"3311":[{').readLight(65537)).toBeNull();
  });

  it('replaces invalid UTF-8 in a name', async () => {
    const body = Buffer.from('{"9001":"Küche","3311":[{}]}', 'latin1');

    const light = await createStubConnection('2.05', body).readLight(65537);

    expect(light.name).toBe('K\uFFFDche');
  });

  it('fails only with a GatewayError, whatever the body', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (body) => {
        const { listDeviceIds, readLight, readGroup } = createStubConnection('2.05', body);

        const results = await Promise.allSettled([listDeviceIds(), readLight(1), readGroup(1)]);

        const errors = results.flatMap(({ reason }) => reason ?? []);
        expect(errors.filter((error) => !(error instanceof GatewayError))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

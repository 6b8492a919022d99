import { nodeTransport } from '../../dev/nodeTransport';
import { COAP_CODE } from '../../services/gateway/coap/coapMessages';
import { openCoapSession } from '../../services/gateway/coap/coapSession';
import { pairWithGateway } from '../../services/gateway/tradfri/pairing';
import { startLibcoapServer } from './libcoap';

const PSK = 'interop-key';

// An empty identity hint removes ServerKeyExchange, which the gateway does not send either.
describe.each([
  ['coap-server-openssl', 'with', ['-h', 'hint']],
  ['coap-server-openssl', 'without', ['-h', '']],
  ['coap-server-gnutls', 'with', ['-h', 'hint']],
  ['coap-server-gnutls', 'without', ['-h', '']],
])('client against %s %s ServerKeyExchange', (program, _variant, args) => {
  let server;
  let socket;
  let session;

  beforeAll(async () => {
    server = await startLibcoapServer(program, PSK, args);
    const target = { ...server, identity: 'client', psk: PSK };
    socket = nodeTransport.createSocket();
    const transport = { ...nodeTransport, createSocket: () => socket };
    session = await openCoapSession(transport, target, { timeoutMs: 30_000 });
  });

  afterAll(() => {
    session?.close();
    server?.stop();
  });

  it('gets an answer to a ping', async () => {
    await expect(session.ping()).resolves.toBeUndefined();
  });

  it('reads back what it wrote', async () => {
    await session.sendRequest(COAP_CODE.put, '/15001/65537', '{"9001":"Küche"}');

    const { payload } = await session.sendRequest(COAP_CODE.get, '/15001/65537');

    expect(payload.toString()).toBe('{"9001":"Küche"}');
  });

  it('reads a resource that comes in blocks', async () => {
    const { payload } = await session.sendRequest(COAP_CODE.get, '/example_data');

    expect(payload.toString()).toMatch(/^([a-z]123456789){150}$/);
  });

  it('continues after a lost request, which makes it skip record numbers', async () => {
    jest.spyOn(socket, 'send').mockImplementationOnce(() => {
      throw new Error('ENETUNREACH');
    });

    const response = await session.sendRequest(COAP_CODE.get, '/time');

    expect(response.wasRetransmitted).toBe(true);
    await expect(session.ping()).resolves.toBeUndefined();
  });

  it('receives an error response', async () => {
    expect(await session.sendRequest(COAP_CODE.get, '/missing')).toMatchObject({ code: '4.04' });
  });

  it('reports a wrong security code although the server sends no alert', async () => {
    const result = pairWithGateway(nodeTransport, { ...server, code: 'wrong-key' });

    await expect(result).rejects.toMatchObject({ code: 'rejected' });
  });
});

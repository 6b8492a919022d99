import { createFakeGateway, FAKE_SECURITY_CODE } from '../../dev/fakeGateway';
import { startSimulator } from '../../dev/simulator/simulator';
import { runLibcoapClient } from './libcoap';

const PAIRING_CREDENTIALS = { identity: 'Client_identity', psk: FAKE_SECURITY_CODE };
const PAIRING_REQUEST = { method: 'post', path: '/15011/9063', body: '{"9090":"libcoap"}' };
const LIGHT_PATH = '/15001/65537';

describe.each(['coap-client-openssl', 'coap-client-gnutls'])(
  '%s against the simulator',
  (program) => {
    let gateway;
    let simulator;

    function sendRequest(request, credentials = gateway.issueCredentials()) {
      return runLibcoapClient(program, { ...simulator, ...credentials }, request);
    }

    beforeEach(async () => {
      gateway = createFakeGateway();
      simulator = await startSimulator({ gateway });
    });

    afterEach(() => simulator.close());

    it('gets a key for the security code', async () => {
      const { stdout } = await sendRequest(PAIRING_REQUEST, PAIRING_CREDENTIALS);

      expect(JSON.parse(stdout)).toEqual({ 9091: gateway.getPsk('libcoap'), 9029: '1.21.0031' });
    });

    it('gets 4.00 for an identity that already has a key', async () => {
      gateway.issueCredentials('libcoap');

      const { output } = await sendRequest(PAIRING_REQUEST, PAIRING_CREDENTIALS);

      expect(output).toMatch(/^4\.00/);
    });

    it('cannot read a bulb with the security code', async () => {
      const { output } = await sendRequest({ path: LIGHT_PATH }, PAIRING_CREDENTIALS);

      expect(output).toMatch(/^4\.01/);
    });

    it('reads a bulb that comes in two blocks', async () => {
      const { stdout } = await sendRequest({ path: LIGHT_PATH });

      expect(stdout.trim().length).toBeGreaterThan(256);
      expect(JSON.parse(stdout)).toMatchObject({ 9001: 'Sofa lamp' });
    });

    it('switches a bulb off', async () => {
      await sendRequest({ method: 'put', path: LIGHT_PATH, body: '{"3311":[{"5850":0}]}' });

      expect(gateway.getLight(65537).on).toBe(false);
    });

    it('gets an error body for malformed JSON', async () => {
      const { output } = await sendRequest({ method: 'put', path: LIGHT_PATH, body: '{"3311"' });

      expect(output).toContain('5.00 {"r":"07"}');
    });

    it.each([
      ['a wrong key', { ...PAIRING_CREDENTIALS, psk: 'wrong-key' }, /bad record mac/i],
      ['an unknown identity', { identity: 'unknown', psk: 'key' }, /unknown PSK identity|'115'/],
    ])('receives the alert for %s', async (_title, credentials, expectedPattern) => {
      const { output } = await sendRequest({ path: LIGHT_PATH }, credentials);

      expect(output).toMatch(expectedPattern);
    });
  },
);

import { dropDatagrams } from '../../../../dev/simulator/memoryNetwork';
import { createDriverFixture, measureOutcome } from './driverFixture';

const WRONG_CODE = 'WrongCode0000000';
/** Indexes among the gateway's datagrams: the answer to Finished, and the first CoAP response. */
const ALERT_INDEX = 3;
const RESPONSE_INDEX = 5;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('pairing', () => {
  it('returns a 32-digit identity and the key that the gateway issued for it', async () => {
    const { pair, gateway } = createDriverFixture();

    const { identity, psk } = await pair();

    expect(identity).toMatch(/^[0-9a-f]{32}$/);
    expect(psk).toBe(gateway.getPsk(identity));
  });

  it('uses a new identity for each attempt', async () => {
    const { pair } = createDriverFixture();

    const firstResult = await pair();
    const secondResult = await pair();

    expect(secondResult.identity).not.toBe(firstResult.identity);
  });

  it('leaves no session, socket or timer', async () => {
    const { pair, server, sockets } = createDriverFixture();

    await pair();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getSessionCount()).toBe(0);
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects a wrong code at once and does not try it again', async () => {
    const { pair, sockets } = createDriverFixture();

    expect(await measureOutcome(pair(WRONG_CODE))).toEqual({ errorCode: 'rejected', elapsedMs: 0 });
    expect(sockets).toHaveLength(1);
  });

  it('rejects a wrong code after 3 s when the alert is lost', async () => {
    const { pair } = createDriverFixture({ mapToClient: dropDatagrams(ALERT_INDEX) });

    const outcome = await measureOutcome(pair(WRONG_CODE));

    expect(outcome).toEqual({ errorCode: 'rejected', elapsedMs: 3000 });
  });

  it.each([
    ['nothing', 0],
    ['only the first handshake', RESPONSE_INDEX],
  ])('times out at 10 s when the gateway answers %s', async (_title, deliveredCount) => {
    const { pair } = createDriverFixture({
      mapToClient: (datagram, index) => (index < deliveredCount ? [datagram] : []),
    });

    expect(await measureOutcome(pair())).toEqual({ errorCode: 'timeout', elapsedMs: 10_000 });
  });

  it('succeeds on a new socket after the system closed the first one silently', async () => {
    const { pair, sockets } = createDriverFixture();
    const result = pair();

    sockets[0].send = jest.fn();

    expect(await measureOutcome(result)).toMatchObject({ value: { psk: expect.any(String) } });
  });

  it.each([
    ['once', [RESPONSE_INDEX]],
    ['twice', [RESPONSE_INDEX, RESPONSE_INDEX + 2]],
  ])('gets a key for another identity when the response is lost %s', async (_title, indexes) => {
    const { pair, gateway } = createDriverFixture({ mapToClient: dropDatagrams(...indexes) });

    const { value } = await measureOutcome(pair());

    expect(value.psk).toBe(gateway.getPsk(value.identity));
  });

  it('retries once when the gateway answers 4.00 for every identity', async () => {
    const { pair, gateway } = createDriverFixture();
    const getPsk = jest.spyOn(gateway, 'getPsk').mockReturnValue('existing-key');

    await expect(pair()).rejects.toMatchObject({ code: 'refused' });
    expect(getPsk).toHaveBeenCalledTimes(2);
  });

  it('is refused when the response has no key', async () => {
    const { pair, gateway } = createDriverFixture();
    jest.spyOn(gateway, 'issueCredentials').mockReturnValue({});

    await expect(pair()).rejects.toMatchObject({ code: 'refused' });
  });
});

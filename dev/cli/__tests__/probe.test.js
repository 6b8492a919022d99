import { execFile } from 'node:child_process';
import { createFakeGateway, FAKE_SECURITY_CODE } from '../../fakeGateway';
import { createColorHome } from '../../fakeHomes';
import { startSimulator } from '../../simulator/simulator';

let simulator;

function runProbe(...options) {
  const address = ['--host', simulator.host, '--port', String(simulator.port)];
  const args = ['-r', 'sucrase/register', require.resolve('../probe'), ...address, ...options];
  return new Promise((resolve) => {
    execFile(process.execPath, args, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}

beforeAll(async () => {
  simulator = await startSimulator({ gateway: createFakeGateway({ home: createColorHome(1) }) });
});
afterAll(() => simulator.close());

describe('probe', () => {
  it('pairs with a code that has spaces and prints the home as JSON', async () => {
    const { exitCode, stdout } = await runProbe('--code', [...FAKE_SECURITY_CODE].join(' '));

    expect(JSON.parse(stdout)).toMatchObject({ lights: [{ name: 'Bulb 1' }], groups: [] });
    expect(exitCode).toBe(0);
  });

  it('prints an error for an identity that the gateway does not know', async () => {
    const result = await runProbe('--identity', 'unknown', '--psk', 'unknown');

    expect(result).toMatchObject({ exitCode: 1, stdout: '{"error":"rejected"}\n' });
  });

  it('prints the usage for an identity without a key', async () => {
    const { exitCode, stderr } = await runProbe('--identity', 'unknown');

    expect(stderr).toContain('Pass either --code, or both --identity and --psk\nUsage:');
    expect(exitCode).toBe(2);
  });
});

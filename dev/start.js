/** `npm run dev`: serves the dev entry on localhost. Further arguments go to `expo start`. */
import { spawnSync } from 'node:child_process';
import { FAKE_SECURITY_CODE } from './fakeGateway';

/** No API request, no telemetry, and no Bonjour or DHCP broadcast. */
const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

console.log(`
Glimbeat, with a fake gateway and a fake microphone

  1. Open the localhost address below. The first load takes about a minute.
  2. Choose the gateway and enter the security code ${FAKE_SECURITY_CODE}
  3. Open the Disco tab and press Start disco.
`);

const expoArguments = ['start', __dirname, '--web', '--localhost', ...process.argv.slice(2)];
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...expoArguments],
  { stdio: 'inherit', env: { ...process.env, ...OFFLINE_ENVIRONMENT } },
);
process.exitCode = status;

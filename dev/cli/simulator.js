/** Runs the gateway simulator until it is interrupted. */
import { parseArgs } from 'node:util';
import { createFakeGateway, FAKE_SECURITY_CODE } from '../fakeGateway';
import { LOOPBACK_HOST, startSimulator } from '../simulator/simulator';
import { GATEWAY_OPTIONS, parseAddressOptions, parseCodeOption } from './gatewayOptions';
import { parseOptionsOrExit } from './usage';

const USAGE = 'Usage: npm run simulator -- [--host 127.0.0.1] [--port 5684] [--code CODE]';

function parseOptions() {
  const { values } = parseArgs({ options: GATEWAY_OPTIONS });
  return {
    ...parseAddressOptions({ host: LOOPBACK_HOST, ...values }),
    code: parseCodeOption(values.code ?? FAKE_SECURITY_CODE),
  };
}

async function runSimulator({ host, port, code }) {
  try {
    await startSimulator({ host, port, gateway: createFakeGateway({ code }) });
    console.log(`Gateway simulator listening on ${host}:${port} with security code ${code}`);
  } catch (error) {
    console.error(`Cannot listen on ${host}:${port}: ${error.message}`);
    process.exitCode = 1;
  }
}

runSimulator(parseOptionsOrExit(USAGE, parseOptions));

/**
 * Lists a gateway's bulbs and groups with the app's own client, for diagnosis. Prints one JSON
 * object: `{ lights, groups }`, or `{ error }` with exit status 1. It changes no bulb.
 */
import { parseArgs } from 'node:util';
import { createGatewayClient } from '../../services/gateway/gatewayClient';
import { createNodeDriver } from '../nodeTransport';
import { GATEWAY_OPTIONS, parseAddressOptions, parseCodeOption } from './gatewayOptions';
import { parseOptionsOrExit } from './usage';

const USAGE =
  'Usage: npm run probe -- --host HOST [--port PORT] (--code CODE | --identity ID --psk KEY)';
/** A connection attempt takes 2 s to time out, so a silent gateway gets 10 s, as in pairing. */
const MAX_ATTEMPT_COUNT = 5;

function parseOptions() {
  const options = { ...GATEWAY_OPTIONS, identity: { type: 'string' }, psk: { type: 'string' } };
  const { values } = parseArgs({ options });
  const { code, identity, psk } = values;
  const address = parseAddressOptions(values);
  if (code && !identity && !psk) return { ...address, code: parseCodeOption(code) };
  if (!code && identity && psk) return { ...address, identity, psk };
  throw new Error('Pass either --code, or both --identity and --psk');
}

async function listHome(client, target) {
  let isRejected = false;
  client.events.on('credentialsRejected', () => {
    isRejected = true;
  });
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    client.connect(target);
    try {
      return { lights: await client.listLights(), groups: await client.listGroups() };
    } catch (error) {
      if (isRejected) return { error: 'rejected' };
      if (error.code !== 'closed') return { error: 'refused' };
    } finally {
      client.disconnect();
    }
  }
  return { error: 'timeout' };
}

async function probeGateway({ code, ...target }) {
  const client = createGatewayClient(createNodeDriver());
  if (!code) return listHome(client, target);
  const { status, ...credentials } = await client.pair(target.host, code, target.port);
  return status === 'paired' ? listHome(client, { ...target, ...credentials }) : { error: status };
}

probeGateway(parseOptionsOrExit(USAGE, parseOptions)).then((result) => {
  console.log(JSON.stringify(result));
  if (result.error) process.exitCode = 1;
});

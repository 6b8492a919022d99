/** The gateway's resources on one CoAP session. Each call is one request; nothing is queued. */
import { COAP_CODE } from '../coap/coapMessages';
import { GatewayError } from '../gatewayError';
import { PATH } from './constants';
import { decodeGroup, decodeIds } from './groupCodec';
import { decodeLight, encodeLightRequest } from './lightCodec';
import { readResponseBody } from './responses';

export function createConnection(session) {
  async function readResource(path) {
    const response = await session.sendRequest(COAP_CODE.get, path);
    const body = readResponseBody(response, path);
    // A gateway that is about to hang sends empty bodies, which say nothing about the resource.
    if (response.payload.length === 0) {
      throw new GatewayError('refused', `${path} returned an empty body`);
    }
    return body;
  }

  async function readIds(path) {
    const list = await readResource(path);
    if (!Array.isArray(list)) throw new GatewayError('refused', `${path} returned no array`);
    return decodeIds(list);
  }

  async function writeLight(id, request) {
    const path = `${PATH.devices}/${id}`;
    const body = JSON.stringify(encodeLightRequest(request));
    readResponseBody(await session.sendRequest(COAP_CODE.put, path, body), path);
  }

  return {
    listDeviceIds: () => readIds(PATH.devices),
    listGroupIds: () => readIds(PATH.groups),
    readLight: async (id) => decodeLight(id, await readResource(`${PATH.devices}/${id}`)),
    readGroup: async (id) => decodeGroup(id, await readResource(`${PATH.groups}/${id}`)),
    writeLight,
    ping: session.ping,
    close: session.close,
  };
}

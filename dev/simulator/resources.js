/** Maps the gateway's CoAP resources to a fake gateway. A response is `{ code, body? }`. */
import { COAP_CODE } from '../../services/gateway/coap/coapMessages';
import {
  KEY,
  PAIRING_IDENTITY,
  PATH,
  SUPER_GROUP_NAME,
} from '../../services/gateway/tradfri/constants';
import { parseJsonPayload } from '../../services/gateway/tradfri/responses';
import { ACCESSORIES, decodeLightRequest, encodeGroup, encodeLight } from './resourceJson';

const FIRMWARE_VERSION_FIELD = { 9029: '1.21.0031' };
const RESOURCE_PATH_PATTERN = /^(\/\d+)(?:\/(\d+))?$/;
const SUPER_GROUP_ID = 132001;
const ACCESSORY_IDS = ACCESSORIES.map((accessory) => accessory[KEY.id]);

const NOT_FOUND = { code: COAP_CODE.notFound };
const MALFORMED_BODY = { code: COAP_CODE.internalServerError, body: { [KEY.errorReason]: '07' } };
// The next three situations are reported by users, but their response codes are assumptions.
const UNAUTHORIZED = { code: COAP_CODE.unauthorized };
const READ_OVERLOAD = { code: COAP_CODE.serviceUnavailable, body: { [KEY.errorReason]: '06' } };
const WRITE_OVERLOAD = { code: COAP_CODE.serviceUnavailable, body: { [KEY.errorReason]: '09' } };

const RESPONSE_BY_ERROR_CODE = { notFound: NOT_FOUND, refused: WRITE_OVERLOAD };

function readDevices(device, id) {
  if (id === null) return [...ACCESSORY_IDS, ...device.listDeviceIds()];
  const accessory = ACCESSORIES.find((candidate) => candidate[KEY.id] === id);
  return accessory ?? encodeLight(device.readLight(id));
}

function readGroups(device, id) {
  if (id === null) return [SUPER_GROUP_ID, ...device.listGroupIds()];
  const superGroup = { id, name: SUPER_GROUP_NAME, deviceIds: device.listDeviceIds() };
  const group = id === SUPER_GROUP_ID ? superGroup : device.readGroup(id);
  return encodeGroup({ ...group, deviceIds: [...ACCESSORY_IDS, ...group.deviceIds] });
}

function writeLight(device, id, json) {
  const request = decodeLightRequest(json);
  if (!request) return MALFORMED_BODY;
  device.writeLight(id, request);
  return { code: COAP_CODE.changed };
}

/** Throws the GatewayError of `device` for an unknown id or an overload. */
function accessResource(device, { method, path }, json) {
  const [, collectionPath, idText] = RESOURCE_PATH_PATTERN.exec(path) ?? [];
  const id = idText ? Number(idText) : null;
  const readCollection = { [PATH.devices]: readDevices, [PATH.groups]: readGroups }[collectionPath];
  if (method === COAP_CODE.get && readCollection) {
    return { code: COAP_CODE.content, body: readCollection(device, id) };
  }
  const isLightWrite = method === COAP_CODE.put && collectionPath === PATH.devices;
  return isLightWrite ? writeLight(device, id, json) : NOT_FOUND;
}

function issueCredentials(gateway, json) {
  const identity = json?.[KEY.identity];
  if (typeof identity !== 'string') return MALFORMED_BODY;
  if (gateway.getPsk(identity) !== undefined) return { code: COAP_CODE.badRequest };
  const { psk } = gateway.issueCredentials(identity);
  return { code: COAP_CODE.created, body: { [KEY.psk]: psk, ...FIRMWARE_VERSION_FIELD } };
}

/** `identity` is that of the DTLS session which carried the request. */
export function routeRequest(gateway, identity, { method, path, payload }) {
  if (gateway.faults.isRefusing) return method === COAP_CODE.get ? READ_OVERLOAD : WRITE_OVERLOAD;
  const json = parseJsonPayload(payload);
  if (identity === PAIRING_IDENTITY) {
    const isPairingRequest = method === COAP_CODE.post && path === PATH.credentials;
    return isPairingRequest ? issueCredentials(gateway, json) : UNAUTHORIZED;
  }
  try {
    return accessResource(gateway.device, { method, path }, json);
  } catch (error) {
    if (error.code in RESPONSE_BY_ERROR_CODE) return RESPONSE_BY_ERROR_CODE[error.code];
    throw error;
  }
}

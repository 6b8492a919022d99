import { findSecurityCodeError, normalizeSecurityCode, parseGatewayAddress } from '../pairingInput';

describe('normalizeSecurityCode', () => {
  it.each([
    ['surrounding white space', ' Ab3dEf7hIj1lMn0p\n'],
    ['spaces between groups', 'Ab3d Ef7h Ij1l Mn0p'],
    ['invisible marks', '\u202AAb3dEf7h\u200BIj1lMn0p\u00A0'],
    ['full-width characters', 'Ａｂ３dEf7hIj1lMn0p'],
  ])('accepts %s and keeps the letter case', (_, text) => {
    expect(normalizeSecurityCode(text)).toBe('Ab3dEf7hIj1lMn0p');
  });
});

describe('findSecurityCodeError', () => {
  it.each([
    ['Ab3dEf7hIj1lMn0p', null],
    ['', 'empty'],
    ['Ab3dEf7hIj1lMn0', 'length'],
    ['Ab3dEf7hIj1lMn0pQ', 'length'],
    ['b0-72-bf-25-a1-c4', 'characters'],
  ])('returns for "%s" the error %s', (code, expectedError) => {
    expect(findSecurityCodeError(code)).toBe(expectedError);
  });
});

describe('parseGatewayAddress', () => {
  it.each([
    '192.168.1.24',
    '  192.168.1.24\n',
    '192.168.1.24:5684',
    '192,168,1,24',
    '192.168.001.024',
    '192. 168. 1. 24.',
    'coaps://192.168.1.24:5684/15001',
    'HTTP://192.168.1.24/',
    '１９２。１６８。１。２４',
  ])('accepts %j', (text) => {
    expect(parseGatewayAddress(text)).toEqual({ host: '192.168.1.24', port: 5684 });
  });

  it('keeps another port', () => {
    expect(parseGatewayAddress('127.0.0.1:15684')).toEqual({ host: '127.0.0.1', port: 15684 });
  });

  it.each([
    [' ', 'empty'],
    ['192.168.1', 'format'],
    ['gateway.local', 'format'],
    ['fe80::1', 'ipv6'],
    ['192.168.1.256', 'octet'],
    ['0.0.0.0', 'reserved'],
    ['255.255.255.255', 'reserved'],
    ['192.168.1.24:70000', 'port'],
    ['192.168.1.24:coaps', 'port'],
  ])('rejects %j with the error %s', (text, error) => {
    expect(parseGatewayAddress(text)).toEqual({ error });
  });
});

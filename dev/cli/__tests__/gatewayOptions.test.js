import { parseAddressOptions, parseCodeOption } from '../gatewayOptions';

describe('parseAddressOptions', () => {
  it.each([
    [{ host: '127.0.0.1' }, 5684],
    [{ host: '127.0.0.1:6000' }, 6000],
    [{ host: '127.0.0.1:6000', port: '7000' }, 7000],
  ])('reads %j as port %i', (options, port) => {
    expect(parseAddressOptions(options)).toEqual({ host: '127.0.0.1', port });
  });

  it.each([
    [{}, '--host is required'],
    [{ host: '::1' }, "--host must be a unicast IPv4 address, got '::1'"],
    [{ host: '127.0.0.1', port: '70000' }, "--port must be from 1 to 65535, got '70000'"],
  ])('names what is wrong with %j', (options, message) => {
    expect(() => parseAddressOptions(options)).toThrow(message);
  });
});

describe('parseCodeOption', () => {
  it('names the format of a security code', () => {
    expect(() => parseCodeOption('short')).toThrow('--code must be 16 letters and digits');
  });
});

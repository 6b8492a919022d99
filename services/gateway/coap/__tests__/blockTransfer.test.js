import { createBlockOption, requestAllBlocks } from '../blockTransfer';

function createBlock(index, hasMore, payload = Buffer.alloc(16)) {
  return { code: '2.05', options: [createBlockOption({ index, size: 16, hasMore })], payload };
}

function createSender(...responses) {
  return jest.fn(async () => responses.shift());
}

describe('createBlockOption', () => {
  it.each([
    [{ index: 0, size: 16 }, ''],
    [{ index: 0, size: 1024, hasMore: true }, '0e'],
    [{ index: 1, size: 256 }, '14'],
    [{ index: 16, size: 64 }, '0102'],
  ])('encodes %j in the fewest bytes', (block, expectedHex) => {
    expect(createBlockOption(block).value.toString('hex')).toBe(expectedHex);
  });
});

describe('requestAllBlocks', () => {
  it('requests and joins the blocks of a response that it did not ask to split', async () => {
    const sendRequest = createSender(
      createBlock(0, true, Buffer.from('0123456789abcdef')),
      createBlock(1, false, Buffer.from('gh')),
    );

    const { payload } = await requestAllBlocks(sendRequest);

    expect(payload.toString()).toBe('0123456789abcdefgh');
    expect(sendRequest.mock.calls).toEqual([[[]], [[{ name: 'Block2', value: Buffer.of(0x10) }]]]);
  });

  it('returns an error response that interrupts the transfer', async () => {
    const errorResponse = { code: '5.03', options: [], payload: Buffer.alloc(0) };

    const response = await requestAllBlocks(createSender(createBlock(0, true), errorResponse));

    expect(response).toBe(errorResponse);
  });

  it('refuses a block that leaves a gap', async () => {
    const sendRequest = createSender(createBlock(0, true), createBlock(2, false));

    await expect(requestAllBlocks(sendRequest)).rejects.toMatchObject({ code: 'refused' });
  });

  it('ends a transfer that has no last block', async () => {
    const blocks = Array.from({ length: 300 }, (_, index) => createBlock(index, true));

    await expect(requestAllBlocks(createSender(...blocks))).rejects.toThrow('over 256 blocks');
  });
});

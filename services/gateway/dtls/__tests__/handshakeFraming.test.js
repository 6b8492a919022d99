import { HANDSHAKE_TYPE } from '../constants';
import { createMessageAssembler } from '../handshakeFraming';
import { encodeFragment } from './sessionFixture';

/** Returns the bodies of the messages that the plaintext fragments complete. */
function assembleBodies(...fragments) {
  const { assembleMessages } = createMessageAssembler();
  return fragments
    .flatMap((fragment) => assembleMessages(encodeFragment(fragment), 0))
    .map(({ body }) => [...body]);
}

describe('createMessageAssembler', () => {
  it('joins overlapping fragments that arrive out of order', () => {
    const bodies = assembleBodies(
      { length: 5, offset: 3, body: [4, 5] },
      { length: 5, offset: 0, body: [1, 2] },
      { length: 5, offset: 1, body: [2, 3, 4] },
    );

    expect(bodies).toEqual([[1, 2, 3, 4, 5]]);
  });

  it('does not count a duplicated fragment twice', () => {
    expect(assembleBodies({ length: 4, body: [1, 2] }, { length: 4, body: [1, 2] })).toEqual([]);
  });

  it('holds a message back until the one before it arrives', () => {
    const bodies = assembleBodies({ sequence: 1, body: [2] }, { sequence: 0, body: [1] });

    expect(bodies).toEqual([[1], [2]]);
  });

  it('returns a retransmitted message once', () => {
    expect(assembleBodies({ body: [1] }, { body: [1] })).toEqual([[1]]);
  });

  it('reads several messages from one record', () => {
    const content = Buffer.concat([
      encodeFragment({ sequence: 0, body: [1] }),
      encodeFragment({ sequence: 1, body: [] }),
    ]);

    expect(createMessageAssembler().assembleMessages(content, 0)).toHaveLength(2);
  });

  it('ignores a fragment that ends outside its message', () => {
    expect(assembleBodies({ length: 1, body: [1, 2] })).toEqual([]);
  });

  it('ignores a fragment that announces a message of 16 MB', () => {
    const bodies = assembleBodies(
      { length: 2, offset: 0, body: [1] },
      { length: 0xffffff, body: [9] },
      { length: 2, offset: 1, body: [2] },
    );

    expect(bodies).toEqual([[1, 2]]);
  });

  it('ignores an unencrypted Finished', () => {
    expect(assembleBodies({ type: HANDSHAKE_TYPE.finished, body: [1] })).toEqual([]);
  });
});

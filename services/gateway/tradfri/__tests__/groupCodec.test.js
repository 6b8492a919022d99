import { decodeGroup } from '../groupCodec';

const createMembers = (ids) => ({ 9018: { 15002: { 9003: ids } } });

describe('decodeGroup', () => {
  it('decodes the name and the members', () => {
    const group = decodeGroup(131074, { 9001: 'Küche', ...createMembers([65538, 65536]) });

    expect(group).toEqual({ id: 131074, name: 'Küche', deviceIds: [65536, 65538] });
  });

  it('lists a group without a name under its id', () => {
    expect(decodeGroup(131074, createMembers([])).name).toBe('131074');
  });

  it.each([
    ['SuperGroup', { 9001: 'SuperGroup', ...createMembers([65537]) }],
    ['a group without a member list', { 9001: 'Hall', 9018: {} }],
    ['null', null],
  ])('skips %s', (_title, json) => {
    expect(decodeGroup(131074, json)).toBeNull();
  });
});

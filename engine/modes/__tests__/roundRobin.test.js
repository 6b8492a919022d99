import { createRoundRobin } from '../roundRobin';

describe('takeNext', () => {
  it('continues after the previous call and wraps around', () => {
    const roundRobin = createRoundRobin();
    roundRobin.takeNext([1, 2, 3], 2);

    expect(roundRobin.takeNext([1, 2, 3], 2)).toEqual([3, 1]);
  });

  it('returns each item once when count exceeds the item count', () => {
    expect(createRoundRobin().takeNext([1, 2], Infinity)).toEqual([1, 2]);
  });

  it('stays within a list that became shorter', () => {
    const roundRobin = createRoundRobin();
    roundRobin.takeNext([1, 2, 3, 4], 3);

    expect(roundRobin.takeNext([1, 2], 1)).toEqual([2]);
  });

  it('returns nothing for an empty list', () => {
    expect(createRoundRobin().takeNext([], 3)).toEqual([]);
  });
});

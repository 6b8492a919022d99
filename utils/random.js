/** Random selection. `random` is a function that returns a number in [0, 1), as Math.random does. */
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a `random` function whose sequence depends only on the integer seed. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function selectRandomItem(items, random) {
  return items[Math.floor(random() * items.length)];
}

export function shuffleItems(items, random) {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

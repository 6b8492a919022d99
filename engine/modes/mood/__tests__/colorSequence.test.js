import { createSeededRandom } from '../../../../utils/random';
import { createColorSequence } from '../colorSequence';

const TWO_HUES = [0, 120];
const SIX_HUES = [0, 60, 120, 180, 240, 300];
const CYCLE_COUNT = 10_000;

function createConfig({ samePolicy, hues = SIX_HUES, lightCount = 3 }) {
  return {
    settings: { samePolicy },
    palette: hues.map((h) => ({ h, s: 100, v: 100 })),
    lightIds: Array.from({ length: lightCount }, (_, index) => index),
  };
}

function createSequence(random = createSeededRandom(1)) {
  return createColorSequence({ random, getLight: () => ({ colorXY: null }) });
}

/** Returns each cycle's hues, in the order of the bulbs. */
function runCycles(config, cycleCount, sequence = createSequence()) {
  return Array.from({ length: cycleCount }, () => {
    const hues = [...sequence.assignColors(config).values()].map(({ h }) => h);
    sequence.advanceCycle();
    return hues;
  });
}

function countDistinct(values) {
  return new Set(values).size;
}

/** Returns the hues in the room after each single bulb's change, from the second cycle on. */
function listIntermediateStates(cycles) {
  return cycles
    .slice(1)
    .flatMap((hues, previousIndex) =>
      hues.map((_, lightIndex) => [
        ...hues.slice(0, lightIndex + 1),
        ...cycles[previousIndex].slice(lightIndex + 1),
      ]),
    );
}

describe('the same-color policy', () => {
  it.each([
    { samePolicy: 'sometimes', expectedRate: 0.2 },
    { samePolicy: 'frequent', expectedRate: 0.6 },
  ])('gives all bulbs one color in $expectedRate of the cycles for $samePolicy', (example) => {
    const cycles = runCycles(createConfig({ ...example, hues: TWO_HUES }), CYCLE_COUNT);

    const sameColorRate = cycles.filter((hues) => countDistinct(hues) === 1).length / CYCLE_COUNT;

    expect(Math.abs(sameColorRate - example.expectedRate)).toBeLessThan(0.02);
  });

  it('steps all bulbs through the palette together for always', () => {
    const cycles = runCycles(createConfig({ samePolicy: 'always', hues: TWO_HUES }), 3);

    expect(cycles).toEqual([
      [0, 0, 0],
      [120, 120, 120],
      [0, 0, 0],
    ]);
  });

  it('makes two bulbs differ on a draw of different, even if the theme repeats a color', () => {
    const config = createConfig({ samePolicy: 'frequent', hues: [0, 0, 120], lightCount: 2 });
    const sequence = createSequence(() => 0.9);

    expect(runCycles(config, 1, sequence)).toEqual([[0, 120]]);
  });
});

describe('the never policy', () => {
  it.each([3, 20])('repeats no color among %i bulbs on a 2-color theme', (lightCount) => {
    const config = createConfig({ samePolicy: 'never', hues: TWO_HUES, lightCount });

    const distinctCounts = runCycles(config, CYCLE_COUNT).map(countDistinct);

    expect(Math.min(...distinctCounts)).toBe(lightCount);
  });

  it.each([2, 6, 20])('gives none of %i bulbs a color that another still holds', (lightCount) => {
    const cycles = runCycles(createConfig({ samePolicy: 'never', lightCount }), 100);

    const distinctCounts = listIntermediateStates(cycles).map(countDistinct);

    expect(Math.min(...distinctCounts)).toBe(lightCount);
  });

  it('uses only theme colors while the theme has more colors than there are bulbs', () => {
    const cycles = runCycles(createConfig({ samePolicy: 'never', lightCount: 5 }), 20);

    expect(new Set(cycles.flat())).toEqual(new Set(SIX_HUES));
  });

  it.each([1, 2, 3, 5])('takes the first of %i bulbs through the whole theme', (lightCount) => {
    const cycles = runCycles(createConfig({ samePolicy: 'never', lightCount }), 60);

    expect(new Set(cycles.map(([firstHue]) => firstHue))).toEqual(new Set(SIX_HUES));
  });
});

describe('shuffleOrder', () => {
  function listShuffledHues() {
    const sequence = createSequence();
    const config = createConfig({ samePolicy: 'always', lightCount: 1 });
    sequence.shuffleOrder(config);
    return runCycles(config, 6, sequence).flat();
  }

  it('changes the order of the colors', () => {
    expect(listShuffledHues()).not.toEqual([60, 120, 180, 240, 300, 0]);
  });

  it('stays within the theme', () => {
    expect(new Set(listShuffledHues())).toEqual(new Set(SIX_HUES));
  });
});

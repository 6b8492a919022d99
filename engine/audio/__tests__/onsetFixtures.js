/** Onset strengths by register, from the lowest up, for the tempo and phase tests. */
export const REST = [0, 0, 0, 0];
export const KICK = [4, 2, 0, 0];
export const SNARE = [0, 3, 3, 3];
export const HI_HAT = [0, 0, 0, 4];

/** Adds hopCount hops that repeat steps, one step every stepHops, less their mean. */
export function addRhythm(estimator, { steps, stepHops, hopCount }) {
  const means = REST.map(
    (_, register) => steps.reduce((sum, step) => sum + step[register], 0) / steps.length / stepHops,
  );
  for (let hop = 0; hop < hopCount; hop += 1) {
    const stepIndex = Math.round(hop / stepHops);
    const strengths =
      Math.round(stepIndex * stepHops) === hop ? steps[stepIndex % steps.length] : REST;
    estimator.addOnsets(strengths.map((strength, register) => strength - means[register]));
  }
}

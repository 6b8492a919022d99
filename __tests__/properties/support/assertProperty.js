import * as fc from 'fast-check';

/** The environment variable PROPERTY_RUN_COUNT replaces `runCount`, for a longer search. */
export function assertProperty(property, runCount) {
  const numRuns = Number(process.env.PROPERTY_RUN_COUNT ?? runCount);
  return fc.assert(property, { seed: 1, numRuns, includeErrorInReport: true });
}

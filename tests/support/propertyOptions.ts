const SEED = 4369;

/** Options for `fc.assert`. The seed is fixed; the variable PROPERTY_RUN_MULTIPLIER scales `runCount`. */
export function getPropertyOptions(runCount = 200): { seed: number; numRuns: number } {
  const multiplier = Number(process.env.PROPERTY_RUN_MULTIPLIER ?? 1);
  if (!(multiplier > 0))
    throw new RangeError(`PROPERTY_RUN_MULTIPLIER=${multiplier}; expected a positive number`);
  return { seed: SEED, numRuns: Math.ceil(runCount * multiplier) };
}

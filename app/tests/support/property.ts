/** fast-check options that give every run the same cases. */
export const SEEDED = { seed: 19011, numRuns: 200 };

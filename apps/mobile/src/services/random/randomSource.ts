export type RandomSource = {
  /** Returns a uniform integer from 0 to 2³² − 1. */
  getUint32: () => number;
  createUuid: () => string;
};

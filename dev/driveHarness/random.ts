export interface Random {
  /** Uniform in [0, 1). */
  getUniform(): number;
  /** Normal, with a mean of 0. */
  getNormal(standardDeviation: number): number;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 4;

/** The Park-Miller generator: the same `seed` gives the same drive on every machine. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  function getUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first values of neighbouring seeds are close together.
  Array.from({ length: WARM_UP_COUNT }, getUniform);
  return {
    getUniform,
    getNormal: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(getUniform())) *
      Math.cos(2 * Math.PI * getUniform()),
  };
}

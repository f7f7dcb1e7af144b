export const LEHMER_MODULUS = 2 ** 31 - 1;

/** Returns a function that yields a repeatable sequence of integers below LEHMER_MODULUS. */
export function createLehmerGenerator(seed, multiplier = 48271) {
  let state = seed;
  return () => {
    state = (state * multiplier) % LEHMER_MODULUS;
    return state;
  };
}

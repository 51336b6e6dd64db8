const MODULUS = 2 ** 31 - 1;

/** A Park-Miller generator, so the demo data is the same on every run. */
export const createRandom = seed => {
  let state = (seed * 1000003) % MODULUS;
  const getNumber = (min, max) => {
    state = (state * 48271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  return {
    getNumber,
    pickItem: items => items[Math.floor(getNumber(0, items.length))],
  };
};

import {hash} from 'node:crypto';

/** Creates a reproducible source of random values for generated data. */
export function createRandom(seed) {
  let counter = 0;

  /** Returns a number from 0 up to, but excluding, 1. */
  function getFraction() {
    counter += 1;
    return hash('md5', `${seed}:${counter}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are included. */
  const getInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}

export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  getFloat(): number;
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const STATE_COUNT = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** Returns a linear congruential generator: an equal `seed` gives an equal sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFloat(): number {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return state / STATE_COUNT;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFloat() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('items must not be empty');
    return items[getInteger(0, items.length - 1)] as Item;
  }

  return { getFloat, getInteger, pickItem, getBoolean: (probability) => getFloat() < probability };
}

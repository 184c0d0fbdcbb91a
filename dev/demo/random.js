import seedrandom from 'seedrandom';

/** Creates random helpers that repeat for a given `seed`, and are unpredictable without one. */
export function createRandom(seed = Math.random()) {
  const nextFraction = seedrandom.alea(seed);
  const pickNumber = (min, max) => min + nextFraction() * (max - min);
  const pickInteger = (min, max) => Math.floor(pickNumber(min, max + 1));
  return {
    pickNumber,
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (probability) => nextFraction() < probability,
  };
}

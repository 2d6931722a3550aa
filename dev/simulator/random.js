import { hash } from 'node:crypto';

/** A pseudorandom sequence that depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  /** From 0 inclusive to 1 exclusive. */
  function drawFraction() {
    drawCount += 1;
    return hash('sha256', `${seed}/${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return { drawFraction, drawInteger, drawItem: (items) => items[drawInteger(0, items.length - 1)] };
}

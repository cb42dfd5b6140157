import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Dice {
  /** Both ends are included. */
  between(from: number, to: number): number;
  chance(percent: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** Random choices that are the same for the same seed. */
export function createDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Without this, neighbouring seeds start with nearly the same numbers.
  generator.jump();
  const between = (from: number, to: number) => uniformInt(generator, from, to);
  return {
    between,
    chance: percent => between(0, 9999) < percent * 100,
    pick: choices => choices[between(0, choices.length - 1)]!,
  };
}

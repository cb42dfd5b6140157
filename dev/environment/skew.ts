import type { Dice } from './dice';

const STEPS = 2 ** 20;

/** The item at this position of a list that is not empty, going round as often as needed. */
export const cycle = <T>(items: readonly T[], position: number): T =>
  items[position % items.length]!;

/** A whole number below the limit, usually a small one. */
export const skewed = (dice: Dice, limit: number): number =>
  Math.floor((dice.between(0, STEPS - 1) / STEPS) ** 3 * limit);

/** Favours the start of the list. */
export const pickEarly = <T>(dice: Dice, items: readonly T[]): T =>
  cycle(items, skewed(dice, items.length));

import type { ListView, ViewNameProblem } from '../types/savedView';

export const LONGEST_VIEW_NAME = 40;

export const tidyViewName = (typed: string): string => typed.trim().normalize();

/** Going through both cases also folds letters such as ß and ς. */
const caseless = (name: string) => name.toLowerCase().toUpperCase().normalize();

export function viewNameProblem(
  name: string,
  otherNames: string[],
): ViewNameProblem | undefined {
  if (name === '') {
    return 'empty';
  }
  if (Array.from(name).length > LONGEST_VIEW_NAME) {
    return 'tooLong';
  }
  return otherNames.map(caseless).includes(caseless(name))
    ? 'taken'
    : undefined;
}

const fingerprint = ({ screen, filters, sort }: ListView) =>
  JSON.stringify([
    screen,
    sort.field,
    sort.dir,
    Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .sort(),
  ]);

/** Whether two views ask for the same rows in the same order. */
export const sameView = (one: ListView, other: ListView): boolean =>
  fingerprint(one) === fingerprint(other);

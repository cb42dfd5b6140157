import type { Warned } from './dataWarning';

/** Where the next page starts. Only the client that made it can read it. */
export type Cursor = string;

export interface Page<T> extends Warned {
  items: T[];
  /** Absent on the last page. */
  next?: Cursor;
}

export interface Sort<Field extends string> {
  field: Field;
  dir: 'asc' | 'desc';
}

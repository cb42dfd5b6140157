import { useCallback, useEffect, useState } from 'react';
import { inOwnTask } from '../../utils/tasks';

const ROWS_PER_STEP = 3;
/** About as many rows as a list mounts. Replacing those after them costs nothing. */
const TOP_ROWS = 18;

interface Drawn<Row> {
  rows?: readonly Row[];
  view: string;
  /** How many rows are of that view so far. */
  replaced: number;
  /** Counts the views. */
  revision: number;
  /** The revision of each top row, and lastly of all the others. */
  revisions: number[];
}

function stepTowards<Row>(
  drawn: Drawn<Row>,
  rows: Drawn<Row>['rows'],
  view: string,
): Drawn<Row> {
  const begun = drawn.view === view;
  const revision = drawn.revision + (begun ? 0 : 1);
  const reached = (begun ? drawn.replaced : 0) + ROWS_PER_STEP;
  const last = !rows || reached >= Math.min(TOP_ROWS, rows.length);
  const replaced = last ? Infinity : reached;
  return {
    rows: last
      ? rows
      : rows
          .slice(0, reached)
          .concat(drawn.rows?.slice(reached, rows.length) ?? []),
    view,
    replaced,
    revision,
    revisions: drawn.revisions.map((was, place) =>
      place < replaced ? revision : was,
    ),
  };
}

/**
 * When the user asks for another `view`, replaces the rows from the top down, a few in each task. Drawing
 * a screenful at once would hold up the next keystroke. A refresh of the same view passes straight through.
 */
export function useRowsInSteps<Row>(
  rows: readonly Row[] | undefined,
  view: string,
  isScrolled?: () => boolean,
) {
  const [drawn, setDrawn] = useState<Drawn<Row>>({
    rows,
    view,
    replaced: Infinity,
    revision: 0,
    revisions: Array(TOP_ROWS + 1).fill(0),
  });
  const settled = drawn.view === view && drawn.replaced === Infinity;
  if (settled && drawn.rows !== rows) {
    setDrawn({ ...drawn, rows });
  }

  useEffect(() => {
    if (settled) {
      return undefined;
    }
    return inOwnTask(() => {
      // Old rows only fill the gap if they are drawn already.
      const from =
        drawn.view !== view && isScrolled?.() ? { ...drawn, rows: [] } : drawn;
      setDrawn(stepTowards(from, rows, view));
    });
  }, [settled, drawn, rows, view, isScrolled]);

  const { revision, revisions } = drawn;
  const revisionAt = useCallback(
    (place: number) => revisions[Math.min(place, TOP_ROWS)],
    [revisions],
  );
  return { rows: drawn.rows, revision, revisionAt };
}

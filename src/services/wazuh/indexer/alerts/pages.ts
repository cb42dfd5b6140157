import type {
  AlertFilter,
  AlertPage,
  AlertSort,
  NarrowSearch,
} from '../../../../types/alert';
import type { Cursor } from '../../../../types/paging';
import { extreme, mapped, ofAllMatches, together } from '../query/aggregations';
import { all, type Clause, hasId, not } from '../query/clauses';
import { findHits, type Hit, HITS, TOTAL } from '../query/hits';
import { cursorStateOf, PAGE_SIZE, pageOf } from '../query/paging';
import { hitLimit } from '../refusals';
import type { Schema } from '../schema';
import type { Search } from '../search';
import { alertsMatching, byTime, isAlert, withForeignCount } from './query';
import { rowFields, toAlert } from './record';
import { narrowingFor } from './text';

/** What the first page fixes for all later pages. */
interface Listing {
  /** The end of the time window, so that alerts which arrive meanwhile stay out. */
  to: number;
  narrowed?: NarrowSearch;
}

interface CursorState extends Listing {
  /** The sort values of the last row. */
  after: number[];
  /** The ids of the rows so far that have exactly those values. */
  tied: string[];
}

/** The time is always the last sort value. The extra row tells whether another page follows. */
export function rowsBy(
  schema: Schema,
  { field, dir }: AlertSort,
  query: Clause,
) {
  const rows = { size: PAGE_SIZE + 1, _source: rowFields(schema) };
  if (field === 'time') {
    return { ...rows, query, sort: byTime(schema, dir) };
  }
  const byLevel = schema.levels.sorting(dir, query);
  return {
    ...rows,
    query: byLevel.query,
    sort: [byLevel.key, ...byTime(schema)],
  };
}

function toPage(
  schema: Schema,
  hits: Hit[],
  earlier: Listing & Partial<CursorState>,
): AlertPage {
  const rows = hits.slice(0, PAGE_SIZE);
  const after = rows.at(-1)?.sort ?? [];
  const isTied = (values?: number[]) => values?.join() === after.join();
  const tied = rows
    .filter(row => isTied(row.sort))
    .map(row => row._id)
    .concat((isTied(earlier.after) && earlier.tied) || []);
  const next: CursorState = { ...earlier, after, tied };
  return {
    ...pageOf(
      rows.map(hit => toAlert(schema, hit)),
      hits.length > PAGE_SIZE ? next : undefined,
    ),
    narrowed: earlier.narrowed,
  };
}

async function firstPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  narrowed?: NarrowSearch,
): Promise<AlertPage> {
  const { schema } = search;
  const startsWithNewest = sort.field === 'time' && sort.dir === 'desc';
  const { query, foreign } = withForeignCount(
    search,
    alertsMatching(schema, filter, narrowed),
    filter.window,
  );
  try {
    const { hits, total, newest } = await search(
      {
        ...rowsBy(schema, sort, query),
        post_filter: isAlert(schema),
        track_total_hits: true,
      },
      together({
        hits: HITS,
        total: TOTAL,
        foreign: ofAllMatches(foreign),
        newest: startsWithNewest
          ? mapped(HITS, ([first]) => first?.sort[0])
          : ofAllMatches(extreme('max', schema.alert.time)),
      }),
    );
    const to = Math.max(filter.window.to, newest ?? 0);
    return { ...toPage(schema, hits, { to, narrowed }), total };
  } catch (error) {
    const limit = (['noPatterns', 'tooManyFields'] as const).find(one =>
      hitLimit(one, error),
    );
    if (limit && limit !== narrowed && narrowed !== 'noPatterns') {
      return firstPage(search, filter, sort, limit);
    }
    throw error;
  }
}

/**
 * No field tells apart the alerts of one millisecond, and sorting by id would fill the indexer's
 * heap. So a page starts again at the last row's millisecond, less the rows already shown.
 */
async function laterPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  cursor: CursorState,
): Promise<AlertPage> {
  const { schema } = search;
  const { after, tied, to, narrowed } = cursor;
  const fixed = { ...filter, window: { from: filter.window.from, to } };
  const stepBack = sort.field === 'time' && sort.dir === 'asc' ? -1 : 1;
  const hits = await findHits(search, {
    ...rowsBy(
      schema,
      sort,
      all(alertsMatching(schema, fixed, narrowed), not(hasId(tied))),
    ),
    search_after: after.map((value, index) =>
      index === after.length - 1 ? value + stepBack : value,
    ),
  });
  return toPage(schema, hits, cursor);
}

export function readAlertPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  from?: Cursor,
): Promise<AlertPage> {
  const cursor = cursorStateOf<CursorState>(from);
  return cursor
    ? laterPage(search, filter, sort, cursor)
    : firstPage(search, filter, sort, narrowingFor(filter));
}

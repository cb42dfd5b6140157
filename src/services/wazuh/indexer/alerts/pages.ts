import type {
  AlertFilter,
  AlertPage,
  AlertSort,
} from '../../../../types/alert';
import type { Cursor } from '../../../../types/paging';
import type { Search } from '../api';
import { extreme, mapped, ofAllMatches, together } from '../query/aggregations';
import { all, hasId, not } from '../query/clauses';
import { findHits, type Hit, HITS, TOTAL } from '../query/hits';
import { cursorStateOf, PAGE_SIZE, pageOf } from '../query/paging';
import { hitLimit } from '../refusals';
import type { Schema } from '../schema';
import { alertOrder, alertsMatching } from './query';
import { rowFields, toAlert } from './record';

/** What the first page fixes for all later pages. */
interface Listing {
  /** The end of the time window, so that alerts which arrive meanwhile stay out. */
  to: number;
  insideDescriptions: boolean;
}

interface CursorState extends Listing {
  /** The sort values of the last row. */
  after: number[];
  /** The rows so far that have those very values. */
  tied: string[];
}

/** The extra row tells whether another page follows. */
const rowsBy = (schema: Schema, sort: AlertSort) => ({
  size: PAGE_SIZE + 1,
  sort: alertOrder(schema, sort),
  _source: rowFields(schema),
});

function toPage(
  search: Search,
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
      rows.map(hit => toAlert(search.schema, hit)),
      hits.length > PAGE_SIZE ? next : undefined,
    ),
    ...(!earlier.insideDescriptions && { descriptionsSkipped: true }),
  };
}

async function firstPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  insideDescriptions: boolean,
): Promise<AlertPage> {
  const startsWithNewest = sort.field === 'time' && sort.dir === 'desc';
  const { hits, total, newest } = await search(
    {
      ...rowsBy(search.schema, sort),
      query: alertsMatching(search.schema, filter, insideDescriptions),
      track_total_hits: true,
    },
    together({
      hits: HITS,
      total: TOTAL,
      newest: startsWithNewest
        ? mapped(HITS, ([first]) => first?.sort[0])
        : ofAllMatches(extreme('max', search.schema.alert.time)),
    }),
  );
  const to = Math.max(filter.window.to, newest ?? 0);
  return { ...toPage(search, hits, { to, insideDescriptions }), total };
}

/**
 * No field tells apart the alerts of one millisecond, and sorting by id would fill the indexer's
 * heap. So a page starts again at the last row's millisecond, less the rows already shown.
 */
async function laterPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  place: CursorState,
): Promise<AlertPage> {
  const { after, tied, to, insideDescriptions } = place;
  const fixed = { ...filter, window: { from: filter.window.from, to } };
  const stepBack = sort.field === 'time' && sort.dir === 'asc' ? -1 : 1;
  const hits = await findHits(search, {
    ...rowsBy(search.schema, sort),
    query: all(
      alertsMatching(search.schema, fixed, insideDescriptions),
      not(hasId(tied)),
    ),
    search_after: after.map((value, index) =>
      index === after.length - 1 ? value + stepBack : value,
    ),
  });
  return toPage(search, hits, place);
}

export async function readAlertPage(
  search: Search,
  filter: AlertFilter,
  sort: AlertSort,
  from?: Cursor,
): Promise<AlertPage> {
  const place = cursorStateOf<CursorState>(from);
  if (place) {
    return laterPage(search, filter, sort, place);
  }
  return firstPage(search, filter, sort, true).catch(error => {
    if (hitLimit('expensiveQueries', error)) {
      return firstPage(search, filter, sort, false);
    }
    throw error;
  });
}

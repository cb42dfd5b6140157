import * as v from 'valibot';
import type { AgentStatus, HostRef } from '../../../../types/agent';
import type { TimeWindow } from '../../../../types/alert';
import type { Absence } from '../../../../types/hostHistory';
import { FailureError } from '../../../../utils/failure';
import { reasonOfCode, SILENT_CODE } from '../../manager/agentRecord';
import { knownTime } from '../../manager/rows';
import {
  type Aggregation,
  namedAggregation,
  together,
} from '../query/aggregations';
import { all, type Clause, is } from '../query/clauses';
import { allGroups } from '../query/groups';
import { SOURCES, textAt } from '../query/hits';
import type { Search } from '../search';
import { byHostIn, isHost, notBefore } from './query';

const MOST_SNAPSHOTS = 10_000;

/** Only each hit's sort value, which is its time. */
const TIMES: Aggregation<number[]> = {
  keep: ['hits.hits.sort'],
  read: v.pipe(
    v.object({
      hits: v.optional(
        v.object({ hits: v.array(v.object({ sort: v.tuple([v.number()]) })) }),
      ),
    }),
    v.transform(({ hits }) => hits?.hits.map(({ sort }) => sort[0]) ?? []),
  ),
};

const latestFirst = (field: string) => ({
  size: MOST_SNAPSHOTS,
  sort: [
    { [field]: { order: 'desc', numeric_type: 'date', unmapped_type: 'date' } },
  ],
});

const Value = v.pipe(
  v.object({ value: v.nullable(v.number()) }),
  v.transform(({ value }) => value ?? 0),
);

const metric = (name: string, kind: 'max' | 'cardinality', field: string) =>
  namedAggregation(name, { [kind]: { field } }, ['value'], Value);

async function readAbsences(search: Search, query: Clause): Promise<Absence[]> {
  const { time, code, lastSeen, disconnectedAt } =
    search.schema.history.snapshot;
  if (disconnectedAt) {
    const outages = await allGroups(search, {
      query,
      by: {
        sources: { at: { field: disconnectedAt, missing_bucket: true } },
        keyAt: ({ at }) => Number(at),
      },
      aggregation: together({
        seen: metric('seen', 'max', lastSeen),
        down: metric('down', 'max', time),
        why: metric('why', 'max', code),
      }),
    });
    return outages.map(({ key, value: { seen, down, why } }) => ({
      lastSeen: seen || undefined,
      noticedAt: key || down,
      stillDownAt: down,
      reason: reasonOfCode(why),
    }));
  }
  const snapshots = await search(
    { ...latestFirst(time), query, _source: [time, code, lastSeen] },
    SOURCES,
  );
  return snapshots.flatMap(snapshot => {
    const at = knownTime(textAt(snapshot, time));
    return at
      ? {
          lastSeen: knownTime(textAt(snapshot, lastSeen)),
          noticedAt: at,
          stillDownAt: at,
          reason: reasonOfCode(Number(textAt(snapshot, code))),
        }
      : [];
  });
}

/** What the status snapshots, taken every 10 or 15 minutes, say of a host's connection. */
export async function readStatusSnapshots(
  search: Search,
  host: HostRef,
  period: TimeWindow,
) {
  const fields = search.schema.history.snapshot;
  const having = (status: AgentStatus) =>
    all(
      isHost(fields, host),
      notBefore(fields.time, period.from),
      is(fields.status, status),
    );
  const [absences, signsOfLife] = await Promise.all([
    readAbsences(search, having('disconnected')),
    search(
      { ...latestFirst(fields.time), query: having('active'), _source: false },
      TIMES,
    ),
  ]);
  return {
    absences,
    signsOfLife,
    incomplete: absences.length >= MOST_SNAPSHOTS,
  };
}

/** Each host's number of distinct times of disconnection, where snapshots can be grouped by that. */
export async function countDropsInSnapshots(
  search: Search,
  period: TimeWindow,
) {
  const fields = search.schema.history.snapshot;
  if (!fields.disconnectedAt) {
    throw new FailureError({
      kind: 'missingIndex',
      subject: 'snapshots',
      endpoint: 'indexer',
    });
  }
  return allGroups(search, {
    query: all(
      notBefore(fields.time, period.from),
      notBefore(fields.disconnectedAt, period.from),
      is(fields.status, 'disconnected'),
      { term: { [fields.code]: SILENT_CODE } },
    ),
    by: byHostIn(fields),
    aggregation: metric('n', 'cardinality', fields.disconnectedAt),
  });
}

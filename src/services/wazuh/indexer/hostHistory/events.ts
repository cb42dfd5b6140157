import { millisecondsInMinute } from 'date-fns/constants';
import { MANAGER_ID } from '../../../../rules/hosts/status';
import type { HostRef } from '../../../../types/agent';
import type { TimeWindow } from '../../../../types/alert';
import type { Absence, OtherEnrolment } from '../../../../types/hostHistory';
import { orderBy } from '../../../../utils/naturalOrder';
import { knownTime } from '../../manager/rows';
import { byTime, within } from '../alerts/query';
import {
  aggregateAll,
  DOCUMENTS,
  extreme,
  perInterval,
} from '../query/aggregations';
import { all, either, is, isOneOf, not } from '../query/clauses';
import { allGroups } from '../query/groups';
import { SOURCES, textAt } from '../query/hits';
import type { Search } from '../search';
import { byHostIn, isHost } from './query';

const MOST_EVENTS = 1000;
const SAMPLE_MS = 15 * millisecondsInMinute;

/** The manager raises these in a host's name, whether or not it is connected. */
const RAISED_BY_MANAGER = ['vulnerability-detector', 'virustotal'];

/** What a host's alerts say of its connection. Undefined where Wazuh raises no connection alerts. */
export async function readConnectionEvents(
  search: Search,
  host: HostRef,
  period: TimeWindow,
) {
  const { schema } = search;
  const { time, ruleId, groups } = schema.alert;
  const { rules } = schema.history;
  if (!rules) {
    return undefined;
  }
  const ofHost = isHost(schema.agent, host);
  const isAbsence = isOneOf(ruleId, [rules.silent, rules.stopped]);
  const [events, heard] = await Promise.all([
    search(
      {
        size: MOST_EVENTS,
        sort: byTime(schema),
        _source: [time, ruleId],
        query: all(
          within(schema, period),
          either([
            is(ruleId, rules.managerStarted),
            all(ofHost, either([isAbsence, isOneOf(ruleId, rules.started)])),
          ]),
        ),
      },
      SOURCES,
    ),
    aggregateAll(
      search,
      perInterval(time, SAMPLE_MS, extreme('min', time)),
      all(
        within(schema, period),
        ofHost,
        not(isAbsence),
        ...groups.map(field => not(isOneOf(field, RAISED_BY_MANAGER))),
      ),
    ),
  ]);
  const timesOf = (...wanted: string[]) =>
    events
      .filter(event => wanted.includes(textAt(event, ruleId) ?? ''))
      .flatMap(event => knownTime(textAt(event, time)) ?? []);

  return {
    absences: (['silent', 'stopped'] as const).flatMap(reason =>
      timesOf(rules[reason]).map(
        (at): Absence => ({ noticedAt: at, stillDownAt: at, reason }),
      ),
    ),
    starts: timesOf(...rules.started),
    managerStarts: timesOf(rules.managerStarted),
    signsOfLife: heard.flatMap(at => at ?? []),
    incomplete: events.length === MOST_EVENTS,
  };
}

/** Each host's number of "disconnected" alerts. Undefined where Wazuh raises none. */
export async function countDropEvents(search: Search, period: TimeWindow) {
  const { schema } = search;
  const { rules } = schema.history;
  return (
    rules &&
    allGroups(search, {
      query: all(within(schema, period), is(schema.alert.ruleId, rules.silent)),
      by: byHostIn(schema.agent),
      aggregation: DOCUMENTS,
    })
  );
}

export async function readOtherEnrolments(
  search: Search,
  host: HostRef,
  period: TimeWindow,
): Promise<OtherEnrolment[]> {
  const { agent } = search.schema;
  const groups = await allGroups(search, {
    query: all(
      within(search.schema, period),
      is(agent.name, host.name),
      not(isOneOf(agent.id, [host.id, MANAGER_ID])),
    ),
    by: byHostIn(agent),
    aggregation: DOCUMENTS,
  });
  return orderBy(
    groups.map(({ key, value }) => ({ id: key.id, alerts: value })),
    ({ id }) => Number(id),
    'desc',
  );
}

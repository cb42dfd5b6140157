import assert from 'node:assert/strict';
import type { StandInReply } from '../../dev/servers/exchange';
import { PAGING } from '../../dev/servers/manager/listing';
import { isAllowed } from '../../src/services/wazuh/http/allowList';
import {
  type Check,
  loadRecordings,
  type Recording,
  type Release,
  targetOf,
} from './recordings';
import { fleetBehind, standInReplyTo } from './staging';

const PARAMETERS = [...PAGING, 'status', 'agents_list', 'q', 'fields'];

/** These ask a worker, or depend on another fleet, on the hour of the recording or on a change of settings. */
const NOT_STAGED =
  /^agents-10000|^tokens-across-nodes|asked of the worker|older than 6h|lifetime changed/;

/** Advice for people, which the stand-in leaves out, and detail that it gives only for a daemon that is not ready. */
const UNREAD = ['remediation', 'dapi_errors', 'modules', 'reason'];

function appCouldAsk(recorded: Recording): boolean {
  const { pathname, searchParams: query } = targetOf(recorded);
  return (
    isAllowed('manager', recorded.request.method, pathname) &&
    Array.from(query.keys()).every(name => PARAMETERS.includes(name)) &&
    /^(\(?(id|status|status_code|lastKeepAlive|dateAdd|disconnection_time)[!=<>]+[\w:-]+\)?[;,]?)*$/.test(
      query.get('q') ?? '',
    ) &&
    /^((status|version|node_name),?)*$/.test(query.get('fields') ?? '') &&
    // The app sorts versions itself, and sends ids back as it got them.
    !/sort=-?version|agents_list=0\d{3}/.test(query.toString())
  );
}

/** Every leaf as `path: type`, whatever its place in a list. */
function shapeOf(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) {
    return [`${path}: ${typeof value}`];
  }
  const leaves = Object.entries(value)
    .filter(([key, part]) => part !== undefined && !UNREAD.includes(key))
    .flatMap(([key, part]) =>
      shapeOf(part, Array.isArray(value) ? `${path}[]` : `${path}.${key}`),
    );
  return Array.from(new Set(leaves)).sort();
}

interface Body {
  title?: string;
  detail?: string;
  error?: number;
  data?: {
    connection?: object;
    affected_items?: { id?: string }[];
    total_affected_items?: number;
    failed_items?: { error: { code: number } }[];
  };
}

function outcomeOf({ status, headers, body }: StandInReply) {
  const { title, detail, error, data } = body as Body;
  return {
    status,
    title,
    detail: status === 401 && detail,
    error,
    isProblem: !!headers?.['content-type']?.includes('problem'),
    failures: data?.failed_items?.map(item => item.error.code),
    isEmpty: data?.affected_items?.length === 0,
  };
}

function rowsOf({ body }: StandInReply) {
  const { data } = body as Body;
  return [
    data?.connection,
    data?.total_affected_items,
    data?.affected_items?.map(({ id }) => id),
  ];
}

/** The stand-in must answer as the real manager did, to each request of a kind that the app makes. */
export function standInChecks(release: Release): Check[] {
  const recordings = loadRecordings(release).filter(appCouldAsk);

  function compare(recorded: Recording) {
    const [ours, real] = [standInReplyTo(release, recorded), recorded.response];
    assert.deepEqual(outcomeOf(ours), outcomeOf(real));

    const kind = /(syscollector\/\d+|me)(\/\w+)$/.exec(
      targetOf(recorded).pathname,
    )?.[2];
    if (release === 'live') {
      // Rows can be compared only where the whole fleet was recorded.
      if (fleetBehind(recorded.name)) {
        assert.deepEqual(rowsOf(ours), rowsOf(real));
      }
    } else if (kind) {
      // Inventories and roles differ from host to host, so here it may only not invent a field.
      const known = loadRecordings('4.14')
        .filter(each => targetOf(each).pathname.endsWith(kind))
        .flatMap(each => shapeOf(each.response.body));
      assert.deepEqual(
        shapeOf(ours.body).filter(leaf => !known.includes(leaf)),
        [],
      );
    } else {
      assert.deepEqual(shapeOf(ours.body), shapeOf(real.body));
      if (!recorded.ofRelease) {
        assert.deepEqual(rowsOf(ours), rowsOf(real));
      }
    }
  }

  return recordings
    .filter(({ name }) => !NOT_STAGED.test(name))
    .map(recorded => ({
      name: `stand-in ${release} ${recorded.name}`,
      run: () => compare(recorded),
    }));
}

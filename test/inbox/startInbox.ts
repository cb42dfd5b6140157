import { readProgress } from '../../src/services/storage/inbox/progress';
import { readRows } from '../../src/services/storage/inbox/rows';
import { refreshAlerts } from '../../src/services/workflows/inbox/refreshAlerts';
import { refreshPackages } from '../../src/services/workflows/inbox/refreshPackages';
import { setReviewState } from '../../src/services/workflows/inbox/review';
import { cleanUp } from '../support/cleanUp';
import { startConnected } from '../support/harness';

/** A connected app whose indexer holds only what is given, with short ways to work its Inbox. */
export async function startInbox(options = {}) {
  const app = await startConnected({
    agents: [],
    alerts: [],
    findings: [],
    ...options,
  });
  const inbox = {
    ...app,
    state: app.indexer.state,
    read: (work, ...given) =>
      inbox.runtime.database.read(db => work(db, ...given)),
    rows: (state = 'open', kind) =>
      inbox.read(readRows, { state, kind, limit: 2000 }),
    refreshAlerts: (minLevel = 12) => refreshAlerts(inbox.runtime, minLevel),
    refreshPackages: (minSeverity = 'Critical') =>
      refreshPackages(inbox.runtime, minSeverity),
    progress: async () => (await inbox.read(readProgress)).alerts,
    move: (target, state) => setReviewState(inbox.runtime, target, state),
    /** `{ open: 2, reviewed: 1 }` */
    tally: async () =>
      Object.fromEntries(
        await app.controls.sql(
          'SELECT state, count(*) FROM inbox_items GROUP BY 1',
        ),
      ),
    async restart() {
      inbox.runtime = await app.relaunch();
    },
  };
  return inbox;
}

/** Sets every clock this far ahead until the test ends. */
export function shiftClock(ms) {
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + ms);
  cleanUp(() => clock.mockRestore());
}

export const asksForUnseen = ({ body }) => body.includes('"ids":{"values"');
export const asksForCveIds = ({ body }) => body.includes('vulnerability.id');

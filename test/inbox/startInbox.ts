import { readProgress } from '../../src/services/storage/inbox/progress';
import { readRows } from '../../src/services/storage/inbox/rows';
import { refreshInbox } from '../../src/services/workflows/inbox/refreshInbox';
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
  const { runtime, controls } = app;
  const rows = (state = 'open', limit = 100) =>
    runtime.database.read(db => readRows(db, state, limit));

  return {
    ...app,
    rows,
    refresh: () => refreshInbox(runtime),
    progress: () => runtime.database.read(readProgress),
    /** `{ open: 2, reviewed: 1 }` */
    tally: async () =>
      Object.fromEntries(
        await controls.sql(
          'SELECT state, count(*) FROM inbox_items GROUP BY 1',
        ),
      ),
    async move(target, state) {
      const move = await setReviewState(runtime, target, state);
      await move.settled;
      return move;
    },
  };
}

/** Sets the device's clock this far ahead until the test ends. */
export function shiftClock(ms) {
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + ms);
  cleanUp(() => clock.mockRestore());
}

/** Holds the next matching request. `arrived` resolves once it is waiting. */
export function holdNext(server, match) {
  let release;
  const until = new Promise(resolve => (release = resolve));
  const arrived = new Promise(resolve =>
    server.faults.once({ until }, request => match(request) && !resolve()),
  );
  return { arrived, release };
}

export const asksForAlerts = ({ path }) => path.includes('alerts');
export const asksForUnseen = request =>
  asksForAlerts(request) && !request.body.includes('composite');
export const asksForCveIds = ({ body }) => body.includes('vulnerability.id');

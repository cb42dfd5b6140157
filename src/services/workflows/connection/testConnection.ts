import { sameOrigin } from '../../../rules/connection/address';
import { changeBetween } from '../../../rules/connection/saving';
import type {
  Connection,
  ConnectionWithSecrets,
  LoginGuard,
} from '../../../types/connection';
import type { TestReport } from '../../../types/connectionTest';
import type { EndpointName } from '../../../types/transport';
import { delay } from '../../../utils/async';
import { createServerClock } from '../../../utils/clock';
import { FailureError, failureOf } from '../../../utils/failure';
import { createLoginGuards, sessionHolder } from '../../wazuh/logins';
import type { Runtime } from '../runtime';
import type { SavedEndpoint } from './load';
import {
  indexerDataSteps,
  indexerSignIn,
  managerSteps,
  type Progress,
  reachSteps,
} from './testSteps';

/** How long the indexer's test waits to learn the version from the manager's. */
const WAIT_FOR_MANAGER_MS = 3000;

interface Known {
  /** Used for the indexer if the manager is not tested, or fails. */
  version?: string;
  saved?: Connection<SavedEndpoint>;
}

/**
 * Prepares a test of unsaved values. Its clients have a session of their own, so a saved token
 * cannot pass a wrong password, and nothing is stored.
 */
export function testConnection(
  { createClients, requestScope, clients: savedClients }: Runtime,
  setup: ConnectionWithSecrets,
  { version, saved }: Known = {},
) {
  const session = sessionHolder({ version });
  const logins = createLoginGuards();
  let managerTest: Promise<unknown> = Promise.resolve();
  let managerPassed = false;
  /** Whether the manager had passed when the indexer's data was looked at. */
  let judgedWithManager: boolean | undefined;

  function clientsFor(tested: EndpointName) {
    // The indexer client asks the manager for its version, which must not sign in to an unchecked address.
    const mayAskManager = tested === 'manager' || managerPassed;
    const refusing: LoginGuard = {
      ...logins.guardFor('manager'),
      check() {
        throw new FailureError({ kind: 'cancelled' });
      },
    };
    return createClients(setup, {
      session: mayAskManager ? session : sessionHolder({ version }),
      guardFor: name =>
        name === 'manager' && !mayAskManager ? refusing : logins.guardFor(name),
      clock: createServerClock(),
      onWait: savedClients.waits.onWait,
    });
  }

  function indexerClient() {
    const { indexer } = clientsFor('indexer');
    if (!indexer) {
      throw new FailureError({ kind: 'noIndexer' });
    }
    return indexer;
  }

  async function steps(name: EndpointName, progress: Progress) {
    if (name === 'manager') {
      const { manager } = clientsFor(name);
      await reachSteps(manager, setup.manager, progress);
      await managerSteps(manager, progress);
      managerPassed = true;
    } else if (setup.indexer) {
      const indexer = indexerClient();
      await reachSteps(indexer, setup.indexer, progress);
      await indexerSignIn(indexer, progress);
      await Promise.race([
        managerTest,
        delay(WAIT_FOR_MANAGER_MS, progress.signal),
      ]);
      judgedWithManager = managerPassed;
      await indexerDataSteps(indexerClient(), progress);
    }
  }

  async function runOnce(
    name: EndpointName,
    onReport: (report: TestReport) => void,
    signal?: AbortSignal,
  ) {
    let report: TestReport = { passedSteps: [], notes: [], running: true };
    const update = (change: Partial<TestReport>) => {
      report = { ...report, ...change };
      onReport(report);
    };

    onReport(report);
    const failure = await requestScope
      .run(
        inner =>
          steps(name, {
            signal: inner,
            pass: passedStep =>
              update({ passedSteps: [...report.passedSteps, passedStep] }),
            note: note => update({ notes: [...report.notes, note] }),
          }),
        signal,
      )
      .then(() => undefined, failureOf);

    const tested = setup[name];
    if (!failure && tested && changeBetween(saved?.[name], tested) === 'none') {
      savedClients.recover(name);
    }
    const firstTime = !sameOrigin(tested?.url ?? '', saved?.[name]?.url);
    update({
      failure:
        failure?.kind === 'refused' ? { ...failure, firstTime } : failure,
      running: false,
    });
    return report;
  }

  /**
   * Tests one endpoint, reporting after each step. It resolves to the last report and never rejects.
   * To test both, start the manager first.
   */
  async function run(
    ...given: Parameters<typeof runOnce>
  ): Promise<TestReport> {
    const report = runOnce(...given);
    if (given[0] === 'manager') {
      managerTest = report;
      return report;
    }
    // A slow manager does not hold up the indexer's report, but what it says must still count.
    await Promise.all([report, managerTest]);
    return managerPassed && judgedWithManager === false
      ? runOnce(...given)
      : report;
  }

  return { run, session: session.read };
}

import type {
  ConnectionWithSecrets,
  LoginGuard,
} from '../../../types/connection';
import type { TestReport } from '../../../types/connectionTest';
import type { EndpointName } from '../../../types/transport';
import { createServerClock } from '../../../utils/clock';
import { FailureError, failureOf } from '../../../utils/failure';
import { createLoginGuards, sessionHolder } from '../../wazuh/logins';
import type { Runtime } from '../runtime';
import {
  indexerSteps,
  managerSteps,
  type Progress,
  reachSteps,
} from './testSteps';

/**
 * Prepares a test of unsaved values. Its clients have a session of their own, so a saved token
 * cannot pass a wrong password, and nothing is stored. `knownVersion` is for testing the indexer alone.
 */
export function testConnection(
  { createClients, requestScope }: Runtime,
  setup: ConnectionWithSecrets,
  knownVersion?: string,
) {
  const session = sessionHolder({ version: knownVersion });
  const { guardFor } = createLoginGuards();
  const identified = new Set<EndpointName>();

  // The indexer client asks the manager for its version, which must not sign in to an unchecked address.
  const afterIdentifying = (name: EndpointName): LoginGuard => ({
    reject: guardFor(name).reject,
    check() {
      if (!identified.has(name)) {
        throw new FailureError({ kind: 'cancelled' });
      }
      guardFor(name).check();
    },
  });
  const { manager, indexer } = createClients(setup, {
    session,
    guardFor: afterIdentifying,
    clock: createServerClock(),
  });

  async function steps(name: EndpointName, progress: Progress) {
    if (name === 'manager') {
      await reachSteps(manager, setup.manager, progress);
      identified.add(name);
      return managerSteps(manager, progress);
    }
    if (!indexer || !setup.indexer) {
      throw new FailureError({ kind: 'noIndexer' });
    }
    await reachSteps(indexer, setup.indexer, progress);
    identified.add(name);
    return indexerSteps(indexer, progress);
  }

  /** Tests one endpoint, reporting after each step. It resolves to the last report and never rejects. */
  async function run(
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
    if (failure) {
      identified.delete(name);
    }
    update({ failure, running: false });
    return report;
  }

  return { run, session: session.read };
}

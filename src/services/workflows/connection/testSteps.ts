import { protectionOf } from '../../../rules/connection/endpoint';
import { managerHealth } from '../../../rules/dashboard/health';
import { serverDownBy } from '../../../rules/failures';
import {
  generationOf,
  requireSupport,
  supports,
} from '../../../rules/versions';
import type { EndpointSettings } from '../../../types/connection';
import type {
  PassedStep,
  TestedData,
  TestNote,
} from '../../../types/connectionTest';
import type { Failure } from '../../../types/failure';
import type { IndexerClient } from '../../../types/indexerClient';
import type { ManagerClient } from '../../../types/managerClient';
import { FailureError, failureOf } from '../../../utils/failure';

/** Where the steps report to. A step that fails throws. */
export interface Progress {
  signal: AbortSignal;
  pass(passedStep: PassedStep): void;
  note(note: TestNote): void;
}

const IN_HANDSHAKE: Failure['kind'][] = [
  'untrustedCertificate',
  'certificateChanged',
  'clientCertificate',
  'clientCertificateRejected',
  'notTls',
  'needsTls',
  'tls',
];
const IN_REPLY: Failure['kind'][] = [
  'wrongService',
  'redirected',
  'signInPage',
  'proxyLogin',
  'rateLimited',
  'stalled',
  'gateway',
  'serverError',
  'tooLarge',
];

/** One request with no login settles the first three steps. How it fails shows how far it got. */
export async function reachSteps(
  client: ManagerClient | IndexerClient,
  endpoint: EndpointSettings,
  { signal, pass }: Progress,
): Promise<void> {
  const protection = protectionOf(endpoint);
  const startedAt = Date.now();
  let failure = await client.identify(signal).then(() => undefined, failureOf);
  // A TLS port answers plain http by closing the connection.
  if (failure?.kind === 'dropped' && protection === 'plain') {
    failure = { ...failure, kind: 'needsTls' };
  }
  const replied = !failure || IN_REPLY.includes(failure.kind);

  if (replied || (failure && IN_HANDSHAKE.includes(failure.kind))) {
    pass({ step: 'reach', ms: Date.now() - startedAt });
  }
  if (replied) {
    pass({ step: 'certificate', protection });
  }
  if (failure) {
    throw new FailureError(failure);
  }
  pass({ step: 'service' });
}

/** A failure of one read is worth a note. One that shows the server to be unusable ends the test. */
function asNote(error: unknown): Failure {
  const failure = failureOf(error);
  if (
    serverDownBy(failure) ||
    ['cancelled', 'offline', 'unexpected'].includes(failure.kind)
  ) {
    throw error;
  }
  return failure;
}

async function daemonNote(
  manager: ManagerClient,
  signal: AbortSignal,
): Promise<TestNote | undefined> {
  const { unhealthy } = managerHealth(await manager.daemonStatus(signal));
  return unhealthy.length > 0
    ? { kind: 'daemonTrouble', daemons: unhealthy }
    : undefined;
}

export async function managerSteps(
  manager: ManagerClient,
  { signal, pass, note }: Progress,
): Promise<void> {
  await manager.login(signal);
  pass({ step: 'signIn' });

  const version = await manager.version(signal);
  requireSupport(version, 'agents');
  pass({ step: 'version', version });
  if (!supports(version, 'vulnerabilities')) {
    note({ kind: 'unsupportedVersion', subject: 'vulnerabilities', version });
  }

  const access = await manager.access(signal);
  if (access.agents === 'none') {
    throw new FailureError({
      kind: 'forbidden',
      endpoint: 'manager',
      subject: 'agents',
    });
  }
  pass({ step: 'read' });
  if (access.agents === 'some') {
    note({ kind: 'someHosts' });
  }
  if (!access.inventory && generationOf(version) === 4) {
    note({ kind: 'forbidden', endpoint: 'manager', subject: 'inventory' });
  }
  const aboutDaemons = await daemonNote(manager, signal).catch(asNote);
  if (aboutDaemons) {
    note(aboutDaemons);
  }
  if (access.canWrite) {
    note({ kind: 'canWrite' });
  }

  pass({ step: 'data', hosts: (await manager.agentCounts(signal)).total });
}

const INDEXED: TestedData[] = ['alerts', 'vulnerabilities'];

/** With these it is known that there is nothing to read. */
const NOTHING_THERE: Failure['kind'][] = ['missingIndex', 'unsupportedVersion'];

/** There is no version step: a stock indexer reports a made-up one. */
export async function indexerSignIn(
  indexer: IndexerClient,
  { signal, pass, note }: Progress,
): Promise<void> {
  await indexer.health(signal).catch(error => {
    // Only an accepted login can be refused a permission.
    if (failureOf(error).kind !== 'forbidden') {
      throw error;
    }
    note(failureOf(error));
  });
  pass({ step: 'signIn' });
}

export async function indexerDataSteps(
  indexer: IndexerClient,
  { signal, pass, note }: Progress,
): Promise<void> {
  const outcomes = await Promise.all(
    INDEXED.map(subject =>
      indexer.holds(subject, signal).then(
        found => ({ subject, found, failure: undefined }),
        error => ({ subject, found: false, failure: asNote(error) }),
      ),
    ),
  );
  const existing = outcomes.filter(
    ({ failure }) => !failure || !NOTHING_THERE.includes(failure.kind),
  );
  const refusal = existing[0]?.failure;
  if (
    refusal &&
    existing.every(({ failure }) => failure?.kind === 'forbidden')
  ) {
    throw new FailureError(refusal);
  }
  const searched = existing.some(
    ({ failure }) => !failure || failure.kind === 'foreignFormat',
  );
  pass({ step: 'read', unconfirmed: !searched });
  pass({
    step: 'data',
    found: outcomes.flatMap(({ subject, found }) => (found ? [subject] : [])),
    unread: existing.flatMap(({ subject, failure }) =>
      failure ? [subject] : [],
    ),
  });

  const distinct = new Map(
    outcomes.map(({ failure }) => [JSON.stringify(failure), failure]),
  );
  for (const failure of distinct.values()) {
    // The manager's report already says what its version lacks.
    if (failure && failure.kind !== 'unsupportedVersion') {
      note(failure);
    }
  }
}

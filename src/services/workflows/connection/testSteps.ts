import { protectionOf } from '../../../rules/connection/endpoint';
import {
  generationOf,
  requireSupport,
  supports,
} from '../../../rules/versions';
import type { EndpointSettings } from '../../../types/connection';
import type { PassedStep, TestNote } from '../../../types/connectionTest';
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
  'notTls',
  'needsTls',
  'tls',
];
const IN_REPLY: Failure['kind'][] = [
  'wrongService',
  'redirected',
  'signInPage',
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
  for (const subject of ['inventory', 'health'] as const) {
    if (
      !access[subject] &&
      (subject === 'health' || generationOf(version) === 4)
    ) {
      note({ kind: 'forbidden', endpoint: 'manager', subject });
    }
  }
  if (access.canWrite) {
    note({ kind: 'canWrite' });
  }

  pass({ step: 'data', hosts: (await manager.agentCounts(signal)).total });
}

const INDEXED = ['alerts', 'vulnerabilities'] as const;

/** These are about one kind of data, not about the connection. */
const TOLERATED: Failure['kind'][] = [
  'forbidden',
  'missingIndex',
  'partialResult',
  'unsupportedVersion',
];

function tolerate(error: unknown): Failure {
  const failure = failureOf(error);
  if (!TOLERATED.includes(failure.kind)) {
    throw error;
  }
  return failure;
}

/** There is no version step: a stock indexer reports a made-up one. */
export async function indexerSteps(
  indexer: IndexerClient,
  { signal, pass, note }: Progress,
): Promise<void> {
  const noHealth = await indexer.health(signal).then(() => undefined, tolerate);
  pass({ step: 'signIn' });

  const outcomes = await Promise.all(
    INDEXED.map(subject => indexer.holds(subject, signal).catch(tolerate)),
  );
  const failures = outcomes.filter(outcome => typeof outcome !== 'boolean');
  const refusal = failures.find(({ kind }) => kind === 'forbidden');
  if (refusal && failures.length === outcomes.length) {
    throw new FailureError(refusal);
  }
  pass({ step: 'read' });
  pass({
    step: 'data',
    found: INDEXED.filter((_, place) => outcomes[place] === true),
  });

  // The manager's report already says what its version lacks.
  [noHealth ?? [], failures]
    .flat()
    .filter(({ kind }) => kind !== 'unsupportedVersion')
    .forEach(note);
}

import type { TFunction } from 'i18next';
import {
  certificateProblems,
  looksStock,
} from '../rules/connection/certificate';
import { oldestSupported } from '../rules/versions';
import type { Failure, Subject } from '../types/failure';
import type { Daemon } from '../types/health';
import type { Certificate } from '../types/transport';
import { formatDay } from '../utils/format';
import type { english } from './english';

type Texts = typeof english.failures;
type MessageKey = {
  [Key in keyof Texts]: Texts[Key] extends { title: string } ? Key : never;
}[keyof Texts];

const FOUND = {
  manager: 'foundManager',
  indexer: 'foundIndexer',
  dashboard: 'foundDashboard',
  other: 'foundOther',
} as const;

const NO_INDEX: Partial<Record<Subject, MessageKey>> = {
  alerts: 'noAlertsIndex',
  vulnerabilities: 'noVulnerabilityIndex',
};

const MOST_NAMES = 3;

/** Why a certificate was refused, in a sentence or a few. */
export function describeCertificateProblems(
  t: TFunction,
  host: string,
  certificate?: Certificate,
): string {
  if (!certificate) {
    return t('failures.doubt.unknownIssuer');
  }
  const { names = [], notBefore = 0, notAfter = 0 } = certificate;
  const values = {
    host,
    names:
      names.slice(0, MOST_NAMES).join(', ') +
      (names.length > MOST_NAMES ? '…' : ''),
    from: formatDay(notBefore),
    until: formatDay(notAfter),
  };
  return [
    ...certificateProblems(certificate, host, Date.now()).map(doubt =>
      t(`failures.doubt.${doubt}`, values),
    ),
    ...(looksStock(certificate) ? [t('failures.doubt.stock')] : []),
  ].join(' ');
}

export const describeDaemon = (t: TFunction, { name, state }: Daemon): string =>
  t('failures.daemonIs', { name, state: t(`failures.daemonState.${state}`) });

function messageFor(
  t: TFunction,
  failure: Failure,
): [MessageKey, Record<string, string>?] {
  const ofIndexer = failure.endpoint === 'indexer';
  switch (failure.kind) {
    case 'refused': {
      const server = ofIndexer ? 'indexer' : 'manager';
      return [
        failure.firstTime && ofIndexer ? 'refusedAtFirst' : 'refused',
        {
          check: t(`failures.refusedCheck.${server}`),
          loopback: t(`failures.loopbackOnly.${server}`),
        },
      ];
    }
    case 'credentialsRejected':
      return [ofIndexer ? 'indexerRejected' : failure.how ?? failure.kind];
    case 'clientCertificate':
    case 'clientCertificateRejected':
      return [failure.hungUp ? `${failure.kind}HungUp` : failure.kind];
    case 'forbidden':
      if (ofIndexer) {
        return [
          failure.subject === 'health'
            ? 'indexerHealthForbidden'
            : 'indexerForbidden',
        ];
      }
      return ['forbidden'];
    case 'wrongService':
      return [FOUND[failure.found]];
    case 'missingIndex':
      return [NO_INDEX[failure.subject] ?? 'noIndex'];
    case 'unsupportedVersion':
      return ['versionTooOld', { oldest: oldestSupported(failure.subject) }];
    case 'brokenIndex': {
      const { index, others, cause } = failure;
      return [
        failure.kind,
        {
          indices: t('failures.indices', { index, count: others }),
          why: t(`failures.indexFault.${cause}`),
        },
      ];
    }
    case 'foreignFormat':
      return [
        failure.kind,
        { records: t('failures.records', { count: failure.count ?? 0 }) },
      ];
    case 'severalClusters':
      return [failure.kind, { names: failure.names.join(', ') }];
    case 'unscannedAgents':
      return [
        failure.kind,
        { agents: t('failures.oldAgents', { count: failure.count }) },
      ];
    case 'untrustedCertificate':
      return [
        failure.kind,
        {
          why: describeCertificateProblems(
            t,
            failure.host,
            failure.certificate,
          ),
        },
      ];
    case 'redirected':
      return [
        failure.kind,
        { target: failure.host || t('failures.anotherPage') },
      ];
    case 'rateLimited':
      return [
        failure.kind,
        {
          limit: t(`failures.requestLimit.${failure.limit ?? 'unknown'}`),
          wait: failure.waitSeconds
            ? t('failures.waitSeconds', { seconds: failure.waitSeconds })
            : t('failures.waitUnknown'),
        },
      ];
    case 'daemonsDown': {
      const sentences = failure.daemons.map(daemon =>
        describeDaemon(t, daemon),
      );
      return [failure.kind, { daemons: sentences.join('') }];
    }
    case 'nodeMissing':
    case 'clusterStopped':
      return failure.node
        ? [failure.kind, { node: failure.node }]
        : [`${failure.kind}Unnamed`];
    case 'serverError':
      return [failure.kind, { detail: failure.detail }];
    default:
      return [failure.kind];
  }
}

/** What happened, and what to do about it. */
export function describeFailure(
  t: TFunction,
  failure: Failure,
): { title: string; body: string } {
  const [key, own] = messageFor(t, failure);
  const replace = {
    server: t(`failures.server.${failure.endpoint ?? 'either'}`),
    subject:
      'subject' in failure ? t(`failures.subject.${failure.subject}`) : '',
    ...own,
  };
  const suspectVpn = 'suspectVpn' in failure && failure.suspectVpn;

  return {
    title: t(`failures.${key}.title`, { replace }),
    body: t(suspectVpn ? 'failures.suspectVpn' : `failures.${key}.body`, {
      replace,
    }),
  };
}

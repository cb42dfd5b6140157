import type { DataWarning } from '../types/dataWarning';
import type { Failure } from '../types/failure';
import type { EndpointName } from '../types/transport';

/** These failures concern the device or the whole installation, not one endpoint. */
const EVERYWHERE: Failure['kind'][] = [
  'offline',
  'localNetworkDenied',
  'unsupportedVersion',
];

const subjectOf = (failure: Failure) =>
  'subject' in failure ? failure.subject : undefined;

/** Whether telling the user of one failure also explains the other. */
export const sameCause = (one: Failure, other: Failure): boolean =>
  one.kind === other.kind &&
  (EVERYWHERE.includes(one.kind) ||
    (one.endpoint === other.endpoint && subjectOf(one) === subjectOf(other)));

/** These are about one read. Any other failure of an endpoint is about the server as a whole. */
const OF_ONE_READ: Failure['kind'][] = [
  'offline',
  'cancelled',
  'forbidden',
  'missingIndex',
  'unsupportedVersion',
  'partialResult',
  'brokenIndex',
  'foreignFormat',
  'outOfMemory',
  'nodeMissing',
  'clusterStopped',
  'serverTimeout',
  'serverError',
  'rateLimited',
  'tooLarge',
  'malformed',
  'notAllowed',
];

/** The server that this failure shows to be unusable, if it does. */
export const serverDownBy = ({
  kind,
  endpoint,
}: Failure): EndpointName | undefined =>
  OF_ONE_READ.includes(kind) ? undefined : endpoint;

/** Whether the warning means that something is missing, rather than that there may be too much. */
export const hidesData = ({ kind }: DataWarning): boolean =>
  kind !== 'severalClusters';

/** The same warning can come with each request of a read, and with each page of a list. */
export const distinctWarnings = (warnings: DataWarning[]): DataWarning[] =>
  Array.from(
    new Map(
      warnings.map(one => ['cause' in one ? one.cause : one.kind, one]),
    ).values(),
  );

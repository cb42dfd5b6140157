import type { Failure } from '../types/failure';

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

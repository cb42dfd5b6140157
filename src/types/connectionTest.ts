import type { Failure } from './failure';
import type { Trust } from './transport';

/** A step of the connection test that passed, with what it found. */
export type Finding =
  | { step: 'reach'; ms: number }
  | { step: 'certificate'; protection: Protection }
  | { step: 'service' | 'signIn' | 'read' }
  | { step: 'version'; version: string }
  | { step: 'data'; hosts: number }
  | { step: 'data'; found: ('alerts' | 'vulnerabilities')[] };

export type TestStep = Finding['step'];

/** How an endpoint's identity is checked. `plain` is http, which has no certificate. */
export type Protection = Trust['mode'] | 'plain';

/** Something worth knowing that does not stop the connection from being saved. */
export type TestNote =
  | Failure
  | { kind: 'canWrite' | 'someHosts' | 'hostsOnly' };

export interface TestReport {
  /** In the order of the steps. */
  findings: Finding[];
  notes: TestNote[];
  /** Belongs to the step after the last finding. */
  failure?: Failure;
  running: boolean;
}

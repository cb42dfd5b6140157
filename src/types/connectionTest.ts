import type { Failure } from './failure';
import type { Trust } from './transport';

/** A step of the connection test that passed, with what it found. */
export type PassedStep =
  | { step: 'reach'; ms: number }
  | { step: 'certificate'; protection: Protection }
  | { step: 'service' | 'signIn' | 'read' }
  | { step: 'version'; version: string }
  | { step: 'data'; hosts: number }
  | { step: 'data'; found: ('alerts' | 'vulnerabilities')[] };

export type TestStep = PassedStep['step'];

/** How an endpoint's identity is checked. `plain` is http, which has no certificate. */
export type Protection = Trust['mode'] | 'plain';

/** Something worth knowing that does not stop the connection from being saved. */
export type TestNote = Failure | { kind: 'canWrite' | 'someHosts' };

export interface TestReport {
  /** In the order of the steps. */
  passedSteps: PassedStep[];
  notes: TestNote[];
  /** The failure of the step after the last one that passed. */
  failure?: Failure;
  running: boolean;
}

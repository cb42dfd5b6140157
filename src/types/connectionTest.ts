import type { Failure } from './failure';
import type { Daemon } from './health';
import type { Trust } from './transport';

/** A step that the connection test got past, with what it found. That can be less than it looked for. */
export type PassedStep =
  | { step: 'reach'; ms: number }
  | { step: 'certificate'; protection: Protection }
  | { step: 'service' | 'signIn' }
  /** `unconfirmed` means that no search was refused, but none ran either. */
  | { step: 'read'; unconfirmed?: boolean }
  | { step: 'version'; version: string }
  | { step: 'data'; hosts: number }
  | { step: 'data'; found: TestedData[]; unread: TestedData[] };

export type TestedData = 'alerts' | 'vulnerabilities';

export type TestStep = PassedStep['step'];

/** How an endpoint's identity is checked. `plain` is http, which has no certificate. */
export type Protection = Trust['mode'] | 'plain';

/** Something worth knowing that does not stop the connection from being saved. */
export type TestNote =
  | Failure
  | { kind: 'canWrite' | 'someHosts' }
  | { kind: 'daemonTrouble'; daemons: Daemon[] };

export interface TestReport {
  /** In the order of the steps. */
  passedSteps: PassedStep[];
  notes: TestNote[];
  /** The failure of the step after the last one that passed. */
  failure?: Failure;
  running: boolean;
}

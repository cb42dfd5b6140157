import { compare } from 'compare-versions';
import type { BandRange } from '../types/alert';
import type { Subject } from '../types/failure';
import { FailureError } from '../utils/failure';
import { NAMED_BANDS, NUMERIC_BANDS } from './severity';

/** The Wazuh versions from which the app can read each kind of data. */
const OLDEST: Record<Subject, string> = {
  agents: '4.4',
  health: '4.4',
  inventory: '4.4',
  alerts: '4.4',
  snapshots: '4.4',
  vulnerabilities: '4.8',
};

/** `4.14.7` out of `Wazuh v4.14.7`, `v4.14.7` or `4.14.7-rc1`. */
export const bareVersion = (text: string): string | undefined =>
  /\d+\.\d+(\.\d+)?/.exec(text)?.[0];

export const isAtLeast = (version: string, floor: string): boolean =>
  compare(version, floor, '>=');

export const oldestSupported = (subject: Subject): string => OLDEST[subject];

export const supports = (version: string, subject: Subject): boolean =>
  isAtLeast(version, OLDEST[subject]);

export const generationOf = (version = '4'): 4 | 5 =>
  isAtLeast(version, '5') ? 5 : 4;

/** What screens need to know of the differences between Wazuh's generations. */
export interface Capabilities {
  bands: readonly BandRange[];
  /** Levels and rule ids are numbers. Otherwise they are words and UUIDs. */
  numbered: boolean;
  searchesRawLog: boolean;
  /** Agents of every version get inventory and vulnerabilities. */
  scansEveryAgent: boolean;
}

const CAPABILITIES = {
  4: {
    bands: NUMERIC_BANDS,
    numbered: true,
    searchesRawLog: true,
    scansEveryAgent: true,
  },
  5: {
    bands: NAMED_BANDS,
    numbered: false,
    searchesRawLog: false,
    scansEveryAgent: false,
  },
};

export const capabilitiesOf = (version?: string): Capabilities =>
  CAPABILITIES[generationOf(version)];

export function requireSupport(version: string, subject: Subject): void {
  if (!supports(version, subject)) {
    throw new FailureError({ kind: 'unsupportedVersion', subject, version });
  }
}

import { compare } from 'compare-versions';
import type { Subject } from '../types/failure';
import { FailureError } from '../utils/failure';

/** The Wazuh versions from which the app can read each kind of data. */
const SUPPORT: Record<Subject, { from: string; before?: string }> = {
  agents: { from: '4.4' },
  health: { from: '4.4' },
  inventory: { from: '4.4', before: '5' },
  alerts: { from: '4.4', before: '5' },
  vulnerabilities: { from: '4.8', before: '5' },
};

/** `4.14.7` out of `Wazuh v4.14.7`, `v4.14.7` or `4.14.7-rc1`. */
export const bareVersion = (text: string): string | undefined =>
  /\d+\.\d+(\.\d+)?/.exec(text)?.[0];

export const isAtLeast = (version: string, floor: string): boolean =>
  compare(version, floor, '>=');

export const oldestSupported = (subject: Subject): string =>
  SUPPORT[subject].from;

export function supports(version: string, subject: Subject): boolean {
  const { from, before } = SUPPORT[subject];
  return isAtLeast(version, from) && !(before && isAtLeast(version, before));
}

export function requireSupport(version: string, subject: Subject): void {
  if (!supports(version, subject)) {
    throw new FailureError({ kind: 'unsupportedVersion', subject, version });
  }
}

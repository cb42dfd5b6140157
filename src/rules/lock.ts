import type { BiometricState, Presence, PromptOutcome } from '../types/device';

export const LOCK_AFTER_MS = 60_000;
const FAILURES_BEFORE_PASSCODE = 3;

export interface Lock {
  /** Unknown until the preferences have been read. */
  on?: boolean;
  locked: boolean;
  /** The app's stay in the background. `since` is on the uptime clock. */
  away?: { since: number; duringPrompt: boolean };
  prompting: boolean;
  /** The lock screen may prompt once without being asked to. */
  promptDue: boolean;
  /** The outcomes of the prompts since the last one that passed. */
  misses: PromptOutcome[];
}

export const LOCK_AT_LAUNCH: Lock = {
  locked: false,
  prompting: false,
  promptDue: false,
  misses: [],
};

/**
 * The content is hidden from the moment that the app leaves, because a returning app draws its
 * first frame before it is told that it is back.
 */
export const isConcealed = ({ on, locked, away }: Lock): boolean =>
  on === true && (locked || away !== undefined);

/** A lock that is on at launch starts locked. One that is turned on later has just had its prompt. */
export function afterPreference(lock: Lock, on: boolean): Lock {
  return lock.on === undefined
    ? { ...lock, on, locked: on, promptDue: on }
    : { ...lock, on, locked: on && lock.locked };
}

export function afterPresence(
  lock: Lock,
  presence: Presence,
  now: number,
): Lock {
  const { away } = lock;
  if (presence === 'background' && !away) {
    return { ...lock, away: { since: now, duringPrompt: lock.prompting } };
  }
  if (presence !== 'active' || !away) {
    return lock;
  }
  const locked =
    lock.locked || (lock.on === true && now - away.since >= LOCK_AFTER_MS);
  return {
    ...lock,
    locked,
    away: undefined,
    // The system can drop a prompt without an answer when the app leaves.
    prompting: false,
    // Android's passcode screen sends the app to the background, so to prompt again would loop.
    promptDue: locked && !away.duringPrompt,
  };
}

export const duringPrompt = (lock: Lock): Lock => ({
  ...lock,
  prompting: true,
  promptDue: false,
});

/** Time spent behind a prompt that passed does not count as time away. */
export function afterPrompt(
  lock: Lock,
  outcome: PromptOutcome,
  now: number,
): Lock {
  if (outcome !== 'passed') {
    return { ...lock, prompting: false, misses: [...lock.misses, outcome] };
  }
  return {
    ...LOCK_AT_LAUNCH,
    on: lock.on,
    away: lock.away && { ...lock.away, since: now },
  };
}

/** What the device has for telling its owner from anyone else. */
export interface Means {
  biometrics: BiometricState;
  hasPasscode: boolean;
}

export interface WaysIn {
  situation: 'usual' | 'missed' | 'lockedOut' | 'removed' | 'noPasscode';
  biometrics: boolean;
  passcode: boolean;
}

export function waysIn(
  { biometrics, hasPasscode }: Means,
  misses: PromptOutcome[],
): WaysIn {
  if (biometrics === 'notEnrolled' || biometrics === 'unsupported') {
    return {
      situation: hasPasscode ? 'removed' : 'noPasscode',
      biometrics: false,
      passcode: hasPasscode,
    };
  }
  // Android tells of a lockout only through a prompt, and may end it by itself.
  if (biometrics === 'lockedOut' || misses.includes('lockedOut')) {
    return {
      situation: 'lockedOut',
      biometrics: biometrics === 'ready' || !hasPasscode,
      passcode: hasPasscode,
    };
  }
  return {
    situation: misses.length > 0 ? 'missed' : 'usual',
    biometrics: true,
    passcode: hasPasscode && misses.length >= FAILURES_BEFORE_PASSCODE,
  };
}

interface LockSwitch {
  note: 'usual' | 'notEnrolled' | 'lockedOut' | 'passcodeOnly' | 'noPasscode';
  movable: boolean;
}

/** The lock's switch in Settings. A device that cannot use the lock has none, unless it is already on. */
export function lockSwitch(
  on: boolean,
  { biometrics, hasPasscode }: Means,
): LockSwitch | undefined {
  if (biometrics === 'ready') {
    return { note: 'usual', movable: true };
  }
  if (on) {
    return {
      note: hasPasscode ? 'passcodeOnly' : 'noPasscode',
      movable: hasPasscode,
    };
  }
  return biometrics === 'unsupported'
    ? undefined
    : { note: biometrics, movable: false };
}

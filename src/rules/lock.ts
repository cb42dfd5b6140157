import type { BiometricState, Presence, PromptOutcome } from '../types/device';

export const LOCK_AFTER_MS = 60_000;

export interface Lock {
  /** Unknown until the preferences have been read. */
  on?: boolean;
  locked: boolean;
  /** The app's stay in the background. `since` is on the uptime clock. */
  away?: { since: number; duringPrompt: boolean };
  prompting: boolean;
  /** The lock screen may prompt once without being asked to. */
  promptDue: boolean;
  /** How the latest prompts failed. One that passes empties it, and so does locking anew. */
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
    misses: locked === lock.locked ? lock.misses : [],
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

const MISSES_BEFORE_PASSCODE = 3;

/** What the device has for telling its owner from anyone else. */
export interface UnlockMethods {
  biometrics: BiometricState;
  hasPasscode: boolean;
}

interface UnlockOptions {
  situation: 'usual' | 'missed' | 'lockedOut' | 'removed' | 'noPasscode';
  biometrics: boolean;
  passcode: boolean;
}

/** Which prompts are on offer, after `misses` that did not pass. */
export function unlockOptions(
  { biometrics, hasPasscode }: UnlockMethods,
  misses: PromptOutcome[],
): UnlockOptions {
  if (!hasPasscode) {
    return { situation: 'noPasscode', biometrics: false, passcode: false };
  }
  if (biometrics !== 'ready') {
    const situation = biometrics === 'lockedOut' ? 'lockedOut' : 'removed';
    return { situation, biometrics: false, passcode: true };
  }
  // Android tells of a lockout only through a prompt, and may end it by itself.
  if (misses.includes('lockedOut')) {
    return { situation: 'lockedOut', biometrics: true, passcode: true };
  }
  return {
    situation: misses.length > 0 ? 'missed' : 'usual',
    biometrics: true,
    passcode: misses.length >= MISSES_BEFORE_PASSCODE,
  };
}

interface LockSwitch {
  note:
    | 'usual'
    | 'notEnrolled'
    | 'lockedOut'
    | 'refused'
    | 'passcodeOnly'
    | 'noPasscode';
  movable: boolean;
}

/** The lock's switch in Settings. A device that cannot use the lock has none, unless it is already on. */
export function lockSwitch(
  on: boolean,
  { biometrics, hasPasscode }: UnlockMethods,
): LockSwitch | undefined {
  if (hasPasscode && biometrics === 'ready') {
    return { note: 'usual', movable: true };
  }
  if (on) {
    return {
      note: hasPasscode ? 'passcodeOnly' : 'noPasscode',
      movable: hasPasscode,
    };
  }
  if (biometrics === 'unsupported') {
    return undefined;
  }
  const note = biometrics === 'ready' ? 'notEnrolled' : biometrics;
  return { note, movable: false };
}

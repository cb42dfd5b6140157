import type { Presence, PromptOutcome } from '../types/device';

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

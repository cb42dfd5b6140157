import type { BiometricState, PromptOutcome } from '../types/device';

const MISSES_BEFORE_PASSCODE = 3;

/** What the device has for telling its owner from anyone else. */
export interface Means {
  biometrics: BiometricState;
  hasPasscode: boolean;
}

interface WaysIn {
  situation: 'usual' | 'missed' | 'lockedOut' | 'removed' | 'noPasscode';
  biometrics: boolean;
  passcode: boolean;
}

/** Which prompts are on offer, after `misses` that did not pass. */
export function waysIn(
  { biometrics, hasPasscode }: Means,
  misses: PromptOutcome[],
): WaysIn {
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
  note: 'usual' | 'notEnrolled' | 'lockedOut' | 'passcodeOnly' | 'noPasscode';
  movable: boolean;
}

/** The lock's switch in Settings. A device that cannot use the lock has none, unless it is already on. */
export function lockSwitch(
  on: boolean,
  { biometrics, hasPasscode }: Means,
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
  const note = biometrics === 'lockedOut' ? 'lockedOut' : 'notEnrolled';
  return { note, movable: false };
}

import type {
  BiometricState,
  NetworkKind,
  Presence,
  PromptOutcome,
} from '../../src/types/device';
import type { TransportFailureCode } from '../../src/types/transport';

/** The state that a stand-in device is in. */
export interface Conditions {
  network: NetworkKind;
  /** Requests get through although `network` says `none`. */
  networkMisreported?: boolean;
  presence: Presence;
  biometrics: BiometricState;
  hasPasscode: boolean;
  /** How prompts end. With `wait`, one stays up until `answerPrompt`. */
  promptOutcome: PromptOutcome | 'wait';
  /** No transaction can be committed. */
  diskFull: boolean;
  /** Every keychain call fails. */
  keychainBroken: boolean;
  /** Every request ends like this: for failures that only a phone or a name server can cause. */
  transportFailure?: TransportFailureCode;
}

export const USUAL_CONDITIONS: Conditions = {
  network: 'other',
  presence: 'active',
  biometrics: 'ready',
  hasPasscode: true,
  promptOutcome: 'passed',
  diskFull: false,
  keychainBroken: false,
};

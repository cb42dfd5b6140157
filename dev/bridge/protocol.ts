import type { ConnectionWithSecrets } from '../../src/types/connection';
import type { Transport } from '../../src/types/transport';
import type { KeychainItems } from '../device/keychain';

export const BRIDGE_PATH = '/bridge';

/** What the dev panel asks about the stand-in servers. */
export interface Stage {
  describe(): {
    scenarios: string[];
    scenario: string;
    setup: ConnectionWithSecrets;
  };
  play(scenario: string): void;
}

/** What the dev server does for the preview's page. */
export interface BridgeCalls extends Transport, Stage {
  loadKeychain(profile: string): KeychainItems;
  keepKeychain(profile: string, items: KeychainItems): void;
}

export interface Question {
  serial: number;
  name: keyof BridgeCalls;
  args: unknown[];
}

export interface Answer {
  serial: number;
  result?: unknown;
  error?: string;
}

/** A device for the preview and for tests: what the app is handed, and the controls behind it. */
import type { SqlJsStatic } from 'sql.js';
import type { DeviceServices, Settable } from '../../src/types/device';
import type { Transport } from '../../src/types/transport';
import { watched } from '../../src/utils/watched';
import { createBiometrics } from './biometrics';
import { type Conditions, USUAL_CONDITIONS } from './conditions';
import { createDatabaseFile, type Disk } from './databaseFile';
import { createKeychain, type KeychainVault } from './keychain';

/** What differs between Node and the browser. */
interface Platform {
  sqlite: SqlJsStatic;
  transport: Transport;
  disk?: Disk;
  vault?: KeychainVault;
  /** The time that a biometric prompt stays up. */
  glance?(): Promise<unknown>;
  copyText?(text: string): void;
}

export type DeviceControls = ReturnType<typeof createStandInDevice>['controls'];

export function createStandInDevice(platform: Platform) {
  const conditions = watched(USUAL_CONDITIONS);
  const now = conditions.current;
  const set = (changes: Partial<Conditions>) =>
    conditions.set({ ...now(), ...changes });

  function follow<Name extends keyof Conditions>(
    name: Name,
  ): Settable<Conditions[Name]> {
    const part = watched(now()[name]);
    conditions.subscribe(() => part.set(now()[name]));
    return part;
  }

  const database = createDatabaseFile(
    platform.sqlite,
    () => now().diskFull,
    platform.disk,
  );
  const secrets = createKeychain(() => now().keychainBroken, platform.vault);
  const { biometrics, prompts, answerPrompt } = createBiometrics(
    now,
    set,
    platform.glance,
  );
  const observed = {
    clipboard: '',
    hiddenInSwitcher: false,
    appearance: 'system',
    systemSettingsOpened: 0,
    errorLog: [] as string[],
    prompts,
    /** `GET https://…` for every request that the app made, to any host. */
    requests: [] as string[],
  };
  let skippedMs = 0;

  const device: DeviceServices = {
    transport: {
      ...platform.transport,
      async request(request) {
        observed.requests.push(`${request.method} ${request.url}`);
        const { network, networkMisreported, transportFailure } = now();
        const failure =
          network === 'none' && !networkMisreported
            ? 'unreachable'
            : transportFailure;
        return failure ? { failure } : platform.transport.request(request);
      },
    },
    keychain: secrets.keychain,
    databaseFile: database.file,
    biometrics,
    network: follow('network'),
    presence: follow('presence'),
    uptimeMs: () => performance.now() + skippedMs,
    hideInSwitcher(hidden) {
      observed.hiddenInSwitcher = hidden;
    },
    setAppearance(appearance) {
      observed.appearance = appearance;
    },
    copyText(text) {
      observed.clipboard = text;
      platform.copyText?.(text);
      return true;
    },
    logError(trace) {
      observed.errorLog.push(trace);
    },
    openSystemSettings() {
      observed.systemSettingsOpened += 1;
    },
  };

  function advanceUptime(ms: number) {
    skippedMs += ms;
  }

  const controls = {
    /** `set({ network: 'none' })`. conditions.ts has the rest. */
    set,
    conditions: now,
    answerPrompt,
    advanceUptime,
    /** Goes to the background, and comes back that much later. */
    leaveFor(ms: number) {
      set({ presence: 'inactive' });
      set({ presence: 'background' });
      advanceUptime(ms);
      set({ presence: 'active' });
    },
    /** What the app has asked of the device since it was made. */
    observed: () => observed,
    /** Runs SQL on the app's database, and gives each row as a list. The app is not told. */
    sql: database.run,
    databaseBytes: database.bytes,
    openConnections: database.openConnections,
    replaceDatabase: database.replace,
    keychainItems: secrets.items,
    replaceKeychain: secrets.replace,
    /** What the end of the app's process does: requests stop and the database is closed. */
    kill() {
      platform.transport.reset();
      database.closeAll();
    },
  };

  return { device, controls, onChange: conditions.subscribe };
}

import type { Appearance } from './preferences';
import type { Transport } from './transport';

export interface Keychain {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every item of this app, including those that an earlier install left. */
  clear(): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement that returns no rows. */
  execute(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs one statement and gives each row as a list of column values. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The app's one SQLite file. */
export interface DatabaseFile {
  /** Creates the file if there is none, in a place that is kept out of backups. */
  open(): Promise<SqlConnection>;
  /** Deletes the closed file and its journals, even if it cannot be opened or is already gone. */
  erase(): Promise<void>;
}

/** A value of the device that changes by itself. */
export interface Watched<T> {
  current(): T;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (value: T) => void): () => void;
}

export interface Settable<T> extends Watched<T> {
  set(value: T): void;
}

/** `none` means no network at all. A LAN or VPN without internet is `other`. */
export type NetworkKind = 'none' | 'cellular' | 'other';

/** `inactive` is on screen but covered: by the app switcher, or by a prompt of the system's. */
export type Presence = 'active' | 'inactive' | 'background';

export type BiometricState =
  | 'ready'
  | 'notEnrolled'
  | 'lockedOut'
  /** The user has not let the app use Face ID. */
  | 'refused'
  | 'unsupported';

/** A prompt that was dismissed counts as `failed`. */
export type PromptOutcome = 'passed' | 'failed' | 'lockedOut';

export interface Biometrics {
  state(): Promise<BiometricState>;
  hasPasscode(): Promise<boolean>;
  prompt(options: {
    title: string;
    cancelLabel: string;
    allowPasscode: boolean;
  }): Promise<PromptOutcome>;
}

/** Everything that the app needs from the device that it runs on. */
export interface DeviceServices {
  transport: Transport;
  keychain: Keychain;
  databaseFile: DatabaseFile;
  biometrics: Biometrics;
  /** The system can go on reporting `none` after a network is back, so a reply corrects it. */
  network: Settable<NetworkKind>;
  presence: Watched<Presence>;
  /** Milliseconds on a clock that counts sleep and that the user cannot set. */
  uptimeMs(): number;
  /** Whether the app switcher's picture of the app is blank. */
  hideInSwitcher(hidden: boolean): void;
  /** Makes the system's bars follow the app's appearance. */
  setAppearance(appearance: Appearance): void;
  /** False if the text is more than the clipboard takes. */
  copyText(text: string): boolean;
  openSystemSettings(): void;
  /** Writes to the system log, which stays on the device. */
  logError(trace: string): void;
}

import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What the lock and the database need from the platform and no library of ours offers. */
export interface Spec extends TurboModule {
  uptimeMs(): number;
  hideInSwitcher(hidden: boolean): void;
  /** Gives the absolute path of a directory that backups and device transfer leave out. */
  makeDatabaseDirectory(): Promise<string>;
  /** Also succeeds if there is no such directory. */
  eraseDatabaseDirectory(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BartizanPrivacy');

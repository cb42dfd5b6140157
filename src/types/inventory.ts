export interface SystemFacts {
  name?: string;
  version?: string;
  codename?: string;
  build?: string;
  kernel?: string;
  architecture?: string;
  hostname?: string;
}

export interface HardwareFacts {
  processor?: string;
  cores?: number;
  megahertz?: number;
  memoryKib?: number;
  freeMemoryKib?: number;
  boardSerial?: string;
}

export interface InstalledPackage {
  name?: string;
  version?: string;
  architecture?: string;
  format?: string;
  location?: string;
}

export interface SocketAddress {
  ip?: string;
  port?: number;
}

export interface OpenPort {
  protocol?: string;
  local: SocketAddress;
  /** Absent unless something is connected. */
  remote?: SocketAddress;
  state?: string;
  process?: string;
  pid?: number;
}

export interface RunningProcess {
  name?: string;
  pid?: number;
  user?: string;
  command?: string;
}

export interface InventoryItems {
  os: SystemFacts;
  hardware: HardwareFacts;
  packages: InstalledPackage;
  ports: OpenPort;
  processes: RunningProcess;
}

export type InventoryKind = keyof InventoryItems;

/** One part of a host's last scan. A host that has not been scanned has no items. */
export interface Inventory<Kind extends InventoryKind = InventoryKind> {
  kind: Kind;
  items: InventoryItems[Kind][];
  /** The time of the last scan, which only the OS part can have. */
  scannedAt?: number;
  /** When a row was last added or changed. */
  changedAt?: number;
}

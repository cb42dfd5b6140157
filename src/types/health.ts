export interface Daemon {
  name: string;
  state:
    | 'running'
    | 'stopped'
    | 'failed'
    | 'starting'
    | 'restarting'
    /** It runs, but cannot do its work. That can last. */
    | 'notReady'
    | 'unknown';
  /** A healthy manager may have this one stopped. */
  optional: boolean;
  /** Why it is not ready, in the manager's own words. */
  reason?: string;
  /** While it runs, the manager is one of several nodes that hosts are known to report to. */
  joinsNodes?: boolean;
  /** There may be other nodes behind it, and nothing would show that one is missing. */
  hidesNodes?: boolean;
}

export interface ClusterNodes {
  listed: number;
  /** Nodes that have left the cluster, each with the hosts that reported to it in the last day. */
  missing: { name: string; hosts: number }[];
  /** Some node that hosts report to could not be looked up, as when the account may not read it. */
  unchecked: boolean;
}

export interface IndexerHealth {
  status: 'green' | 'yellow' | 'red';
  dataNodes: number;
}

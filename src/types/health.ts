export interface Daemon {
  name: string;
  state:
    | 'running'
    | 'stopped'
    | 'failed'
    | 'starting'
    | 'restarting'
    | 'unknown';
  /** A healthy manager may have this one stopped. */
  optional: boolean;
}

export interface IndexerHealth {
  status: 'green' | 'yellow' | 'red';
  dataNodes: number;
}

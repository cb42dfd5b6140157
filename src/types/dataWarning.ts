export interface BrokenIndex {
  index: string;
  cause: 'unassigned' | 'noTemplate' | 'closed' | 'blocked';
}

/** A reason to doubt an answer. A read that must be exact fails with it, and any other passes it on. */
export type DataWarning =
  /** `others` counts further indices with the same cause. */
  | ({ kind: 'brokenIndex'; others: number } & BrokenIndex)
  /** Documents in the alert indices that lack Wazuh's fields. They are in no count or list. */
  | { kind: 'foreignFormat'; count?: number }
  /** The answer covers several managers' data, because it is not known which is this one's. */
  | { kind: 'severalClusters'; names: string[] }
  /** Agents that are too old for this manager to collect their inventory and vulnerabilities. Zero means that it could not be asked. */
  | { kind: 'unscannedAgents'; count: number };

export interface Warned {
  warnings?: DataWarning[];
}

export type AgentStatus =
  | 'active'
  | 'disconnected'
  | 'pending'
  | 'never_connected';

/** The manager itself is not counted. */
export type AgentCounts = Record<AgentStatus | 'total', number>;

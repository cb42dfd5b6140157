/** What the manager account may do. */
export interface ManagerAccess {
  agents: 'all' | 'some' | 'none';
  /** The groups that it may read, when it is limited to named ones. */
  groups: string[];
  inventory: boolean;
  health: boolean;
  canWrite: boolean;
}

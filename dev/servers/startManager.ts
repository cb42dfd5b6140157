import { type AgentSketch, CURRENT_VERSION } from '../environment/agent';
import { listFleet, seedFleet } from '../environment/fleet';
import { createManagerStandIn } from './manager';
import { type ServerOptions, startServer } from './server';

export interface FleetOptions {
  /** How many agents to seed, not counting agent 000. 48 by default. */
  fleetSize?: number;
  /** Exactly these agents, in place of a seeded fleet. */
  agents?: AgentSketch[];
  version?: string;
  seed?: number;
}

export const fleetFor = ({ agents, fleetSize, version, seed }: FleetOptions) =>
  agents
    ? listFleet(agents, { version })
    : seedFleet({ size: fleetSize, version, seed });

/** The stand-in manager alone. `startStandIns` shows how to use it. */
export async function startManager(options: FleetOptions & ServerOptions = {}) {
  const { handle, ...controls } = createManagerStandIn({
    version: options.version ?? CURRENT_VERSION,
    agents: fleetFor(options),
  });
  return { ...(await startServer(handle, options)), ...controls };
}

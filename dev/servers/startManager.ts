import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { type AgentSketch, CURRENT_VERSION } from '../environment/agent';
import { listFleet, seedFleet } from '../environment/fleet';
import type { StandInHandler } from './exchange';
import { createManagerStandIn } from './manager';
import { type ServerOptions, startServer } from './server';

export interface FleetOptions {
  /** How many agents to seed, not counting agent 000. 48 by default. */
  fleetSize?: number;
  /** Exactly these agents, in place of a seeded fleet. */
  agents?: AgentSketch[];
  version?: string;
  seed?: number;
  /** A node of the seeded fleet whose hosts have been silent for eight minutes. */
  deadNode?: string;
}

export const fleetFor = ({
  agents,
  fleetSize,
  version,
  seed,
  deadNode,
}: FleetOptions) =>
  agents
    ? listFleet(agents, { version })
    : seedFleet({ size: fleetSize, version, seed, deadNode });

/** The stand-in manager alone. `startStandIns` shows how to use it. */
export async function startManager(options: FleetOptions & ServerOptions = {}) {
  const { handle, ...controls } = createManagerStandIn({
    version: options.version ?? CURRENT_VERSION,
    agents: fleetFor(options),
  });
  // One process serves all of a real manager's reads, so parallel requests wait for each other.
  const worker = new Mutex();
  const inTurn: StandInHandler = request =>
    worker.runExclusive(async () => {
      if (controls.state.readMs > 0) {
        await sleep(controls.state.readMs);
      }
      return handle(request);
    });
  return { ...(await startServer(inTurn, options)), ...controls };
}

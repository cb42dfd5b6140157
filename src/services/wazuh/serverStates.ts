import { serverDownBy } from '../../rules/failures';
import type { ServerFailures } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import { failureOf } from '../../utils/failure';
import { watched } from '../../utils/watched';

/** One state for each server, taken from whichever request last showed it. */
export function createServerStates() {
  const failures = watched<ServerFailures>({});
  const answers = { manager: 0, indexer: 0 };

  return {
    failures,
    answered(endpoint: EndpointName) {
      answers[endpoint] += 1;
      if (failures.current()[endpoint]) {
        failures.set({ ...failures.current(), [endpoint]: undefined });
      }
    },
    /** Records the failure of `work` as its server's state, unless that server has answered meanwhile. */
    async watch<T>(work: () => Promise<T>): Promise<T> {
      const before = { ...answers };
      try {
        return await work();
      } catch (error) {
        const failure = failureOf(error);
        const server = serverDownBy(failure);
        if (server && answers[server] === before[server]) {
          failures.set({ ...failures.current(), [server]: failure });
        }
        throw error;
      }
    },
  };
}

import type { Connection } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';

/** The id of the part of the form to keep in view after Test: the first error, or else where the test has got to. */
export function resultToShow(
  { manager, indexer }: Partial<Connection<TestReport>>,
  invalid: Partial<Record<EndpointName, unknown>>,
): string | undefined {
  const byUrgency: [string, unknown][] = [
    ['manager invalid', invalid.manager],
    ['manager result', manager?.failure],
    ['indexer result', indexer?.failure],
    // An indexer not filled in yet must not pull the user away before the manager's result is in.
    ['manager result', manager?.running],
    ['indexer invalid', invalid.indexer],
    ['manager result', manager?.notes.length],
    ['indexer result', indexer],
    ['manager result', manager],
  ];
  return byUrgency.find(([, holds]) => holds)?.[0];
}

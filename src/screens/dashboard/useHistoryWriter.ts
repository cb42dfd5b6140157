import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/query/useApp';
import {
  recordAgents,
  recordAlerts,
  type Recorder,
  recordVulnerabilities,
} from '../../services/workflows/history';
import type { Failure } from '../../types/failure';
import { failureOf } from '../../utils/failure';
import type { Tile, Tiles } from './useTiles';

function useRecorder<T>(
  record: Recorder<T>,
  { data, fetchedAt: at, warnings, fetching }: Tile<T>,
): Failure | undefined {
  const value = fetching || warnings?.length ? undefined : data;
  const runtime = useRuntime();
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => {
    if (value === undefined || at === undefined) {
      return undefined;
    }
    const job = new AbortController();
    record(runtime, { value, at }, job.signal)
      .then(() => undefined, failureOf)
      .then(outcome => job.signal.aborted || setFailure(outcome));
    return () => job.abort();
  }, [record, runtime, value, at]);

  return failure;
}

/** Adds to the day's history as each tile arrives. Gives the reason if any could not be saved. */
export function useHistoryWriter(tiles: Tiles): Failure | undefined {
  return [
    useRecorder(recordAgents, tiles.agents),
    useRecorder(recordAlerts, tiles.alerts),
    useRecorder(recordVulnerabilities, tiles.vulnerabilities),
  ].find(Boolean);
}

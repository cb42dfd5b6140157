import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/query/useApp';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { sameOrigin } from '../../rules/connection/address';
import { partsOf } from '../../rules/connection/endpoint';
import { changeBetween } from '../../rules/connection/saving';
import { testConnection } from '../../services/workflows/connection/testConnection';
import type {
  Connection,
  ConnectionWithSecrets,
  Endpoint,
  ManagerSession,
} from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';
import type { Saved } from './draft';

interface Run {
  tested: Endpoint;
  report: TestReport;
  session(): ManagerSession;
}

/** Runs tests, and gives the reports of those that were made with the values now in `setup`. */
export function useConnectionTest(setup: ConnectionWithSecrets, saved: Saved) {
  const runtime = useRuntime();
  const [runs, setRuns] = useState<Partial<Connection<Run>>>({});
  const [stops] = useState(() => new Map<EndpointName, AbortController>());
  useEffect(() => () => stops.forEach(stop => stop.abort()), [stops]);

  function start(values: ConnectionWithSecrets, names: EndpointName[]) {
    const savedVersion = sameOrigin(values.manager.url, saved?.manager.url)
      ? runtime.clients.version.current()
      : undefined;
    const { run, session } = testConnection(runtime, values, {
      version: managerSession()?.version ?? savedVersion,
      saved,
    });
    for (const [name, tested] of partsOf(values).filter(([each]) =>
      names.includes(each),
    )) {
      const stop = new AbortController();
      stops.get(name)?.abort();
      stops.set(name, stop);
      run(
        name,
        report =>
          stop.signal.aborted ||
          setRuns(all => ({ ...all, [name]: { tested, report, session } })),
        stop.signal,
      );
    }
  }

  const reports: Partial<Connection<TestReport>> = {};
  const outdated: EndpointName[] = [];
  for (const [name, { tested, report }] of partsOf(runs)) {
    const endpoint = setup[name];
    if (endpoint && changeBetween(tested, endpoint) === 'none') {
      reports[name] = report;
    } else if (report.running) {
      outdated.push(name);
    }
  }
  // A test must not go on to send a login under values that the user has taken back.
  useOnBecomeTrue(outdated.length > 0, () =>
    outdated.forEach(name => {
      stops.get(name)?.abort();
      setRuns(all => ({ ...all, [name]: undefined }));
    }),
  );

  const whose = (holds: (report: TestReport) => unknown) =>
    partsOf(reports).flatMap(([name, report]) => (holds(report) ? [name] : []));
  const passed = whose(({ running, failure }) => !running && !failure);
  const managerSession = () =>
    passed.includes('manager') ? runs.manager?.session() : undefined;

  return {
    start,
    reports,
    whose,
    passed,
    /** The session of a passing manager test, which saves the app a login. */
    session: managerSession,
  };
}

import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRuntime, useStoreState } from '../../hooks/query/useApp';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { addressOf, sameOrigin } from '../../rules/connection/address';
import { ENDPOINTS, partsOf } from '../../rules/connection/endpoint';
import type { ServerFailures } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import {
  connectionOf,
  type Draft,
  draftOf,
  pinsFor,
  type Saved,
} from './draft';
import { useConnectionTest } from './useConnectionTest';
import type { FormScroll } from './useFormScroll';
import { useServerOptions } from './useServerOptions';

export type ConnectionEditor = ReturnType<typeof useConnectionForm>;

/** The form's values and the way from them to a test: valid fields first, then the http warning. */
export function useConnectionForm(
  saved: Saved,
  addIndexer: boolean,
  scroll: FormScroll,
) {
  const { clients } = useRuntime();
  const form = useForm<Draft>({ defaultValues: draftOf(saved, addIndexer) });
  const setup = connectionOf(form.watch(), saved);
  const tests = useConnectionTest(setup, saved);
  const options = useServerOptions(form, saved);
  const [testCount, setTestCount] = useState(0);
  const [atOpening, setAtOpening] = useState<ServerFailures>(() => ({
    manager: clients.failureAt('manager'),
    indexer: clients.failureAt('indexer'),
  }));
  const reasonOf = (name: EndpointName) =>
    sameOrigin(setup[name]?.url ?? '', saved?.[name]?.url)
      ? atOpening[name]
      : undefined;
  const [warnedOf] = useState(
    () => new Set(partsOf(saved).map(([, { url }]) => addressOf(url)?.origin)),
  );
  const [warning, setWarning] = useState<{
    origins: string[];
    names: readonly EndpointName[];
  }>();

  async function test(names: readonly EndpointName[] = ENDPOINTS) {
    Keyboard.dismiss();
    const values = connectionOf(form.getValues(), saved);
    const valid: EndpointName[] = [];
    for (const name of names) {
      if (values[name] && (await form.trigger(name))) {
        valid.push(name);
      }
    }
    const origins = valid
      .flatMap(name => addressOf(values[name]?.url ?? '') ?? [])
      .filter(({ encrypted, origin }) => !encrypted && !warnedOf.has(origin))
      .map(({ origin }) => origin);

    setWarning(origins.length > 0 ? { origins, names } : undefined);
    setTestCount(count => count + 1);
    scroll.followResult(true);
    if (origins.length === 0) {
      for (const name of valid) {
        options.bind(name);
        setAtOpening(all => ({ ...all, [name]: undefined }));
      }
      tests.start(values, valid);
    }
  }

  /** The indexer's data is judged by the manager's version, so a manager that now answers can change that verdict. */
  function testAfterTrust(name: EndpointName) {
    const indexerSignedIn = tests.reports.indexer?.passedSteps.some(
      ({ step }) => step === 'signIn',
    );
    test(indexerSignedIn ? [name, 'indexer'] : [name]);
  }

  // An edit takes a result away, and the form must not jump to the next one.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => scroll.followResult(false),
      }),
    [form, scroll],
  );

  function setPins(name: EndpointName, fingerprints: string[]) {
    const { url, pins } = form.getValues(name);
    const others = pins.filter(({ origin }) => !sameOrigin(url, origin));
    form.setValue(`${name}.pins`, [...others, ...pinsFor(url, fingerprints)], {
      shouldDirty: true,
    });
  }

  // The user fixes both of these failures outside the app, so the test runs again on return.
  const back = useStoreState(
    ({ status }) =>
      status.presence === 'active' &&
      !status.paused &&
      status.network !== 'none',
  );
  useOnBecomeTrue(back, () => {
    const waiting = tests.whose(
      ({ failure }) =>
        failure?.kind === 'localNetworkDenied' || failure?.kind === 'offline',
    );
    if (waiting.length > 0) {
      test(waiting);
    }
  });

  return {
    form,
    setup,
    tests,
    options,
    /** What was wrong with each saved server when setup opened, until it is tested or its address changes. */
    reasons: { manager: reasonOf('manager'), indexer: reasonOf('indexer') },
    testCount,
    test,
    testAfterTrust,
    setPins,
    plainWarning: warning && {
      origins: warning.origins,
      decline: () => setWarning(undefined),
      accept() {
        warning.origins.forEach(origin => warnedOf.add(origin));
        test(warning.names);
      },
    },
  };
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStoreState } from '../../hooks/query/useApp';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { addressOf, sameOrigin } from '../../rules/connection/address';
import { ENDPOINTS, partsOf } from '../../rules/connection/endpoint';
import type { EndpointName } from '../../types/transport';
import {
  connectionOf,
  type Draft,
  draftOf,
  pinsFor,
  type Saved,
} from './draft';
import { useConnectionTest } from './useConnectionTest';

/** The form's values and the way from them to a test: valid fields first, then the http warning. */
export function useConnectionForm(saved: Saved, addIndexer: boolean) {
  const form = useForm<Draft>({ defaultValues: draftOf(saved, addIndexer) });
  const setup = connectionOf(form.watch(), saved);
  const tests = useConnectionTest(setup);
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
      // An indexer not filled in yet must not pull the user away from the manager's result.
      if (
        values[name] &&
        (await form.trigger(name, { shouldFocus: name === 'manager' }))
      ) {
        valid.push(name);
      }
    }
    const origins = valid
      .flatMap(name => addressOf(values[name]?.url ?? '') ?? [])
      .filter(({ encrypted, origin }) => !encrypted && !warnedOf.has(origin))
      .map(({ origin }) => origin);

    setWarning(origins.length > 0 ? { origins, names } : undefined);
    if (origins.length === 0) {
      tests.start(values, valid);
    }
  }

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
    test,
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

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FailurePanel from '../../components/query/FailurePanel';
import Page from '../../components/ui/Page';
import { useSnack } from '../../contexts/SnackContext';
import { useRuntime } from '../../hooks/query/useApp';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { partsOf } from '../../rules/connection/endpoint';
import { loadConnection } from '../../services/workflows/connection/load';
import type { Failure } from '../../types/failure';
import type { RootParams } from '../../types/routes';
import { failureOf } from '../../utils/failure';
import ConnectionForm from './ConnectionForm';
import type { Saved } from './draft';

/** Onboarding, and later the editing of the saved connection. */
const ConnectionScreen: React.FC<
  NativeStackScreenProps<RootParams, 'Onboarding' | 'Connection'>
> = ({ route, navigation }) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const snack = useSnack();
  const editing = route.name === 'Connection';

  // Read here and not through the store, because it holds secrets.
  const [loaded, setLoaded] = useState<{ saved?: Saved; failure?: Failure }>();
  useOnBecomeTrue(!loaded, () =>
    loadConnection(runtime).then(
      saved => setLoaded({ saved }),
      error => setLoaded({ failure: failureOf(error) }),
    ),
  );

  function leaveSaved({ otherServers }: { otherServers: boolean }) {
    snack({ text: t('connection.saved') });
    if (otherServers) {
      // New tabs, so that no open detail, filter or selection is carried over.
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    } else {
      navigation.goBack();
    }
  }

  const { addIndexer = false, endpoint } = route.params ?? {};
  const [withoutLogin] =
    partsOf(loaded?.saved).find(([, { password }]) => password === undefined) ??
    [];

  return (
    <Page
      narrow
      title={t(editing ? 'connection.title' : 'connection.firstTitle')}
      subtitle={t('connection.subtitle')}
      onBack={editing ? navigation.goBack : undefined}
    >
      {loaded?.failure && (
        <FailurePanel
          failure={loaded.failure}
          onRetry={() => setLoaded(undefined)}
        />
      )}
      {loaded && !loaded.failure && (
        <ConnectionForm
          saved={loaded.saved}
          addIndexer={addIndexer}
          startAt={addIndexer ? 'indexer' : endpoint ?? withoutLogin}
          onSaved={editing ? leaveSaved : undefined}
        />
      )}
    </Page>
  );
};

export default ConnectionScreen;

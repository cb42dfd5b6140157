import React, { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Dialog from '../../components/ui/Dialog';
import { useCopy } from '../../hooks/ui/useCopy';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { ENDPOINTS } from '../../rules/connection/endpoint';
import { blockingSave, hasMoved } from '../../rules/connection/saving';
import {
  mayMixInstalls,
  saveConnection,
} from '../../services/workflows/connection/save';
import { space } from '../../styles/tokens';
import type { EndpointName } from '../../types/transport';
import { diagnostics } from './diagnostics';
import DiscardGuard from './DiscardGuard';
import type { Saved } from './draft';
import EndpointCard from './EndpointCard';
import FormFooter from './FormFooter';
import { resultToShow } from './resultToShow';
import { useConnectionForm } from './useConnectionForm';
import {
  FormScrollContext,
  useFormScroll,
  useResultInView,
} from './useFormScroll';

interface ConnectionFormProps {
  saved: Saved;
  addIndexer: boolean;
  /** The endpoint to show first. */
  startAt?: EndpointName;
  /** Absent in Onboarding, which the navigator replaces once there is a connection. */
  onSaved?(outcome: { otherServers: boolean }): void;
}

const ConnectionForm: React.FC<ConnectionFormProps> = ({
  saved,
  addIndexer,
  startAt,
  onSaved,
}) => {
  const { t } = useTranslation();
  const run = useWorkflow();
  const copy = useCopy();
  const scroll = useFormScroll();
  const editor = useConnectionForm(saved, addIndexer, scroll);
  const { form, setup, tests, testCount, reasons, plainWarning } = editor;
  const { isDirty, errors } = form.formState;

  const [stage, setStage] = useState<
    'editing' | 'asking' | 'saving' | 'saved' | 'erased'
  >('editing');
  useOnBecomeTrue(stage === 'saved' || stage === 'erased', () =>
    onSaved?.({ otherServers: stage === 'erased' || hasMoved(setup, saved) }),
  );
  useResultInView(
    scroll,
    testCount > 0 ? resultToShow(tests.reports, errors) : startAt,
    JSON.stringify([testCount, tests.reports, reasons]),
  );

  async function save(install?: 'same' | 'different') {
    setStage('saving');
    const done = await run(async runtime => {
      if (!install && (await mayMixInstalls(runtime, setup))) {
        return setStage('asking');
      }
      await saveConnection(runtime, setup, tests.session(), install);
      setStage(install === 'different' ? 'erased' : 'saved');
    });
    if (!done) {
      setStage('editing');
    }
  }

  const blockers = blockingSave(setup, saved, tests.passed);
  function whyNotSave() {
    const failed = blockers.find(
      name => tests.reports[name]?.failure || errors[name],
    );
    if (failed) {
      return t(`connection.${failed}.blocksSave`);
    }
    const testing = blockers.every(name => tests.reports[name]);
    return t(`connection.saveNeeds.${testing ? 'wait' : 'test'}`);
  }

  return (
    <FormProvider {...form}>
      <FormScrollContext value={scroll}>
        <Column {...scroll.column}>
          <View ref={scroll.content} collapsable={false} style={styles.cards}>
            {ENDPOINTS.map(name => (
              <EndpointCard
                key={name}
                name={name}
                saved={saved?.[name]}
                editor={editor}
              />
            ))}
          </View>
          {tests.whose(() => true).length > 0 && (
            <Button
              look="bare"
              glyph="content-copy"
              label={t('connection.diagnostics.copy')}
              onPress={() =>
                copy(
                  diagnostics(t, Platform.OS, setup, tests.reports),
                  t('connection.diagnostics.copied'),
                )
              }
            />
          )}
        </Column>
      </FormScrollContext>
      <FormFooter
        hint={blockers.length > 0 ? whyNotSave() : undefined}
        canSave={blockers.length === 0}
        saving={stage !== 'editing'}
        onTest={() => editor.test()}
        onSave={() => save()}
      />
      {plainWarning && (
        <Dialog
          title={t('connection.plainWarning.title')}
          body={t('connection.plainWarning.body', {
            origins: plainWarning.origins.join(', '),
          })}
          confirm={{
            label: t('connection.plainWarning.confirm'),
            tone: 'danger',
            onPress: plainWarning.accept,
          }}
          onCancel={plainWarning.decline}
        />
      )}
      {stage === 'asking' && (
        <Dialog
          title={t('connection.install.title')}
          body={t('connection.install.body')}
          confirm={{
            label: t('connection.install.same'),
            onPress: () => save('same'),
          }}
          alternative={{
            label: t('connection.install.different'),
            tone: 'danger',
            onPress: () => save('different'),
          }}
          onCancel={() => setStage('editing')}
        />
      )}
      {onSaved && <DiscardGuard unsaved={isDirty && stage === 'editing'} />}
    </FormProvider>
  );
};

const styles = StyleSheet.create({ cards: { gap: space(3) } });

export default ConnectionForm;

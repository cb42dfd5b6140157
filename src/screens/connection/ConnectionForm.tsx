import React, { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Dialog from '../../components/ui/Dialog';
import { useCopy } from '../../hooks/ui/useCopy';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { ENDPOINTS } from '../../rules/connection/endpoint';
import { blockingSave } from '../../rules/connection/saving';
import { saveConnection } from '../../services/workflows/connection/save';
import { diagnostics } from './diagnostics';
import DiscardGuard from './DiscardGuard';
import type { Saved } from './draft';
import EndpointFields from './EndpointFields';
import FormFooter from './FormFooter';
import IndexerSkip from './IndexerSkip';
import SetupReason from './SetupReason';
import TestSteps from './TestSteps';
import { useConnectionForm } from './useConnectionForm';
import { useScrollToResults } from './useScrollToResults';

interface ConnectionFormProps {
  saved: Saved;
  addIndexer: boolean;
  /** Absent in Onboarding, which the navigator replaces once there is a connection. */
  onSaved?(): void;
}

const ConnectionForm: React.FC<ConnectionFormProps> = ({
  saved,
  addIndexer,
  onSaved,
}) => {
  const { t } = useTranslation();
  const run = useWorkflow();
  const copy = useCopy();
  const { form, setup, tests, test, setPins, plainWarning } = useConnectionForm(
    saved,
    addIndexer,
  );
  const [stage, setStage] = useState<'editing' | 'saving' | 'saved'>('editing');
  useOnBecomeTrue(stage === 'saved', () => onSaved?.());

  const tested = tests.whose(() => true).length > 0;
  const testing = tests.whose(({ running }) => running).length > 0;
  const [blocker] = blockingSave(setup, saved, tests.passed);
  const { isDirty } = form.formState;

  const reveal = useScrollToResults(tests.reports, addIndexer);

  async function save() {
    setStage('saving');
    setStage(
      (await run(runtime => saveConnection(runtime, setup, tests.session())))
        ? 'saved'
        : 'editing',
    );
  }

  return (
    <FormProvider {...form}>
      <Column ref={reveal.scroller}>
        {!tested && <SetupReason saved={saved} />}
        {ENDPOINTS.map(name => {
          const endpoint = setup[name];
          const report = tests.reports[name];
          return (
            <Card
              key={name}
              title={t(`connection.${name}.title`)}
              ref={reveal.cards[name]}
            >
              {endpoint && (
                <EndpointFields
                  name={name}
                  saved={saved?.[name]}
                  pins={endpoint.pins}
                  onPins={pins => setPins(name, pins)}
                />
              )}
              {endpoint && report && (
                <TestSteps
                  name={name}
                  endpoint={endpoint}
                  report={report}
                  onTrust={pins => {
                    setPins(name, pins);
                    test([name]);
                  }}
                />
              )}
              {name === 'indexer' && (
                <IndexerSkip hasSaved={saved?.indexer !== undefined} />
              )}
            </Card>
          );
        })}
        {tested && (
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
      <FormFooter
        hint={
          blocker && tested && !testing
            ? t(`connection.${blocker}.blocksSave`)
            : undefined
        }
        canSave={!blocker}
        testing={testing}
        saving={stage !== 'editing'}
        onTest={() => test()}
        onSave={save}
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
      {onSaved && <DiscardGuard unsaved={isDirty && stage === 'editing'} />}
    </FormProvider>
  );
};

export default ConnectionForm;

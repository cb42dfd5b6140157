import React from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type { EndpointName } from '../../types/transport';
import EndpointFields from './EndpointFields';
import FailureLine from './FailureLine';
import IndexerSkip from './IndexerSkip';
import ScrollTarget from './ScrollTarget';
import TestSteps from './TestSteps';
import type { ConnectionEditor } from './useConnectionForm';

interface EndpointCardProps {
  name: EndpointName;
  saved?: SavedEndpoint;
  editor: ConnectionEditor;
}

/** One server: what was wrong with it when setup opened, its fields, and its test. */
const EndpointCard: React.FC<EndpointCardProps> = ({ name, saved, editor }) => {
  const { t } = useTranslation();
  const { setup, tests, options, reasons } = editor;
  const [endpoint, report, reason] = [
    setup[name],
    tests.reports[name],
    reasons[name],
  ];

  function trust(pins: string[]) {
    editor.setPins(name, pins);
    editor.testAfterTrust(name);
  }

  return (
    <ScrollTarget ids={[name]}>
      <Card title={t(`connection.${name}.title`)}>
        {endpoint && saved && saved.password === undefined && (
          <Notice
            tone="caution"
            glyph="key-alert-outline"
            title={t('connection.secretsMissing.title')}
            body={t('connection.secretsMissing.body')}
          />
        )}
        {endpoint && reason && (
          <FailureLine
            failure={reason}
            endpoint={endpoint}
            lead={
              reason.kind === 'credentialsRejected'
                ? t(`connection.${name}.rejected`)
                : undefined
            }
            onTrust={trust}
          />
        )}
        {endpoint && (
          <EndpointFields
            name={name}
            saved={saved}
            endpoint={endpoint}
            failure={report?.failure ?? reason}
            optionsLeftBehind={options.leftBehind(name, endpoint.url)}
            onMove={next => options.moveTo(name, next)}
            onPins={pins => editor.setPins(name, pins)}
          />
        )}
        {endpoint && report && (
          <TestSteps
            name={name}
            endpoint={endpoint}
            report={report}
            onTrust={trust}
          />
        )}
        {name === 'indexer' && !tests.passed.includes(name) && (
          <IndexerSkip hasSaved={saved !== undefined} />
        )}
      </Card>
    </ScrollTarget>
  );
};

export default EndpointCard;

import React from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/ui/Notice';
import { useStoreState } from '../../hooks/query/useApp';
import { isComplete } from '../../services/workflows/connection/load';
import type { Saved } from './draft';

/** Says why the app opened setup by itself, when it did. */
const SetupReason: React.FC<{ saved: Saved }> = ({ saved }) => {
  const { t } = useTranslation();
  const rejected = useStoreState(({ status }) => status.rejected);

  if (saved && !isComplete(saved)) {
    return (
      <Notice
        tone="caution"
        glyph="key-alert-outline"
        title={t('connection.secretsMissing.title')}
        body={t('connection.secretsMissing.body')}
      />
    );
  }
  return rejected.map(name => (
    <Notice
      key={name}
      tone="danger"
      glyph="key-alert-outline"
      title={t('failures.credentialsRejected.title')}
      body={t(`connection.${name}.rejected`)}
    />
  ));
};

export default SetupReason;

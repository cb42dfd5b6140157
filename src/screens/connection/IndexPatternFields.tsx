import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import {
  indexPatternProblem,
  tidyIndexPattern,
} from '../../rules/connection/indexPattern';
import type { Draft } from './draft';
import DraftField from './DraftField';

const PatternField: React.FC<{
  subject: keyof Draft['indexer']['indices'];
}> = ({ subject }) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const name = `indexer.indices.${subject}` as const;
  const typed = useWatch({ control, name });
  const pattern = indexPatternProblem(typed) ? '' : tidyIndexPattern(typed);

  return (
    <DraftField
      name={name}
      label={t(`connection.indices.${subject}`)}
      placeholder={t('connection.indices.stock')}
      hint={
        pattern && pattern !== typed
          ? t('connection.willUse', { url: pattern })
          : undefined
      }
      problemWith={indexPatternProblem}
      keyboardType="ascii-capable"
    />
  );
};

/** Where the indexer keeps alerts and vulnerabilities, if not under Wazuh's own names. */
const IndexPatternFields: React.FC = () => {
  const { t } = useTranslation();

  return (
    <>
      <AppText kind="detail" tone="muted">
        {t('connection.indices.about')}
      </AppText>
      <PatternField subject="alerts" />
      <PatternField subject="vulnerabilities" />
    </>
  );
};

export default IndexPatternFields;

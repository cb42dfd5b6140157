import React from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import type { Draft } from './draft';

/** Sets the indexer aside, or brings it back with whatever was typed for it. */
const IndexerSkip: React.FC<{ hasSaved: boolean }> = ({ hasSaved }) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const { value: skipped, onChange } = useController({
    control,
    name: 'skipIndexer',
  }).field;

  return (
    <>
      {skipped && (
        <AppText kind="detail" tone="muted">
          {t(hasSaved ? 'connection.skippedSaved' : 'connection.skipped')}
        </AppText>
      )}
      <Button
        look="bare"
        label={t(skipped ? 'failures.setUpIndexer' : 'connection.skipIndexer')}
        onPress={() => onChange(!skipped)}
      />
    </>
  );
};

export default IndexerSkip;

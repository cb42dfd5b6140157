import React from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/query/queryResult';
import GlyphButton from '../ui/GlyphButton';

const RefreshButton: React.FC<{
  result: Pick<QueryResult<unknown>, 'fetching' | 'refresh'>;
}> = ({ result }) => {
  const { t } = useTranslation();

  return (
    <GlyphButton
      glyph="refresh"
      label={t('common.refresh')}
      busy={result.fetching}
      onPress={result.refresh}
    />
  );
};

export default RefreshButton;

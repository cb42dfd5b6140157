import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import GlyphButton from './ui/GlyphButton';

const RefreshButton: React.FC<{
  live: Pick<Live<unknown>, 'fetching' | 'refresh'>;
}> = ({ live }) => {
  const { t } = useTranslation();

  return (
    <GlyphButton
      glyph="refresh"
      label={t('common.refresh')}
      busy={live.fetching}
      onPress={live.refresh}
    />
  );
};

export default RefreshButton;

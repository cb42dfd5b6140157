import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { Tone } from '../../styles/palettes';

const Spinner: React.FC<{ tone?: Tone | 'page' }> = ({ tone = 'accent' }) => {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <ActivityIndicator color={palette[tone]} aria-label={t('common.loading')} />
  );
};

export default Spinner;

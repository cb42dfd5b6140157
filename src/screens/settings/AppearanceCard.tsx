import React from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import Segments from './Segments';

const APPEARANCES = [
  { value: 'light', glyph: 'white-balance-sunny' },
  { value: 'dark', glyph: 'weather-night' },
  { value: 'system', glyph: 'circle-half-full' },
] as const;

const AppearanceCard: React.FC = () => {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const change = useChangePreferences();

  return (
    <Card title={t('settings.appearance.title')}>
      <Segments
        label={t('settings.appearance.title')}
        choices={APPEARANCES.map(choice => ({
          ...choice,
          label: t(`settings.appearance.${choice.value}`),
        }))}
        chosen={preferences.appearance}
        onChoose={appearance => change({ appearance })}
      />
    </Card>
  );
};

export default AppearanceCard;

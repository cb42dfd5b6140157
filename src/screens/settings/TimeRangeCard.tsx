import React from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import { TIME_RANGES } from '../../rules/time';
import Note from './Note';
import Segments from './Segments';

const TimeRangeCard: React.FC = () => {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const change = useChangePreferences();

  return (
    <Card title={t('settings.range.title')}>
      <Segments
        label={t('settings.range.title')}
        choices={TIME_RANGES.map(value => ({
          value,
          label: t(`common.range.${value}`),
          spokenLabel: t('settings.range.spoken', {
            short: t(`common.range.${value}`),
            long: t(`common.rangeInWords.${value}`),
          }),
        }))}
        chosen={preferences.defaultRange}
        onChoose={defaultRange => change({ defaultRange })}
      />
      <Note>{t('settings.range.note')}</Note>
    </Card>
  );
};

export default TimeRangeCard;

import React from 'react';
import { useTranslation } from 'react-i18next';
import ResetDefaultsButton from '../../components/ResetDefaultsButton';
import Card from '../../components/ui/Card';
import ClearReviewedButton from './ClearReviewedButton';
import Note from './Note';

const StoredDataCard: React.FC = () => {
  const { t } = useTranslation();

  return (
    <Card title={t('settings.reset.title')}>
      <ClearReviewedButton />
      <Note>{t('settings.reset.note')}</Note>
      <ResetDefaultsButton />
    </Card>
  );
};

export default StoredDataCard;

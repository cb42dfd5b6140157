import React from 'react';
import { useTranslation } from 'react-i18next';
import AlertList from '../../components/alerts/AlertList';
import type { ScreenProps } from '../../types/routes';

/** A filtered list on top of the screen that led to it, so that the Alerts tab keeps its own filters and place. */
const AlertListScreen: React.FC<ScreenProps<'AlertList'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();

  return (
    <AlertList
      title={t('alerts.related.title')}
      onBack={navigation.goBack}
      {...route.params}
    />
  );
};

export default AlertListScreen;

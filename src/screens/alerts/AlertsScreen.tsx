import React from 'react';
import { useTranslation } from 'react-i18next';
import AlertList from '../../components/alerts/AlertList';
import type { ScreenProps } from '../../types/routes';

const AlertsScreen: React.FC<ScreenProps<'Alerts'>> = ({ route }) => {
  const { t } = useTranslation();

  return <AlertList title={t('common.tabs.Alerts')} {...route.params} />;
};

export default AlertsScreen;

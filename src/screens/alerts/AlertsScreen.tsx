import React from 'react';
import { useTranslation } from 'react-i18next';
import AlertList from '../../components/alerts/AlertList';
import { usePreset } from '../../hooks/ui/usePreset';
import type { ScreenProps } from '../../types/routes';

const AlertsScreen: React.FC<ScreenProps<'Alerts'>> = ({ route }) => {
  const { t } = useTranslation();
  const preset = usePreset(route.params);

  return <AlertList title={t('common.tabs.Alerts')} preset={preset} />;
};

export default AlertsScreen;

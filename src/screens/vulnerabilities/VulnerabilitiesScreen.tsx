import React from 'react';
import { useTranslation } from 'react-i18next';
import VulnList from '../../components/vulnerabilities/VulnList';
import type { ScreenProps } from '../../types/routes';

const VulnerabilitiesScreen: React.FC<ScreenProps<'Vulnerabilities'>> = ({
  route,
}) => {
  const { t } = useTranslation();

  return (
    <VulnList title={t('common.tabs.Vulnerabilities')} {...route.params} />
  );
};

export default VulnerabilitiesScreen;

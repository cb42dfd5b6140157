import React from 'react';
import { useTranslation } from 'react-i18next';
import VulnList from '../../components/vulnerabilities/VulnList';
import { usePreset } from '../../hooks/ui/usePreset';
import type { ScreenProps } from '../../types/routes';

const VulnerabilitiesScreen: React.FC<ScreenProps<'Vulnerabilities'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const preset = usePreset(route.params);

  return (
    <VulnList
      title={t('common.tabs.Vulnerabilities')}
      preset={preset}
      countedAt={route.params?.countedAt}
    />
  );
};

export default VulnerabilitiesScreen;

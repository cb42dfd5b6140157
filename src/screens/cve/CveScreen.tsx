import React from 'react';
import VulnDetail from '../../components/vulnerabilities/VulnDetail';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useCveDetailQuery } from '../../store/vulnerabilitiesApi';
import type { ScreenProps } from '../../types/routes';
import CveFacts from './CveFacts';

const CveScreen: React.FC<ScreenProps<'Cve'>> = ({ route }) => {
  const { cveId } = route.params;
  const summary = useScreenQuery(useCveDetailQuery(cveId));

  return (
    <VulnDetail
      title={cveId}
      subject={{ cveId }}
      summary={summary}
      members={{ ...summary, data: summary.data?.packages }}
      header={summary.data && <CveFacts cve={summary.data} />}
    />
  );
};

export default CveScreen;

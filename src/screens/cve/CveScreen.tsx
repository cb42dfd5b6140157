import React from 'react';
import VulnDetail from '../../components/vulnerabilities/VulnDetail';
import { withData } from '../../hooks/query/queryResult';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useCveDetailQuery } from '../../store/vulnerabilitiesApi';
import type { ScreenProps } from '../../types/routes';
import CveFacts from './CveFacts';

const CveScreen: React.FC<ScreenProps<'Cve'>> = ({ route }) => {
  const { cveId } = route.params;
  const summary = useScreenQuery(useCveDetailQuery(cveId), 'vulnerabilities');

  return (
    <VulnDetail
      title={cveId}
      subject={{ cveId }}
      summary={summary}
      members={withData(summary, summary.data?.packages)}
      header={summary.data && <CveFacts cve={summary.data} />}
    />
  );
};

export default CveScreen;

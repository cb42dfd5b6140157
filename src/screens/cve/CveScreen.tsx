import React from 'react';
import VulnDetail from '../../components/vulnerabilities/VulnDetail';
import { usePackageRefresh } from '../../hooks/query/useInbox';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useCveDetailQuery } from '../../store/vulnerabilitiesApi';
import type { ScreenProps } from '../../types/routes';
import CveFacts from './CveFacts';

const CveScreen: React.FC<ScreenProps<'Cve'>> = ({ route }) => {
  const { cveId, row } = route.params;
  const query = useCveDetailQuery(cveId);
  const result = useScreenQuery(query, 'vulnerabilities');
  // This CVE may be newer than the last check of its packages' reviews.
  usePackageRefresh(result.fetchedAt);
  const cve = result.data === undefined ? row : result.data;

  return (
    <VulnDetail
      title={cveId}
      subject={{ cveId }}
      result={result}
      members={result.data?.packages}
      header={cve && <CveFacts cve={cve} />}
    />
  );
};

export default CveScreen;

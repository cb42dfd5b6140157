import React from 'react';
import { useTranslation } from 'react-i18next';
import { useOpen } from '../../hooks/ui/useOpen';
import type { PackageGroup, PackageKey } from '../../types/vulnerability';
import { joinFacts } from '../../utils/format';
import SeverityPill from '../SeverityPill';
import ReviewableRow from './ReviewableRow';

interface PackageRowProps {
  group: PackageKey;
  /** Absent in a CVE's detail, which knows only the names. */
  tally?: PackageGroup;
  reviewed?: boolean;
}

const PackageRow: React.FC<PackageRowProps> = ({ group, tally, reviewed }) => {
  const { t } = useTranslation();
  const open = useOpen();

  return (
    <ReviewableRow
      glyph="package-variant-closed"
      title={group.name}
      badge={tally && <SeverityPill severity={tally.severity} />}
      detail={group.version || t('vulnerabilities.noVersion')}
      counts={
        tally &&
        joinFacts(
          t('vulnerabilities.count.cve', { count: tally.cveCount }),
          t('vulnerabilities.count.host', { count: tally.hostCount }),
        )
      }
      reviewed={reviewed}
      onPress={() => open.detail('PackageGroup', { group })}
    />
  );
};

export default React.memo(PackageRow);

import React from 'react';
import { useTranslation } from 'react-i18next';
import { useOpen } from '../../hooks/ui/useOpen';
import { packageCounts } from '../../localization/format';
import type {
  PackageGroup,
  PackageKey,
  RatedPackage,
  Remedy,
} from '../../types/vulnerability';
import { joinFacts } from '../../utils/format';
import SeverityPill from '../SeverityPill';
import ReviewableRow from './ReviewableRow';

interface PackageRowProps {
  group: PackageKey;
  /** In a list: the severity, and the counts once they have arrived. */
  tally?: RatedPackage & Partial<PackageGroup>;
  /** In a CVE's detail. */
  remedy?: Remedy;
  reviewed?: boolean;
}

const PackageRow: React.FC<PackageRowProps> = ({
  group: { name, version },
  tally,
  remedy,
  reviewed,
}) => {
  const { t } = useTranslation();
  const open = useOpen();
  const fix = remedy?.fixedIn
    ? t('vulnerabilities.remedy.fix', { version: remedy.fixedIn })
    : t('vulnerabilities.remedy.noFix');

  return (
    <ReviewableRow
      glyph="package-variant-closed"
      title={name}
      badge={tally && <SeverityPill severity={tally.severity} />}
      detail={joinFacts(
        version || t('vulnerabilities.noVersion'),
        ...(remedy?.types ?? []),
        ...(remedy?.paths ?? []),
      )}
      counts={
        tally ? packageCounts(t, tally) || t('vulnerabilities.counting') : fix
      }
      reviewed={reviewed}
      onPress={() =>
        open.detail('PackageGroup', { group: { name, version }, row: tally })
      }
    />
  );
};

export default React.memo(PackageRow);

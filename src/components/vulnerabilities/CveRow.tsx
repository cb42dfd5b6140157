import React from 'react';
import { useTranslation } from 'react-i18next';
import { useOpen } from '../../hooks/ui/useOpen';
import { formatScore } from '../../localization/format';
import type { Cve, CveGroup } from '../../types/vulnerability';
import { joinFacts } from '../../utils/format';
import SeverityPill from '../SeverityPill';
import Pill from '../ui/Pill';
import ReviewableRow from './ReviewableRow';

const CveRow: React.FC<{
  cve: Cve | CveGroup;
  reviewed?: boolean;
  isNew?: boolean;
}> = ({ cve, isNew, reviewed }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { cveId, severity, score } = cve;

  return (
    <ReviewableRow
      glyph="bug-outline"
      title={cveId}
      badge={<SeverityPill severity={severity} />}
      detail={formatScore(t, score)}
      counts={
        'packages' in cve
          ? joinFacts(
              t('vulnerabilities.count.package', {
                count: cve.packages.length,
              }),
              t('vulnerabilities.count.host', { count: cve.hostCount }),
            )
          : undefined
      }
      reviewed={reviewed}
      onPress={() =>
        open.detail('Cve', { cveId, row: { cveId, severity, score } })
      }
    >
      {isNew && (
        <Pill
          tone="caution"
          glyph="restore"
          label={t('vulnerabilities.newCve')}
        />
      )}
    </ReviewableRow>
  );
};

export default React.memo(CveRow);

import React from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/ui/FactRow';
import type { PackageDetail } from '../../types/vulnerability';

/** What to upgrade to, and which copy of the package is meant. */
const RemedyFacts: React.FC<Pick<PackageDetail, 'remedy' | 'advisory'>> = ({
  remedy: { fixedIn, unfixed, types, paths },
  advisory,
}) => {
  const { t } = useTranslation();

  return (
    <>
      <FactRow
        label={t(
          `vulnerabilities.remedy.${
            fixedIn && unfixed ? 'partlyFixedIn' : 'fixedIn'
          }`,
        )}
        value={fixedIn}
        missing={t('vulnerabilities.remedy.noFix')}
      />
      <FactRow
        label={t('vulnerabilities.remedy.type')}
        value={types.join(', ')}
      />
      {paths.map(path => (
        <FactRow
          key={path}
          label={t('vulnerabilities.remedy.path')}
          value={path}
        />
      ))}
      {advisory ? (
        <FactRow
          label={t('vulnerabilities.remedy.topAdvisory')}
          value={advisory}
        />
      ) : null}
    </>
  );
};

export default RemedyFacts;

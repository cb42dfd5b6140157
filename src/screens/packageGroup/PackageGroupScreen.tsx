import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailBlock from '../../components/DetailBlock';
import ReviewActions from '../../components/review/ReviewActions';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import ButtonRow from '../../components/ui/ButtonRow';
import VulnDetail from '../../components/vulnerabilities/VulnDetail';
import { useClock } from '../../hooks/query/useClock';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { packageCounts } from '../../localization/format';
import { hidesData } from '../../rules/failures';
import { groupFacts } from '../../rules/inbox/facts';
import { unreviewedCves } from '../../rules/inbox/reopening';
import { useInboxItemQuery } from '../../store/inboxApi';
import { usePackageGroupQuery } from '../../store/vulnerabilitiesApi';
import type { ScreenProps } from '../../types/routes';
import { orderBy } from '../../utils/naturalOrder';
import GroupChange from './GroupChange';
import RemedyFacts from './RemedyFacts';

/** The whole group, whatever filters the list that led here had. */
const PackageGroupScreen: React.FC<ScreenProps<'PackageGroup'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const { now } = useClock();
  const { group: key, row } = route.params;
  const query = usePackageGroupQuery(key);
  const result = useScreenQuery(query, 'vulnerabilities');
  const detail = result.data;
  const severity = detail === undefined ? row?.severity : detail?.severity;

  const cveIds = useMemo(
    () => detail?.cves.map(({ cveId }) => cveId),
    [detail],
  );
  const facts = groupFacts(key, severity, now, cveIds ? { cveIds } : null);
  const review = useInboxItemQuery({ kind: facts.kind, refKey: facts.refKey })
    .currentData?.review;

  // The new ones come first, as they are why the package is open again.
  const cves = useMemo(() => {
    const unreviewed = new Set(
      review && cveIds && unreviewedCves(review, cveIds),
    );
    const marked = detail?.cves.map(cve => ({
      ...cve,
      isNew: unreviewed.has(cve.cveId),
    }));
    return marked && orderBy(marked, cve => Number(!cve.isNew));
  }, [detail, cveIds, review]);

  return (
    <VulnDetail
      title={t('vulnerabilities.group.title')}
      subject={{ key }}
      result={result}
      members={cves}
      header={
        <>
          <DetailBlock>
            <View>
              <AppText kind="heading" role="heading" selectable>
                {key.name}
              </AppText>
              <AppText tone="muted" selectable>
                {key.version || t('vulnerabilities.noVersion')}
              </AppText>
            </View>
            {severity && (
              <ButtonRow>
                <SeverityPill severity={severity} />
                {/* A filtered row's severity need not be the highest. */}
                <AppText kind="detail" tone="muted">
                  {detail
                    ? t('vulnerabilities.group.highest')
                    : row && packageCounts(t, row)}
                </AppText>
              </ButtonRow>
            )}
          </DetailBlock>
          {detail && !detail.warnings?.some(hidesData) && (
            <GroupChange group={detail} />
          )}
          {(detail !== undefined || result.failure) && (
            <DetailBlock>
              <ReviewActions item={facts} shown={facts} />
            </DetailBlock>
          )}
          {detail && (
            <RemedyFacts remedy={detail.remedy} advisory={detail.advisory} />
          )}
        </>
      }
    />
  );
};

export default PackageGroupScreen;

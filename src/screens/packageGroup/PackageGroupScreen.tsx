import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailBlock from '../../components/DetailBlock';
import GroupReviewActions from '../../components/review/GroupReviewActions';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import ButtonRow from '../../components/ui/ButtonRow';
import VulnDetail from '../../components/vulnerabilities/VulnDetail';
import {
  usePagedQuery,
  useScreenQuery,
} from '../../hooks/query/useScreenQuery';
import {
  usePackageCvesInfiniteQuery,
  usePackageGroupQuery,
} from '../../store/vulnerabilitiesApi';
import type { ScreenProps } from '../../types/routes';
import GroupChange from './GroupChange';

/** The whole group, whatever filters the list that led here had. */
const PackageGroupScreen: React.FC<ScreenProps<'PackageGroup'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const key = route.params.group;
  const summary = useScreenQuery(usePackageGroupQuery(key), 'vulnerabilities');
  const cvePages = usePackageCvesInfiniteQuery(key);
  const cves = usePagedQuery(cvePages, 'vulnerabilities');
  const group = summary.data;

  return (
    <VulnDetail
      title={t('vulnerabilities.group.title')}
      subject={{ key }}
      summary={summary}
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
            {group && (
              <ButtonRow>
                <SeverityPill severity={group.severity} />
                <AppText kind="detail" tone="muted">
                  {t('vulnerabilities.group.highest')}
                </AppText>
              </ButtonRow>
            )}
          </DetailBlock>
          {group && <GroupChange group={group} />}
          {(group !== undefined || summary.failure) && (
            <DetailBlock>
              <GroupReviewActions group={key} shown={group ?? undefined} />
            </DetailBlock>
          )}
        </>
      }
    />
  );
};

export default PackageGroupScreen;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import FailureNotice from '../../components/query/FailureNotice';
import RefreshButton from '../../components/query/RefreshButton';
import { usePullToRefresh } from '../../components/query/usePullToRefresh';
import Page from '../../components/ui/Page';
import { alsoOnRefresh, joinResults } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { useAlertRefresh, usePackageRefresh } from '../../hooks/query/useInbox';
import { usePreferences } from '../../hooks/query/usePreferences';
import { useUnscannedWarning } from '../../hooks/query/useUnscannedAgents';
import { GUTTER, space } from '../../styles/tokens';
import CountTile from './CountTile';
import HealthCard from './HealthCard';
import HistoryNotSaved from './HistoryNotSaved';
import TileRow from './TileRow';
import TrendCard from './TrendCard';
import { useCounts } from './useCounts';
import { useHistoryWriter } from './useHistoryWriter';
import { useLastUpdate } from './useLastUpdate';
import { usePrefetch } from './usePrefetch';
import { useTiles } from './useTiles';

const DashboardScreen: React.FC = () => {
  const { t } = useTranslation();
  const { defaultRange: range } = usePreferences();
  const tiles = useTiles(range);
  const { moment } = useClock();
  const counts = useCounts(tiles, range);
  const inbox = joinResults(useAlertRefresh(), usePackageRefresh());
  const { updatedAt, countsReadAt } = useLastUpdate(tiles);

  const shown = {
    ...tiles,
    vulnerabilities: {
      ...tiles.vulnerabilities,
      ...useUnscannedWarning(tiles.vulnerabilities),
    },
  };
  const notSaved = useHistoryWriter(shown);
  const { daemons, ...others } = shown;
  const result = alsoOnRefresh(
    joinResults(daemons, ...Object.values(others)),
    inbox.refresh,
  );
  const { refresh } = result;
  usePrefetch(!result.fetching);
  const { failure } = daemons;
  const offline = failure?.kind === 'offline' ? failure : undefined;
  const updated =
    updatedAt === undefined
      ? undefined
      : t('dashboard.lastUpdated', { time: moment(updatedAt) });

  const countTile = (name: keyof typeof counts, caveat?: string) => (
    <CountTile
      testID={`${name}-tile`}
      title={t(`dashboard.${name}.title`, {
        range: t(`common.rangeInWords.${range}`),
      })}
      tile={shown[name]}
      counts={counts[name]}
      caveat={caveat}
      onRetry={refresh}
    />
  );

  return (
    <Page
      title={t('common.tabs.Dashboard')}
      subtitle={updated ?? t('dashboard.neverUpdated')}
      actions={<RefreshButton result={result} />}
    >
      <ScrollView
        refreshControl={usePullToRefresh(result)}
        contentContainerStyle={styles.cards}
      >
        {offline && <FailureNotice failure={offline} onRetry={refresh} />}
        {notSaved && <HistoryNotSaved failure={notSaved} onRetry={refresh} />}
        <TileRow>
          <HealthCard tiles={tiles} onRetry={refresh} />
          {countTile(
            'agents',
            tiles.agents.access.data?.agents === 'some'
              ? t('hosts.limited.title')
              : undefined,
          )}
        </TileRow>
        <TileRow>
          {countTile('alerts')}
          {countTile('vulnerabilities')}
        </TileRow>
        <TrendCard tiles={tiles} readAt={countsReadAt} />
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  cards: {
    gap: space(3),
    paddingHorizontal: GUTTER,
    paddingTop: space(1),
    paddingBottom: GUTTER,
  },
});

export default DashboardScreen;

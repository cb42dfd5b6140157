import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_STYLES } from '../../components/ui/StatusLine';
import { describeDaemon } from '../../localization/describeFailure';
import { clusterVerdict, managerHealth } from '../../rules/dashboard/health';
import type { Daemon, IndexerHealth } from '../../types/health';
import NewestAlert from './NewestAlert';
import ServerStatus, { type Verdict } from './ServerStatus';
import { TileCard } from './TileRow';
import type { Tiles } from './useTiles';

const STYLES = {
  healthy: STATUS_STYLES.good,
  starting: STATUS_STYLES.doubtful,
  faulty: STATUS_STYLES.bad,
  green: STATUS_STYLES.good,
  yellowAlone: STATUS_STYLES.harmless,
  yellow: STATUS_STYLES.doubtful,
  red: STATUS_STYLES.bad,
};

function ofManager(t: TFunction, daemons: Daemon[]): Verdict {
  const { verdict, running, optionalStopped, unhealthy } =
    managerHealth(daemons);
  const counts = t('dashboard.manager.counts', {
    running: t('dashboard.manager.running', { count: running }),
    count: optionalStopped,
  });
  const named = unhealthy.map(daemon => describeDaemon(t, daemon));
  return {
    mark: STYLES[verdict],
    title: t(`dashboard.manager.${verdict}`),
    details: [...named, counts],
    gist: named.join('') || counts,
  };
}

function ofIndexer(t: TFunction, health: IndexerHealth): Verdict {
  const verdict = clusterVerdict(health);
  const title = t(`dashboard.indexer.${health.status}`);
  return {
    mark: STYLES[verdict],
    title,
    details: verdict === 'green' ? [] : [t(`dashboard.indexer.why.${verdict}`)],
    gist: title,
  };
}

const HealthCard: React.FC<{ tiles: Tiles; onRetry(): void }> = ({
  tiles: { daemons, cluster, newestAlert },
  onRetry,
}) => {
  const { t } = useTranslation();
  const explained =
    cluster.unexplained && newestAlert.failure && !newestAlert.unexplained;

  return (
    <TileCard testID="health-tile">
      <ServerStatus
        server="manager"
        tile={daemons}
        verdict={daemons.data && ofManager(t, daemons.data)}
        onRetry={onRetry}
      />
      <ServerStatus
        server="indexer"
        tile={cluster}
        verdict={cluster.data && ofIndexer(t, cluster.data)}
        onRetry={onRetry}
      >
        {!explained && <NewestAlert tile={newestAlert} />}
      </ServerStatus>
    </TileCard>
  );
};

export default HealthCard;

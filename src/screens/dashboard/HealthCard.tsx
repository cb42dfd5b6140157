import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_MARKS } from '../../components/ui/StatusLine';
import { describeDaemon } from '../../localization/describeFailure';
import { clusterVerdict, managerHealth } from '../../rules/health';
import type { Daemon, IndexerHealth } from '../../types/health';
import NewestAlert from './NewestAlert';
import ServerStatus, { type Verdict } from './ServerStatus';
import { TileCard } from './TileRow';
import type { Tiles } from './useTiles';

const MARKS = {
  healthy: STATUS_MARKS.good,
  starting: STATUS_MARKS.doubtful,
  faulty: STATUS_MARKS.bad,
  green: STATUS_MARKS.good,
  yellowAlone: STATUS_MARKS.harmless,
  yellow: STATUS_MARKS.doubtful,
  red: STATUS_MARKS.bad,
};

function ofManager(t: TFunction, daemons: Daemon[]): Verdict {
  const { verdict, running, optionalStopped, amiss } = managerHealth(daemons);
  const counts = t('dashboard.manager.counts', {
    running: t('dashboard.manager.running', { count: running }),
    count: optionalStopped,
  });
  const named = amiss.map(daemon => describeDaemon(t, daemon));
  return {
    mark: MARKS[verdict],
    title: t(`dashboard.manager.${verdict}`),
    details: [...named, counts],
    gist: named.join('') || counts,
  };
}

function ofIndexer(t: TFunction, health: IndexerHealth): Verdict {
  const verdict = clusterVerdict(health);
  const title = t(`dashboard.indexer.${health.status}`);
  return {
    mark: MARKS[verdict],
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
    cluster.untold && newestAlert.failure && !newestAlert.untold;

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

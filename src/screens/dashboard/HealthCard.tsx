import type { TFunction } from 'i18next';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_STYLES } from '../../components/ui/StatusLine';
import type { QueryResult } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { describeDaemon } from '../../localization/describeFailure';
import { clusterVerdict, managerHealth } from '../../rules/dashboard/health';
import type { ClusterNodes, Daemon, IndexerHealth } from '../../types/health';
import { formatMoment } from '../../utils/format';
import NewestAlert from './NewestAlert';
import ServerStatus, { type Verdict } from './ServerStatus';
import { TileCard } from './TileRow';
import type { Tiles } from './useTiles';

const STYLES = {
  healthy: STATUS_STYLES.good,
  nodeHealthy: STATUS_STYLES.good,
  starting: STATUS_STYLES.doubtful,
  notReady: STATUS_STYLES.doubtful,
  faulty: STATUS_STYLES.bad,
  green: STATUS_STYLES.good,
  yellowAlone: STATUS_STYLES.harmless,
  yellow: STATUS_STYLES.doubtful,
  red: STATUS_STYLES.bad,
};

/** One node's daemons cannot speak for a cluster, so until the other nodes are known only that node is called healthy. */
function ofNodes(
  t: TFunction,
  { data, failure, old, fetchedAt = 0 }: QueryResult<ClusterNodes>,
  now: number,
) {
  const faults = (data?.missing ?? []).map(({ name, hosts }) =>
    t('dashboard.nodes.missing', { name, count: hosts }),
  );
  if (!data || old) {
    return {
      known: false,
      faults,
      // A node that was missing stays a fault until a later check finds it.
      dated: faults.map(what =>
        t('common.before', { time: formatMoment(fetchedAt, now), what }),
      ),
      note: t(
        failure ? 'dashboard.nodes.unchecked' : 'dashboard.nodes.checking',
      ),
    };
  }
  return {
    known: !data.unchecked,
    faults,
    note: data.unchecked
      ? t('dashboard.nodes.unchecked')
      : t('dashboard.nodes.listed', { count: data.listed }),
  };
}

function ofManager(
  t: TFunction,
  now: number,
  daemons: Daemon[],
  nodes?: QueryResult<ClusterNodes>,
): Verdict {
  const {
    verdict: own,
    ownNodeOnly,
    running,
    optionalStopped,
    unhealthy,
  } = managerHealth(daemons);
  const {
    known = !ownNodeOnly,
    faults = [],
    dated = faults,
    note = ownNodeOnly ? t('dashboard.nodes.hidden') : undefined,
  } = nodes ? ofNodes(t, nodes, now) : {};
  const verdict =
    faults.length > 0
      ? 'faulty'
      : own === 'healthy' && !known
      ? 'nodeHealthy'
      : own;
  const counts = t('dashboard.manager.counts', {
    running: t('dashboard.manager.running', { count: running }),
    count: optionalStopped,
  });
  const named = unhealthy.map(daemon =>
    [
      describeDaemon(t, daemon),
      daemon.reason && t('dashboard.manager.reason', { reason: daemon.reason }),
      daemon.joinsNodes && t('dashboard.nodes.cutOff'),
    ]
      .filter(Boolean)
      .join('')
      .trim(),
  );
  return {
    mark: STYLES[verdict],
    title: t(`dashboard.manager.${verdict}`),
    details: [...named, ...dated, counts, ...(note ? [note] : [])],
    gist: [...named, ...faults].join(' ') || counts,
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
  const { now } = useClock();
  const explained =
    cluster.unexplained && newestAlert.failure && !newestAlert.unexplained;

  return (
    <TileCard testID="health-tile">
      <ServerStatus
        server="manager"
        tile={daemons}
        verdict={daemons.data && ofManager(t, now, daemons.data, daemons.nodes)}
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

import React from 'react';
import { useTranslation } from 'react-i18next';
import { OldDataNote } from '../../components/query/OldData';
import { useFailureView } from '../../components/query/useFailureView';
import ActionButtons from '../../components/ui/ActionButtons';
import type { StatusStyle } from '../../components/ui/Pill';
import StatusLine, { STATUS_STYLES } from '../../components/ui/StatusLine';
import { useClock } from '../../hooks/query/useClock';
import type { Failure } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import type { Tile } from './useTiles';

/** A server's health in words. */
export interface Verdict {
  mark: StatusStyle;
  title: string;
  details: string[];
  /** A short form, shown once the verdict is out of date. */
  gist: string;
}

interface ServerStatusProps {
  server: EndpointName;
  tile: Tile<unknown>;
  verdict?: Verdict;
  onRetry(): void;
  children?: React.ReactNode;
}

const Failed: React.FC<
  Omit<ServerStatusProps, 'tile' | 'verdict'> & { failure: Failure }
> = ({ server, failure, onRetry, children }) => {
  const { t } = useTranslation();
  const { title, body, actions, ...mark } = useFailureView(failure, onRetry);

  // Wazuh's own limited roles may not read health, and nothing is wrong with the server.
  if (failure.kind === 'forbidden') {
    return (
      <StatusLine
        mark={STATUS_STYLES.unknown}
        title={t(`dashboard.${server}.unknown`)}
        details={[t(`dashboard.${server}.forbidden`)]}
      >
        {children}
      </StatusLine>
    );
  }
  return (
    <StatusLine
      mark={mark}
      title={
        title.toLowerCase().includes(t(`failures.server.${server}`))
          ? title
          : t(`dashboard.${server}.failed`, { title })
      }
      details={[body]}
    >
      {children}
      <ActionButtons actions={actions} />
    </StatusLine>
  );
};

/** One server's part of the health card. An old verdict is never shown as the present one. */
const ServerStatus: React.FC<ServerStatusProps> = ({
  server,
  tile: { failure, unexplained, old, fetchedAt, fetching },
  verdict,
  onRetry,
  children,
}) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  if (verdict && !old) {
    return <StatusLine {...verdict}>{children}</StatusLine>;
  }

  const checking = !failure && (fetching || !verdict);
  const notes = (
    <>
      {children}
      {verdict && fetchedAt !== undefined && (
        <OldDataNote
          text={t('common.before', {
            time: moment(fetchedAt),
            what: verdict.gist,
          })}
        />
      )}
    </>
  );
  return unexplained ? (
    <Failed server={server} failure={unexplained} onRetry={onRetry}>
      {notes}
    </Failed>
  ) : (
    <StatusLine
      mark={checking ? undefined : STATUS_STYLES.unknown}
      title={t(`dashboard.${server}.${checking ? 'checking' : 'unknown'}`)}
    >
      {notes}
    </StatusLine>
  );
};

export default ServerStatus;

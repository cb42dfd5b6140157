import React from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/query/useScreenQuery';
import type { Fleet } from '../../types/fleet';
import StatePanel from '../ui/StatePanel';

interface NoHostsProps {
  fleet: Fleet;
  result: QueryResult<Fleet>;
  onClear(): void;
}

/** Why there are no rows. Only a whole fleet can be said to have no match. */
const NoHosts: React.FC<NoHostsProps> = ({ fleet, result, onClear }) => {
  const { t } = useTranslation();

  if (fleet.next && !result.failure) {
    return <StatePanel title={t('hosts.stillLooking')} />;
  }
  if (fleet.hosts.length === 0) {
    const why =
      fleet.access.agents === 'some' ? 'noneReadable' : 'noneEnrolled';
    return (
      <StatePanel
        glyph="server-off"
        title={t(`hosts.${why}.title`)}
        body={t(`hosts.${why}.body`)}
      />
    );
  }
  const why = fleet.whole ? 'noMatch' : 'notLoaded';
  return (
    <StatePanel
      glyph="magnify"
      title={t(`hosts.${why}.title`)}
      body={t(`hosts.${why}.body`)}
      actions={[{ label: t('hosts.showAll'), onPress: onClear }]}
    />
  );
};

export default NoHosts;

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../hooks/query/useScreenQuery';
import { FLEET_SIZES } from '../../services/workflows/fleet';
import type { Fleet } from '../../types/fleet';
import FailureNotice from '../query/FailureNotice';
import Notice from '../ui/Notice';

interface FleetWarningsProps {
  fleet: Fleet;
  result: QueryResult<Fleet>;
}

/** Warnings that the host list is incomplete or out of date. */
const FleetWarnings: React.FC<FleetWarningsProps> = ({ fleet, result }) => {
  const { t } = useTranslation();
  const { groups } = fleet.access;

  return (
    <>
      {result.failure && (
        <FailureNotice
          inset
          failure={result.failure}
          onRetry={result.refresh}
          partial={fleet.next !== undefined}
          shownFrom={fleet.fetchedAt}
        />
      )}
      {!fleet.whole && !fleet.next && (
        <Notice
          inset
          tone="caution"
          glyph="alert-outline"
          title={t('hosts.capped.title')}
          body={t('hosts.capped.body', {
            read: FLEET_SIZES.most,
            total: fleet.total,
          })}
        />
      )}
      {fleet.access.agents === 'some' && (
        <Notice
          inset
          tone="muted"
          glyph="lock-outline"
          title={t('hosts.limited.title')}
          body={
            groups.length > 0
              ? t('hosts.limited.groups', {
                  count: groups.length,
                  groups: groups.join(', '),
                })
              : t('hosts.limited.some')
          }
        />
      )}
    </>
  );
};

export default FleetWarnings;

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../../hooks/useLive';
import { FLEET_SIZES } from '../../services/workflows/readFleet';
import type { Fleet } from '../../types/fleet';
import FailureNotice from '../FailureNotice';
import Notice from '../ui/Notice';

interface FleetCaveatsProps {
  fleet: Fleet;
  live: Live<Fleet>;
}

/** Each way in which the rows below are less than the whole fleet as it is now. */
const FleetCaveats: React.FC<FleetCaveatsProps> = ({ fleet, live }) => {
  const { t } = useTranslation();
  const { groups } = fleet.access;

  return (
    <>
      {live.failure && (
        <FailureNotice
          inset
          failure={live.failure}
          onRetry={live.refresh}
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

export default FleetCaveats;

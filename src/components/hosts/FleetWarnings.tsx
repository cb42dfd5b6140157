import React from 'react';
import { useTranslation } from 'react-i18next';
import { FLEET_SIZES } from '../../services/workflows/fleet';
import type { Fleet } from '../../types/fleet';
import Notice from '../ui/Notice';

/** Warnings that the host list is less than the whole fleet. */
const FleetWarnings: React.FC<{ fleet: Fleet }> = ({ fleet }) => {
  const { t } = useTranslation();
  const { groups } = fleet.access;

  return (
    <>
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

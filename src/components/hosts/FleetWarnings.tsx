import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStoreState } from '../../hooks/query/useApp';
import { useClock } from '../../hooks/query/useClock';
import { FLEET_SIZES } from '../../services/workflows/fleet';
import { GUTTER, space } from '../../styles/tokens';
import type { Fleet } from '../../types/fleet';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';

/** Says where the host list is less than the whole fleet, or older than its statuses. */
const FleetWarnings: React.FC<{ fleet: Fleet }> = ({ fleet }) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const serverLead = useStoreState(({ clock }) => clock.serverLead);
  const { access, capped, unreadable, total } = fleet;
  const described = moment(fleet.describedAt + serverLead);

  return (
    <>
      {described !== moment(fleet.fetchedAt + serverLead) && (
        <AppText kind="fine" tone="muted" style={styles.age}>
          {t('hosts.describedAt', { time: described })}
        </AppText>
      )}
      {capped && (
        <Notice
          inset
          tone="caution"
          glyph="alert-outline"
          title={t('hosts.capped.title')}
          body={t('hosts.capped.body', { read: FLEET_SIZES.most, total })}
        />
      )}
      {unreadable > 0 && (
        <Notice
          inset
          tone="caution"
          glyph="alert-outline"
          title={t('hosts.unreadable.title', { count: unreadable })}
          body={t('hosts.unreadable.body')}
        />
      )}
      {access === null && (
        <Notice
          inset
          tone="muted"
          glyph="help-circle-outline"
          title={t('hosts.limited.unknown')}
        />
      )}
      {access?.agents === 'some' && (
        <Notice
          inset
          tone="muted"
          glyph="lock-outline"
          title={t('hosts.limited.title')}
          body={
            access.groups.length > 0
              ? t('hosts.limited.groups', {
                  count: access.groups.length,
                  groups: access.groups.join(', '),
                })
              : t('hosts.limited.some')
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  age: { paddingHorizontal: GUTTER, paddingBottom: space(1) },
});

export default memo(FleetWarnings);

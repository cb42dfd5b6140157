import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useOpen } from '../../hooks/ui/useOpen';
import { useOtherEnrolmentsQuery } from '../../store/hostsApi';
import type { HostRef } from '../../types/agent';

/** A host that is rebuilt nightly has a new ID for each day. */
const MOST_SHOWN = 3;

/** Links to the alerts that a host of this name raised under other IDs, as before it was enrolled again. */
const OtherEnrolments: React.FC<HostRef> = host => {
  const { t } = useTranslation();
  const open = useOpen();
  const [all, setAll] = useState(false);
  const { data: others = [] } = useScreenQuery(
    useOtherEnrolmentsQuery(host),
    'hostHistory',
  );
  const shown = all ? others : others.slice(0, MOST_SHOWN);

  return (
    <>
      {shown.map(({ id, alerts }) => (
        <Notice
          key={id}
          inset
          tone="accent"
          glyph="history"
          title={t(
            Number(id) < Number(host.id)
              ? 'host.otherId.earlier'
              : 'host.otherId.another',
            { id },
          )}
          body={t('host.otherId.alerts', { count: alerts })}
          onPress={() =>
            open.detail('AlertList', {
              preset: { agentId: id, agentName: host.name, range: '30d' },
            })
          }
        />
      ))}
      {others.length > shown.length && (
        <Button
          look="bare"
          glyph="chevron-down"
          label={t('host.otherId.more', {
            count: others.length - shown.length,
          })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
};

export default OtherEnrolments;

import React from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/ui/Notice';
import { useClock } from '../../hooks/query/useClock';
import { useOpen } from '../../hooks/ui/useOpen';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { INTAKE_LIMIT } from '../../rules/inbox/intake';
import { dismissUnchecked } from '../../services/workflows/inbox/review';
import type { TimeWindow } from '../../types/alert';
import type { InboxProgress } from '../../types/inbox';

/** Says which alerts the Inbox lacks, and leads to them. */
const GapNotices: React.FC<{ progress: InboxProgress }> = ({ progress }) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const open = useOpen();
  const run = useWorkflow();
  const { remaining, unchecked } = progress;
  const minLevel = progress.minLevel ?? undefined;
  const showAlerts = (period?: TimeWindow) =>
    open.tab('Alerts', { preset: { range: '24h', minLevel, window: period } });

  return (
    <>
      {remaining > 0 && (
        <Notice
          inset
          tone="caution"
          glyph="tray-full"
          title={t('inbox.remaining.title', { count: remaining })}
          body={t('inbox.remaining.body', { limit: INTAKE_LIMIT })}
          onPress={showAlerts}
        />
      )}
      {unchecked && (
        <Notice
          inset
          tone="caution"
          glyph="clock-alert-outline"
          title={t('inbox.unchecked.title')}
          body={t('inbox.unchecked.body', {
            from: moment(unchecked.from),
            to: moment(unchecked.to),
          })}
          actions={[
            {
              label: t('inbox.viewAlerts'),
              onPress: () => showAlerts(unchecked),
            },
            { label: t('inbox.dismiss'), onPress: () => run(dismissUnchecked) },
          ]}
        />
      )}
    </>
  );
};

export default GapNotices;

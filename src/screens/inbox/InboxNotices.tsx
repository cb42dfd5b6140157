import React from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureView } from '../../components/query/useFailureView';
import Notice from '../../components/ui/Notice';
import { useOpen } from '../../hooks/ui/useOpen';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { INTAKE_LIMIT } from '../../rules/inbox/intake';
import { dismissRemaining } from '../../services/workflows/inbox/refreshAlerts';
import type { Failure } from '../../types/failure';
import type { AlertProgress } from '../../types/inbox';

/** Says that one half of the refresh failed while the other did not. */
export const UncheckedNotice: React.FC<{
  subject: 'alerts' | 'vulnerabilities';
  failure: Failure;
  onRetry(): void;
}> = ({ subject, failure, onRetry }) => {
  const { t } = useTranslation();
  const view = useFailureView(failure, onRetry);

  return (
    <Notice
      {...view}
      inset
      title={t(`inbox.skipped.${subject}`)}
      body={`${view.title}. ${view.body}`}
    />
  );
};

/** Counts the alerts that reach the threshold and are not in the Inbox, and leads to them. */
export const RemainingNotice: React.FC<{ progress: AlertProgress }> = ({
  progress: { remaining, remainingIn, minLevel },
}) => {
  const { t } = useTranslation();
  const open = useOpen();
  const run = useWorkflow();

  return (
    <Notice
      inset
      tone="caution"
      glyph="tray-full"
      title={t('inbox.remaining.title', { count: remaining })}
      body={t('inbox.remaining.body', { limit: INTAKE_LIMIT })}
      actions={[
        {
          label: t('inbox.viewAlerts'),
          onPress: () =>
            open.tab('Alerts', {
              preset: { range: '24h', minLevel, window: remainingIn },
            }),
        },
        { label: t('inbox.dismiss'), onPress: () => run(dismissRemaining) },
      ]}
    />
  );
};

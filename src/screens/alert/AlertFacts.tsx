import React from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/ui/FactRow';
import { useOpen } from '../../hooks/ui/useOpen';
import type { Alert, AlertDetail } from '../../types/alert';
import { formatExact, joinFacts } from '../../utils/format';

const AlertFacts: React.FC<{ alert: Alert & Partial<AlertDetail> }> = ({
  alert,
}) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { timestamp, ruleId, band, level, groups, agentId, agentName } = alert;

  return (
    <>
      <FactRow label={t('alerts.detail.time')} value={formatExact(timestamp)} />
      {alert.device ? (
        <FactRow label={t('alerts.detail.device')} value={alert.device} />
      ) : null}
      <FactRow
        label={t('alerts.detail.agent')}
        value={joinFacts(agentName, agentId)}
        onOpen={
          agentId
            ? () => open.detail('Host', { id: agentId, name: agentName })
            : undefined
        }
      />
      <FactRow label={t('alerts.rule.label')} value={ruleId} />
      <FactRow
        label={t('alerts.detail.level')}
        value={level?.toString() ?? t(`common.severity.${band}`)}
      />
      {groups && (
        <FactRow label={t('alerts.detail.groups')} value={groups.join(', ')} />
      )}
    </>
  );
};

export default AlertFacts;

import React from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '../../components/query/FailureNotice';
import Notice from '../../components/ui/Notice';
import StatePanel from '../../components/ui/StatePanel';
import type { QueryResult } from '../../hooks/query/queryResult';
import type { AgentDetail } from '../../types/agent';
import HostFacts, { type Expansion } from './HostFacts';
import HostStatusNotice from './HostStatusNotice';

interface HostSummaryProps extends Expansion {
  result: QueryResult<AgentDetail | null>;
}

const HostSummary: React.FC<HostSummaryProps> = ({ result, ...expansion }) => {
  const { t } = useTranslation();
  const { data: agent, failure } = result;

  return (
    <>
      {failure && (
        <FailureNotice inset failure={failure} onRetry={result.refresh} />
      )}
      {agent === undefined && !failure && (
        <StatePanel title={t('common.loading')} />
      )}
      {agent === null && (
        <Notice
          inset
          tone="caution"
          glyph="server-off"
          title={t('host.gone.title')}
          body={t('host.gone.body')}
        />
      )}
      {agent && (
        <>
          <HostStatusNotice agent={agent} old={result.old} />
          <HostFacts agent={agent} {...expansion} />
        </>
      )}
    </>
  );
};

export default HostSummary;

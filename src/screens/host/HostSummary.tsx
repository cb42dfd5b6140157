import React from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '../../components/FailureNotice';
import Notice from '../../components/ui/Notice';
import StatePanel from '../../components/ui/StatePanel';
import type { Live } from '../../hooks/useLive';
import type { AgentDetail } from '../../types/agent';
import HostFacts, { type Expansion } from './HostFacts';
import StandingNotice from './StandingNotice';

interface HostSummaryProps extends Expansion {
  live: Live<AgentDetail | null>;
}

const HostSummary: React.FC<HostSummaryProps> = ({ live, ...expansion }) => {
  const { t } = useTranslation();
  const { data: agent, failure } = live;

  return (
    <>
      {failure && (
        <FailureNotice
          inset
          failure={failure}
          onRetry={live.refresh}
          shownFrom={live.fetchedAt}
        />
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
          <StandingNotice agent={agent} />
          <HostFacts agent={agent} {...expansion} />
        </>
      )}
    </>
  );
};

export default HostSummary;

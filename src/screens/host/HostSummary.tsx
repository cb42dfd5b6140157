import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '../../components/query/FailureNotice';
import Notice from '../../components/ui/Notice';
import StatePanel from '../../components/ui/StatePanel';
import { describeFailure } from '../../localization/describeFailure';
import type { HostView } from '../../store/hostViewSlice';
import type { HostLink } from '../../types/agent';
import HistorySheet from './history/HistorySheet';
import { historyGist } from './history/historyWords';
import type { HistoryResult } from './history/useConnectionHistory';
import HostFacts from './HostFacts';
import SummaryLine from './SummaryLine';
import type { AgentResult } from './useAgent';
import { useSituation } from './useSituation';

interface HostSummaryProps {
  host: HostLink;
  result: AgentResult;
  history?: HistoryResult;
  size: HostView['summary'];
  onResize(size: HostView['summary']): void;
}

const HostSummary: React.FC<HostSummaryProps> = ({
  host,
  result,
  history,
  size,
  onResize,
}) => {
  const { t } = useTranslation();
  const [historyOpen, setHistoryOpen] = useState(false);
  const situation = useSituation(result);
  const { data: agent, failure } = result;
  const gist = history && historyGist(t, history, '7d');

  // A host that is gone is never folded away, or its tabs would pass for the present.
  if (size === 'line' && agent !== null) {
    const unread = failure
      ? describeFailure(t, failure).title
      : t('common.loading');
    return (
      <SummaryLine
        testID="host-summary"
        glyph={situation?.glyph ?? 'help-circle-outline'}
        tone={situation?.tone ?? (failure ? 'caution' : 'muted')}
        text={situation?.title ?? unread}
        aside={history?.data?.drops ? gist : undefined}
        leadsTo="more"
        onPress={() => onResize('brief')}
      />
    );
  }

  return (
    <>
      {failure && (
        <FailureNotice inset failure={failure} onRetry={result.refresh} />
      )}
      {!situation && !failure && <StatePanel title={t('common.loading')} />}
      {situation && <Notice inset {...situation} />}
      {gist && (
        <SummaryLine
          testID="host-history"
          glyph="chart-timeline-variant"
          {...gist}
          leadsTo="sheet"
          onPress={() => setHistoryOpen(true)}
        />
      )}
      {agent && (
        <HostFacts
          agent={agent}
          expanded={size === 'full'}
          onExpand={expanded => onResize(expanded ? 'full' : 'brief')}
        />
      )}
      {historyOpen && (
        <HistorySheet
          host={host}
          agent={agent}
          onClose={() => setHistoryOpen(false)}
        />
      )}
    </>
  );
};

export default HostSummary;

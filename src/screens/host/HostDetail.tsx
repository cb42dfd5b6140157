import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AlertList from '../../components/alerts/AlertList';
import AgentStatusPill from '../../components/hosts/AgentStatusPill';
import AppText from '../../components/ui/AppText';
import Page from '../../components/ui/Page';
import UnderlineTabs from '../../components/ui/UnderlineTabs';
import VulnList from '../../components/vulnerabilities/VulnList';
import { alsoOnRefresh } from '../../hooks/query/queryResult';
import { useLargeText } from '../../hooks/ui/useLargeText';
import { MANAGER_ID } from '../../rules/hosts/status';
import { GUTTER, space } from '../../styles/tokens';
import type { HostLink } from '../../types/agent';
import { joinFacts } from '../../utils/format';
import { useConnectionHistory } from './history/useConnectionHistory';
import HostInventory from './HostInventory';
import HostSummary from './HostSummary';
import OtherEnrolments from './OtherEnrolments';
import { useAgent } from './useAgent';
import { useHostView } from './useHostView';

const TABS = ['inventory', 'alerts', 'vulnerabilities'] as const;

/** A longer name may be cut in the title, and names of one family differ at the end. */
const LONGEST_TITLE = 18;

type HostDetailProps = HostLink & { onBack?(): void };

/** A host's summary over its three tabs. The summary scrolls away with whichever list is showing. */
const HostDetail: React.FC<HostDetailProps> = ({ onBack, ...link }) => {
  const { t } = useTranslation();
  const result = useAgent(link);
  const { view, change, show } = useHostView();
  const largeText = useLargeText();
  const { id } = link;
  const agent = result.data;
  const name = link.name ?? agent?.name;
  const host = { id, name };
  // Someone who looks up one package on host after host has no use for each one's history.
  const [historyWanted, setHistoryWanted] = useState(
    view.tab !== 'inventory' || !view.searches[view.kind],
  );
  const history = useConnectionHistory(host, '7d', agent, historyWanted);
  const title = name ?? t('host.unnamed', { id });

  const shared = {
    onRefresh: alsoOnRefresh(result, history?.refresh).refresh,
    header: (
      <>
        {title.length > LONGEST_TITLE && (
          <AppText selectable kind="detail" style={styles.name}>
            {title}
          </AppText>
        )}
        <HostSummary
          host={host}
          result={result}
          history={history}
          size={view.summary}
          onResize={summary => {
            change({ summary });
            setHistoryWanted(true);
          }}
        />
        <UnderlineTabs
          tabs={TABS.map(key => ({ key, label: t(`host.tabs.${key}`) }))}
          selected={view.tab}
          onSelect={tab => show({ tab })}
        />
        {view.tab === 'alerts' && name && id !== MANAGER_ID ? (
          <OtherEnrolments id={id} name={name} />
        ) : null}
      </>
    ),
  };
  const badge = agent && (
    <AgentStatusPill status={agent.status} old={result.old} />
  );
  const choice = { agentId: id, agentName: name };

  return (
    <Page
      title={title}
      subtitle={joinFacts(
        t('host.id', { id }),
        view.summary === 'line' && agent?.ip,
      )}
      onBack={onBack}
      actions={!largeText && <View style={styles.beside}>{badge}</View>}
    >
      {largeText && <View style={styles.under}>{badge}</View>}
      {view.tab === 'inventory' && (
        <HostInventory
          {...shared}
          host={link}
          agent={result}
          view={view}
          onShow={show}
        />
      )}
      {view.tab === 'alerts' && <AlertList {...shared} host={choice} />}
      {view.tab === 'vulnerabilities' && <VulnList {...shared} host={choice} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  name: { paddingHorizontal: GUTTER, paddingBottom: space(1) },
  beside: { paddingRight: space(3) },
  under: { alignItems: 'flex-start', paddingHorizontal: GUTTER },
});

export default HostDetail;

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AlertList from '../../components/alerts/AlertList';
import AgentStatusPill from '../../components/hosts/AgentStatusPill';
import Page from '../../components/ui/Page';
import UnderlineTabs from '../../components/ui/UnderlineTabs';
import VulnList from '../../components/vulnerabilities/VulnList';
import { space } from '../../styles/tokens';
import type { DetailParams } from '../../types/routes';
import HostInventory from './HostInventory';
import HostSummary from './HostSummary';
import { useAgent } from './useAgent';

const TABS = ['inventory', 'alerts', 'vulnerabilities'] as const;

type HostDetailProps = DetailParams['Host'] & { onBack?(): void };

/** A host's summary over its three tabs. The summary scrolls away with whichever list is showing. */
const HostDetail: React.FC<HostDetailProps> = ({ id, name, onBack }) => {
  const { t } = useTranslation();
  const result = useAgent(id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('inventory');
  const [expanded, setExpanded] = useState(false);
  const agent = result.data;

  const host = { agentId: id, agentName: agent?.name ?? name };
  const shared = {
    onRefresh: result.refresh,
    header: (
      <>
        <HostSummary
          result={result}
          expanded={expanded}
          onExpand={setExpanded}
        />
        <UnderlineTabs
          tabs={TABS.map(key => ({ key, label: t(`host.tabs.${key}`) }))}
          selected={tab}
          onSelect={key => setTab(key)}
        />
      </>
    ),
  };

  return (
    <Page
      title={host.agentName ?? t('host.unnamed', { id })}
      onBack={onBack}
      actions={
        agent && (
          <View style={styles.status}>
            <AgentStatusPill status={agent.status} old={result.old} />
          </View>
        )
      }
    >
      {tab === 'inventory' && (
        <HostInventory {...shared} agentId={id} gone={agent === null} />
      )}
      {tab === 'alerts' && <AlertList {...shared} host={host} />}
      {tab === 'vulnerabilities' && <VulnList {...shared} host={host} />}
    </Page>
  );
};

const styles = StyleSheet.create({ status: { paddingRight: space(3) } });

export default HostDetail;

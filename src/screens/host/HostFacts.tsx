import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText';
import FactRow from '../../components/ui/FactRow';
import Glyph from '../../components/ui/Glyph';
import Tappable from '../../components/ui/Tappable';
import { useWide } from '../../hooks/ui/useWide';
import { systemInFull } from '../../rules/hosts/system';
import { GUTTER, space } from '../../styles/tokens';
import type { AgentDetail } from '../../types/agent';
import { formatDay, formatExact } from '../../utils/format';

interface HostFactsProps {
  agent: AgentDetail;
  expanded: boolean;
  onExpand(expanded: boolean): void;
}

/** The facts that are wanted less often fold away, so that the tabs are in view on a phone. */
const HostFacts: React.FC<HostFactsProps> = ({ agent, expanded, onExpand }) => {
  const { t } = useTranslation();
  const wide = useWide();
  const {
    version,
    outdated,
    lastKeepAlive,
    disconnectedAt,
    synced,
    enrolledAt,
  } = agent;

  const keepAlive = lastKeepAlive ? formatExact(lastKeepAlive) : undefined;

  return (
    <>
      <FactRow label={t('host.facts.ip')} value={agent.ip} />
      <FactRow label={t('host.facts.os')} value={systemInFull(agent)} />
      {(expanded || wide) && (
        <>
          <FactRow
            label={t(
              outdated ? 'host.facts.outdatedVersion' : 'host.facts.version',
            )}
            value={version && t('hosts.row.version', { version })}
          />
          <FactRow
            label={t('host.facts.groups')}
            value={agent.groups.join(', ') || t('host.facts.noGroups')}
          />
        </>
      )}
      {expanded && (
        <>
          <FactRow label={t('host.facts.id')} value={agent.id} />
          <FactRow label={t('host.facts.name')} value={agent.name} />
          <FactRow
            label={t('host.facts.lastKeepAlive')}
            value={
              agent.keepAliveEstimated
                ? t('hosts.about', { time: keepAlive })
                : keepAlive
            }
          />
          {disconnectedAt !== undefined && (
            <FactRow
              label={t('host.facts.marked')}
              value={formatExact(disconnectedAt)}
            />
          )}
          <FactRow label={t('host.facts.node')} value={agent.node} />
          <FactRow
            label={t('host.facts.configuration')}
            value={
              synced === undefined
                ? undefined
                : t(synced ? 'host.facts.synced' : 'host.facts.notSynced')
            }
          />
          <FactRow
            label={t('host.facts.enrolled')}
            value={enrolledAt ? formatDay(enrolledAt) : undefined}
          />
        </>
      )}
      <Tappable
        aria-expanded={expanded}
        onPress={() => onExpand(!expanded)}
        style={styles.fold}
      >
        <AppText kind="detail" weight="bold" tone="accent">
          {t(expanded ? 'host.facts.fewer' : 'host.facts.more')}
        </AppText>
        <Glyph
          name={expanded ? 'chevron-up' : 'chevron-down'}
          tone="accent"
          size={18}
        />
      </Tappable>
    </>
  );
};

const styles = StyleSheet.create({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: GUTTER,
  },
});

export default HostFacts;

import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useClock } from '../../hooks/query/useClock';
import { formatAge } from '../../localization/format';
import { silenceOf } from '../../rules/hosts/status';
import { systemLabel } from '../../rules/hosts/system';
import type { Tone } from '../../styles/palettes';
import type { Agent, HostRef } from '../../types/agent';
import type { Host } from '../../types/fleet';
import { joinFacts } from '../../utils/format';
import AppText from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import RoundGlyph from '../ui/RoundGlyph';
import AgentStatusPill from './AgentStatusPill';

const PLATFORM_GLYPHS = new Map<string | undefined, GlyphName>([
  ['windows', 'microsoft-windows'],
  ['darwin', 'apple'],
  ['ubuntu', 'ubuntu'],
  ['debian', 'debian'],
  ['rhel', 'redhat'],
  ['centos', 'centos'],
  ['fedora', 'fedora'],
  ['arch', 'arch'],
  ['freebsd', 'freebsd'],
]);

const glyphOf = ({ osPlatform, osName }: Agent): GlyphName =>
  PLATFORM_GLYPHS.get(osPlatform) ??
  (/linux|suse|sles/i.test(osName ?? '') ? 'linux' : 'server');

function lastSeen(
  t: TFunction,
  { agent, attention }: Host,
  now: number,
  old: boolean,
): string {
  const silence = silenceOf(agent, now);
  if (silence === undefined) {
    return t(
      attention === 'never_connected'
        ? 'hosts.row.neverSeen'
        : 'hosts.row.seenUnknown',
    );
  }
  if (silence < millisecondsInMinute) {
    return t('hosts.row.justSeen');
  }
  return t(
    attention === 'quiet' && !old ? 'hosts.row.quiet' : 'hosts.row.lastSeen',
    {
      age: formatAge(t, silence),
    },
  );
}

function toneOf({ agent, attention }: Host): Tone {
  if (attention === 'dropped' && agent.reason !== 'stopped') {
    return 'danger';
  }
  return attention === 'quiet' ? 'caution' : 'muted';
}

/** On a narrower screen even a short name needs the whole line that the badge leaves. */
const ID_BESIDE_NAME_FROM = 360;

interface HostRowProps {
  host: Host;
  /** The list is out of date, so the status is only the last one known. */
  old: boolean;
  /** Its drops in the last week, where the list is about those. */
  drops?: number;
  selected: boolean;
  onPick(host: HostRef): void;
}

const HostRow: React.FC<HostRowProps> = ({
  host,
  old,
  drops,
  selected,
  onPick,
}) => {
  const { now } = useClock();
  const { t } = useTranslation();
  const { id, name, ip, status, reason, version, outdated } = host.agent;
  const cramped = useSafeAreaFrame().width < ID_BESIDE_NAME_FROM;

  return (
    <ListRow
      testID="host-row"
      selected={selected}
      onPress={() => onPick({ id, name })}
      leading={<RoundGlyph glyph={glyphOf(host.agent)} />}
      title={name}
      wholeTitle
      tag={cramped ? undefined : id}
      badge={<AgentStatusPill status={status} old={old} />}
      detail={joinFacts(
        cramped && id,
        ip ?? t('hosts.row.noAddress'),
        systemLabel(host.agent),
        version &&
          t(outdated ? 'hosts.row.outdated' : 'hosts.row.version', { version }),
      )}
    >
      <AppText kind="detail" tone={toneOf(host)}>
        {joinFacts(
          lastSeen(t, host, now, old),
          reason && t(`hosts.reason.${reason}`),
        )}
      </AppText>
      {drops !== undefined && (
        <AppText kind="detail" tone="caution">
          {t('host.history.dropped', {
            count: drops,
            range: t('host.history.range.7d'),
          })}
        </AppText>
      )}
    </ListRow>
  );
};

export default memo(HostRow);

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  alsoOnRefresh,
  joinResults,
  type QueryResult,
  withData,
} from '../../hooks/query/queryResult';
import { useReviewed } from '../../hooks/query/useInbox';
import { usePagedQuery } from '../../hooks/query/useScreenQuery';
import { useUnscannedWarning } from '../../hooks/query/useUnscannedAgents';
import { useCopy } from '../../hooks/ui/useCopy';
import { useWorkflow } from '../../hooks/ui/useWorkflow';
import { describeFailure } from '../../localization/describeFailure';
import { useAffectedHostsInfiniteQuery } from '../../store/vulnerabilitiesApi';
import type {
  AffectedHost,
  Cve,
  CveDetail,
  PackageKey,
  VulnGroup,
} from '../../types/vulnerability';
import DetailPage from '../DetailPage';
import GlyphButton from '../ui/GlyphButton';
import UnderlineTabs from '../ui/UnderlineTabs';
import AffectedHostRow from './AffectedHostRow';
import CveRow from './CveRow';
import PackageRow from './PackageRow';

type Member =
  | (Cve & { isNew: boolean })
  | CveDetail['packages'][number]
  | AffectedHost;

interface VulnDetailProps {
  title: string;
  subject: { key: PackageKey } | { cveId: string };
  /** Its data is null when the subject is no longer reported. */
  result: QueryResult<VulnGroup | null>;
  /** A package's CVEs, or a CVE's packages. */
  members?: Member[];
  header: React.ReactNode;
}

const NO_MEMBERS: Member[] = [];

/** The screen of a package group or of a CVE: its facts, then its members or its hosts. */
const VulnDetail: React.FC<VulnDetailProps> = ({
  title,
  subject,
  result,
  members,
  header,
}) => {
  const { t } = useTranslation();
  const run = useWorkflow();
  const copy = useCopy();
  const isReviewed = useReviewed();
  const hostPages = useAffectedHostsInfiniteQuery(subject);
  const hosts = usePagedQuery(hostPages, 'vulnerabilities');
  const [tab, setTab] = useState<'members' | 'hosts'>('members');
  const kind = 'key' in subject ? 'group' : 'cve';
  const whole = result.data;

  const rows = useUnscannedWarning(
    whole && tab === 'hosts'
      ? joinResults<Member[]>(hosts, result)
      : alsoOnRefresh(
          withData(result, whole === null ? NO_MEMBERS : members),
          hosts.refresh,
        ),
  );
  const hostCount =
    hosts.data && !hosts.more ? hosts.data.length : whole?.hostCount;

  const copyHosts = () =>
    run(async ({ clients }) => {
      const all = await clients.withIndexer((indexer, signal) =>
        indexer.everyAffectedHost(subject, signal),
      );
      const what =
        'key' in subject
          ? `${subject.key.name} ${subject.key.version ?? ''}`.trim()
          : subject.cveId;
      const lines = [
        t('vulnerabilities.copyHosts.heading', { what }),
        ...all.map(({ id, name = '' }) => `${name}\t${id}`),
        ...(rows.warnings ?? []).map(
          warning =>
            describeFailure(t, { ...warning, endpoint: 'indexer' }).title,
        ),
      ];
      copy(
        lines.join('\n'),
        t('vulnerabilities.copyHosts.done', { count: all.length }),
      );
    });

  function rowOf({ item }: { item: Member }) {
    if ('cveId' in item) {
      return <CveRow cve={item} isNew={item.isNew} />;
    }
    return 'id' in item ? (
      <AffectedHostRow host={item} />
    ) : (
      <PackageRow
        group={item}
        remedy={item.remedy}
        reviewed={isReviewed?.([item])}
      />
    );
  }

  return (
    <DetailPage
      title={title}
      actions={
        whole && (
          <GlyphButton
            glyph="content-copy"
            label={t('vulnerabilities.copyHosts.label')}
            onPress={copyHosts}
          />
        )
      }
      result={rows}
      renderItem={rowOf}
      empty={{
        glyph: 'shield-check-outline',
        title: t(`vulnerabilities.${kind}.goneTitle`),
        body: t(`vulnerabilities.${kind}.goneBody`),
      }}
      header={
        <>
          {header}
          {whole && (
            <UnderlineTabs<typeof tab>
              tabs={[
                {
                  key: 'members',
                  label: t(
                    `vulnerabilities.count.${
                      kind === 'group' ? 'cve' : 'package'
                    }`,
                    { count: members?.length },
                  ),
                },
                {
                  key: 'hosts',
                  label: t('vulnerabilities.count.affected', {
                    count: hostCount,
                  }),
                },
              ]}
              selected={tab}
              onSelect={setTab}
            />
          )}
        </>
      }
    />
  );
};

export default VulnDetail;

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
import { useAffectedHostsInfiniteQuery } from '../../store/vulnerabilitiesApi';
import type {
  AffectedHost,
  Cve,
  PackageKey,
  VulnGroup,
} from '../../types/vulnerability';
import DetailPage from '../DetailPage';
import UnderlineTabs from '../ui/UnderlineTabs';
import AffectedHostRow from './AffectedHostRow';
import CveRow from './CveRow';
import PackageRow from './PackageRow';

type Member = Cve | PackageKey | AffectedHost;

interface VulnDetailProps {
  title: string;
  subject: { key: PackageKey } | { cveId: string };
  /** Its data is null when the subject is no longer reported. */
  summary: QueryResult<VulnGroup | null>;
  /** A package's CVEs, or a CVE's packages. */
  members: QueryResult<Member[]>;
  header: React.ReactNode;
}

const NO_MEMBERS: Member[] = [];

/** The screen of a package group or of a CVE: its facts, then its members or its hosts. */
const VulnDetail: React.FC<VulnDetailProps> = ({
  title,
  subject,
  summary,
  members,
  header,
}) => {
  const { t } = useTranslation();
  const isReviewed = useReviewed();
  const hostPages = useAffectedHostsInfiniteQuery(subject);
  const hosts = usePagedQuery(hostPages, 'vulnerabilities');
  const [tab, setTab] = useState<'members' | 'hosts'>('members');
  const kind = 'key' in subject ? 'group' : 'cve';
  const whole = summary.data;

  // Rows wait for the summary, whose counts head them.
  const [shown, hidden] =
    tab === 'members' ? [members, hosts] : [hosts, members];
  const result = whole
    ? alsoOnRefresh(joinResults<Member[]>(shown, summary), hidden.refresh)
    : alsoOnRefresh(
        withData(summary, whole === null ? NO_MEMBERS : undefined),
        members.refresh,
        hosts.refresh,
      );

  const tabsOf = (group: VulnGroup) => [
    {
      key: 'members' as const,
      label:
        group.by === 'package'
          ? t('vulnerabilities.count.cve', { count: group.cveCount })
          : t('vulnerabilities.count.package', {
              count: group.packages.length,
            }),
    },
    {
      key: 'hosts' as const,
      label: t('vulnerabilities.count.affected', { count: group.hostCount }),
    },
  ];

  function rowOf({ item }: { item: Member }) {
    if ('cveId' in item) {
      return <CveRow cve={item} />;
    }
    return 'id' in item ? (
      <AffectedHostRow host={item} />
    ) : (
      <PackageRow group={item} reviewed={isReviewed?.([item])} />
    );
  }

  return (
    <DetailPage
      title={title}
      result={result}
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
              tabs={tabsOf(whole)}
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

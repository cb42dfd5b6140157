import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { FilterControl } from '../../components/hosts/HostSearch';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import { AGENT_STATUSES } from '../../rules/hosts/status';
import type { AgentCounts } from '../../types/agent';

const StatusChips: React.FC<FilterControl & { counts?: AgentCounts }> = ({
  filter,
  onChange,
  counts,
}) => {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);

  // Another screen can choose a chip that is past the edge of this one.
  const nearEnd =
    filter.status === 'pending' || filter.status === 'never_connected';
  useEffect(() => {
    if (nearEnd) {
      row.current?.scrollToEnd();
    } else {
      row.current?.scrollTo({ x: 0 });
    }
  }, [nearEnd]);

  return (
    <ChipRow ref={row}>
      {[undefined, ...AGENT_STATUSES].map(status => {
        const label = t(status ? `hosts.status.${status}` : 'hosts.all');
        return (
          <Chip
            key={label}
            label={
              counts
                ? t('hosts.chip', { label, count: counts[status ?? 'total'] })
                : label
            }
            selected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        );
      })}
    </ChipRow>
  );
};

export default StatusChips;

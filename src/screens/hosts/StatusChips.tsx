import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import { AGENT_STATUSES } from '../../rules/hostStanding';
import type { AgentCounts } from '../../types/agent';

const StatusChips: React.FC<FilterControl & { counts?: AgentCounts }> = ({
  filter,
  onChange,
  counts,
}) => {
  const { t } = useTranslation();

  return (
    <ChipRow>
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

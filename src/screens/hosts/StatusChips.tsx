import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import type { StatusCounts } from '../../types/fleet';

const CHOICES = [
  undefined,
  'dropped',
  'disconnected',
  'quiet',
  'active',
  'pending',
  'never_connected',
] as const;

const StatusChips: React.FC<FilterControl & { counts?: StatusCounts }> = ({
  filter,
  onChange,
  counts,
}) => {
  const { t } = useTranslation();
  // The latest drops head the list anyway, so their chip shows only when a count has chosen it.
  const offered = CHOICES.filter(
    status => status !== 'dropped' || status === filter.status,
  );

  return (
    <ChipRow reveal={offered.indexOf(filter.status)}>
      {offered.map(status => {
        const label = t(status ? `hosts.status.${status}` : 'hosts.all');
        const count = counts?.[status ?? 'total'];
        return (
          <Chip
            key={label}
            label={
              count === undefined ? label : t('hosts.chip', { label, count })
            }
            selected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        );
      })}
    </ChipRow>
  );
};

export default memo(StatusChips);

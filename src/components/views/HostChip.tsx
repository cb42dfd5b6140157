import React from 'react';
import { useTranslation } from 'react-i18next';
import { hostLabel } from '../../localization/describeView';
import type { HostChoice } from '../../types/savedView';
import HostPicker from '../hosts/HostPicker';
import FilterChip from './FilterChip';

interface HostChipProps {
  host: HostChoice;
  onChange(host: HostChoice): void;
}

const HostChip: React.FC<HostChipProps> = ({ host, onChange }) => {
  const { t } = useTranslation();

  return (
    <FilterChip name={t('views.host')} value={hostLabel(t, host)}>
      {close => (
        <HostPicker
          selectedId={host.agentId}
          onPick={picked =>
            onChange({ agentId: picked?.id, agentName: picked?.name })
          }
          onClose={close}
        />
      )}
    </FilterChip>
  );
};

export default HostChip;

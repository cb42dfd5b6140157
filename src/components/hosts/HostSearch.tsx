import React from 'react';
import { useTranslation } from 'react-i18next';
import type { HostFilter } from '../../types/fleet';
import SearchField from '../ui/SearchField';

/** What every control of a host filter takes. */
export interface FilterControl {
  filter: HostFilter;
  onChange(filter: HostFilter): void;
}

const HostSearch: React.FC<FilterControl> = ({ filter, onChange }) => {
  const { t } = useTranslation();

  return (
    <SearchField
      label={t('hosts.search.label')}
      placeholder={t('hosts.search.placeholder')}
      value={filter.text ?? ''}
      onChangeText={text => onChange({ ...filter, text })}
    />
  );
};

export default HostSearch;

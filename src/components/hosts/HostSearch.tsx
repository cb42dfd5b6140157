import React, { memo, useEffect, useState } from 'react';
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
  const [typed, setTyped] = useState<string>();

  // The field shows a keystroke at once. The list follows in a task of its own, and skips keystrokes that it is late for.
  useEffect(() => {
    if (typed === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => {
      onChange({ ...filter, text: typed });
      setTyped(undefined);
    });
    return () => clearTimeout(timer);
  }, [typed, filter, onChange]);

  return (
    <SearchField
      label={t('hosts.search.label')}
      placeholder={t('hosts.search.placeholder')}
      value={typed ?? filter.text ?? ''}
      onChangeText={setTyped}
    />
  );
};

export default memo(HostSearch);

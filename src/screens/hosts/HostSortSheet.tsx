import React from 'react';
import { useTranslation } from 'react-i18next';
import SortSheet from '../../components/SortSheet';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import type { HostSort } from '../../types/preferences';

const SORTS = [
  { field: 'attention', dir: 'asc' },
  { field: 'name', dir: 'asc' },
  { field: 'id', dir: 'asc' },
  { field: 'ip', dir: 'asc' },
  { field: 'version', dir: 'asc' },
  { field: 'lastSeen', dir: 'desc' },
] as const;

const HostSortSheet: React.FC<{ onClose(): void }> = ({ onClose }) => {
  const { t } = useTranslation();
  const change = useChangePreferences();

  return (
    <SortSheet<HostSort['field']>
      sort={usePreferences().hostSort}
      onChange={hostSort => change({ hostSort })}
      onClose={onClose}
      starts={SORTS}
      words={t('hosts.sort', { returnObjects: true })}
    />
  );
};

export default HostSortSheet;

import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import SortSheet, { type SortSheetProps } from '../../components/SortSheet';
import type { HostSort } from '../../types/preferences';

const SORTS = [
  { field: 'attention', dir: 'asc' },
  { field: 'name', dir: 'asc' },
  { field: 'id', dir: 'asc' },
  { field: 'ip', dir: 'asc' },
  { field: 'version', dir: 'asc' },
  { field: 'lastSeen', dir: 'desc' },
] as const;

const HostSortSheet: React.FC<
  Omit<SortSheetProps<HostSort['field']>, 'starts' | 'words'>
> = props => {
  const { t } = useTranslation();
  return (
    <SortSheet
      {...props}
      starts={SORTS}
      words={t('hosts.sort', { returnObjects: true })}
    />
  );
};

export default memo(HostSortSheet);

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MANAGER_ID } from '../../rules/hosts/status';
import type { HostLink } from '../../types/agent';
import type { HostFilter } from '../../types/fleet';
import type { HostSort } from '../../types/preferences';
import { searchTermOf, searchTextOf } from '../../utils/text';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import RoundGlyph from '../ui/RoundGlyph';
import Sheet from '../ui/Sheet';
import FleetList from './FleetList';
import HostSearch from './HostSearch';
import { useHostList } from './useHostList';

interface HostPickerProps {
  selectedId?: string;
  /** Undefined means all hosts. `onClose` follows each pick. */
  onPick(host: HostLink | undefined): void;
  onClose(): void;
}

const BY_NAME: HostSort = { field: 'name', dir: 'asc' };

/** A sheet that searches the fleet for one host. */
const HostPicker: React.FC<HostPickerProps> = ({
  selectedId,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HostFilter>({});
  const list = useHostList(filter, BY_NAME);
  // The manager is in no list of hosts, but it has alerts of its own, under each node's name.
  const manager = { id: MANAGER_ID, name: t('hosts.picker.manager') };
  const offersManager = searchTextOf(manager.id, manager.name).includes(
    searchTermOf(filter.text),
  );

  function pick(host?: HostLink) {
    onPick(host);
    onClose();
  }

  return (
    <Sheet
      tall
      title={t('hosts.picker.title')}
      onClose={onClose}
      footer={
        selectedId !== undefined && (
          <Button label={t('hosts.picker.any')} onPress={pick} />
        )
      }
    >
      <HostSearch filter={filter} onChange={setFilter} />
      <FleetList
        list={list}
        selectedId={selectedId}
        onPick={pick}
        header={
          offersManager && (
            <ListRow
              leading={<RoundGlyph glyph="shield-home-outline" />}
              title={manager.name}
              tag={manager.id}
              selected={manager.id === selectedId}
              onPress={() => pick({ id: manager.id })}
            />
          )
        }
        onClear={() => setFilter({})}
      />
    </Sheet>
  );
};

export default HostPicker;

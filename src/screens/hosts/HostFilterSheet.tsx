import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import type { HostList } from '../../components/hosts/useHostList';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Sheet from '../../components/ui/Sheet';
import ToggleRow from '../../components/ui/ToggleRow';
import { useNextTask } from '../../hooks/ui/useNextTask';
import { useStableCallback } from '../../hooks/ui/useStableCallback';
import { HOST_FACETS, type HostCriteria } from '../../rules/hosts/filter';
import { KEEPS_DROPPING_FROM } from '../../rules/hosts/history';
import type { HostFacet } from '../../types/fleet';
import FacetChoices from './FacetChoices';

interface HostFilterSheetProps extends FilterControl {
  list: HostList;
  hasIndexer: boolean;
  onClose(): void;
}

/** Each choice applies at once. */
const HostFilterSheet: React.FC<HostFilterSheetProps> = ({
  list,
  hasIndexer,
  filter,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const { fleet, shown, complete } = list;

  // The body fills in while the sheet fades in. Each facet counts through the whole fleet, so they take turns.
  const opened = useNextTask(true, false);
  const group = useNextTask<HostCriteria | undefined>(list.criteria, undefined);
  const system = useNextTask(group, undefined);
  const counted = { group, system, node: useNextTask(system, undefined) };

  const choose = useStableCallback((facet: HostFacet, value?: string) =>
    onChange({ ...filter, [facet]: value }),
  );

  function clear() {
    onChange({});
    onClose();
  }

  return (
    <Sheet
      title={t('hosts.filter.title')}
      onClose={onClose}
      footer={
        opened && (
          <ButtonRow align="flex-end">
            <Button
              look="bare"
              label={t('hosts.filter.clear')}
              onPress={clear}
            />
            <Button
              look="filled"
              label={
                complete
                  ? t('hosts.filter.show', { count: shown.length })
                  : t('hosts.filter.done')
              }
              onPress={onClose}
            />
          </ButtonRow>
        )
      }
    >
      {!fleet?.whole && (
        <AppText kind="detail" tone="caution">
          {t('hosts.filter.incomplete')}
        </AppText>
      )}
      {opened && (
        <ToggleRow
          label={t('hosts.filter.outdated')}
          note={t('hosts.filter.outdatedNote')}
          value={filter.outdated ?? false}
          onChange={outdated => onChange({ ...filter, outdated })}
        />
      )}
      {opened && hasIndexer && (
        <ToggleRow
          label={t('hosts.filter.keepsDropping')}
          note={t('hosts.filter.keepsDroppingNote', {
            amount: KEEPS_DROPPING_FROM,
          })}
          value={filter.keepsDropping ?? false}
          onChange={keepsDropping => onChange({ ...filter, keepsDropping })}
        />
      )}
      {HOST_FACETS.map(facet => (
        <FacetChoices
          key={facet}
          hosts={fleet?.hosts}
          criteria={counted[facet]}
          complete={complete}
          facet={facet}
          onChoose={choose}
        />
      ))}
    </Sheet>
  );
};

export default HostFilterSheet;

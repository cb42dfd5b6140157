import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FilterControl } from '../../components/hosts/HostSearch';
import type { HostList } from '../../components/hosts/useHostList';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Sheet from '../../components/ui/Sheet';
import ToggleRow from '../../components/ui/ToggleRow';
import { HOST_FACETS } from '../../rules/hosts/filter';
import FacetChoices from './FacetChoices';

interface HostFilterSheetProps extends FilterControl {
  list: HostList;
  onClose(): void;
}

/** Each choice applies at once. */
const HostFilterSheet: React.FC<HostFilterSheetProps> = ({
  list: { fleet, shown },
  filter,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();

  function clear() {
    onChange({});
    onClose();
  }

  return (
    <Sheet
      title={t('hosts.filter.title')}
      onClose={onClose}
      footer={
        <ButtonRow align="flex-end">
          <Button look="bare" label={t('hosts.filter.clear')} onPress={clear} />
          <Button
            look="filled"
            label={
              fleet?.whole
                ? t('hosts.filter.show', { count: shown.length })
                : t('hosts.filter.done')
            }
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      {!fleet?.whole && (
        <AppText kind="detail" tone="caution">
          {t('hosts.filter.incomplete')}
        </AppText>
      )}
      <ToggleRow
        label={t('hosts.filter.outdated')}
        note={t('hosts.filter.outdatedNote')}
        value={filter.outdated ?? false}
        onChange={outdated => onChange({ ...filter, outdated })}
      />
      {fleet &&
        HOST_FACETS.map(facet => (
          <FacetChoices
            key={facet}
            fleet={fleet}
            facet={facet}
            chosen={filter[facet]}
            onChoose={value => onChange({ ...filter, [facet]: value })}
          />
        ))}
    </Sheet>
  );
};

export default HostFilterSheet;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { useCapabilities } from '../../hooks/query/useApp';
import {
  levelLabel,
  pivotFilters,
  ruleLabel,
} from '../../localization/describeView';
import { TIME_RANGES } from '../../rules/time';
import { tidyPasted } from '../../utils/text';
import Chip from '../ui/Chip';
import FilterBar from '../views/FilterBar';
import FilterChip from '../views/FilterChip';
import HostChip from '../views/HostChip';
import ServerSearch from '../views/ServerSearch';
import type { ListControl } from '../views/useListView';
import LevelSheet from './LevelSheet';
import RuleDialog from './RuleDialog';

const AlertControls: React.FC<{ control: ListControl<'alerts'> }> = ({
  control: { view, filter, revision, hostFixed },
}) => {
  const { t } = useTranslation();
  const { range, window, minLevel = 0, maxLevel, ruleId, text } = view.filters;
  const capabilities = useCapabilities();
  const onRange = !window || window.counted === true;

  // An upper level under the new minimum could match nothing, so it goes.
  const pickLevel = (level: number) =>
    filter({
      minLevel: level || undefined,
      maxLevel: level > (maxLevel ?? level) ? undefined : maxLevel,
    });

  return (
    <>
      <ServerSearch
        key={revision}
        label={t('alerts.search.label')}
        placeholder={t('alerts.search.placeholder')}
        note={
          capabilities.searchesRawLog ? undefined : t('alerts.search.noRawLog')
        }
        initialText={text}
        tidy={tidyPasted}
        onChange={filter}
      />
      <FilterBar
        choices={TIME_RANGES.map(choice => (
          <Chip
            key={choice}
            label={t(`common.range.${choice}`)}
            selected={onRange && choice === range}
            onPress={() => filter({ range: choice, window: undefined })}
          />
        ))}
      >
        <FilterChip
          name={t('alerts.level.any')}
          value={
            minLevel ? levelLabel(t, 'from', minLevel, capabilities) : undefined
          }
        >
          {close => (
            <LevelSheet
              minLevel={minLevel}
              onPick={pickLevel}
              onClose={close}
            />
          )}
        </FilterChip>
        {maxLevel !== undefined && (
          <Chip
            kind="removable"
            label={levelLabel(t, 'upTo', maxLevel, capabilities)}
            onPress={() => filter({ maxLevel: undefined })}
          />
        )}
        {!hostFixed && <HostChip host={view.filters} onChange={filter} />}
        <FilterChip
          name={t('alerts.rule.any')}
          value={ruleId && ruleLabel(t, ruleId)}
        >
          {close => (
            <RuleDialog ruleId={ruleId} onChange={filter} onClose={close} />
          )}
        </FilterChip>
        {pivotFilters(t, view.filters).map(({ label, off }) => (
          <Chip
            key={label}
            kind="removable"
            label={label}
            onPress={() => filter(off)}
          />
        ))}
      </FilterBar>
    </>
  );
};

export default AlertControls;

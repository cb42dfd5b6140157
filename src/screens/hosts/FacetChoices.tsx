import React, { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonRow from '../../components/ui/ButtonRow';
import Chip from '../../components/ui/Chip';
import SearchField from '../../components/ui/SearchField';
import SectionHeading from '../../components/ui/SectionHeading';
import { facetChoices, type HostCriteria } from '../../rules/hosts/filter';
import type { Host, HostFacet } from '../../types/fleet';
import { searchTermOf, searchTextOf } from '../../utils/text';

/** With more values than this, a search field finds the rest. */
const MOST_CHIPS = 16;

interface FacetChoicesProps {
  hosts?: readonly Host[];
  criteria?: HostCriteria;
  /** The counts are of the whole fleet, and can be shown. */
  complete: boolean;
  facet: HostFacet;
  onChoose(facet: HostFacet, value?: string): void;
}

const FacetChoices: React.FC<FacetChoicesProps> = ({
  hosts,
  criteria,
  complete,
  facet,
  onChoose,
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const chosen = criteria?.[facet];
  const choices = useMemo(
    () => (hosts && criteria ? facetChoices(hosts, facet, criteria) : []),
    [hosts, facet, criteria],
  );
  if (choices.length === 0) {
    return null;
  }

  const title = t(`hosts.filter.${facet}`);
  const prompt = t(`hosts.filter.find.${facet}`, { amount: choices.length });
  const offered = choices
    .filter(([value]) => searchTextOf(value).includes(searchTermOf(text)))
    .filter(
      ([value, count], _, found) =>
        found.length <= MOST_CHIPS || count > 0 || value === chosen,
    )
    .filter(([value], place) => place < MOST_CHIPS || value === chosen);

  return (
    <>
      <SectionHeading flush title={title} />
      {choices.length > MOST_CHIPS && (
        <SearchField
          flush
          label={prompt}
          placeholder={prompt}
          value={text}
          onChangeText={setText}
        />
      )}
      <ButtonRow>
        <Chip
          label={t(`hosts.filter.any.${facet}`)}
          selected={chosen === undefined}
          onPress={() => onChoose(facet)}
        />
        {offered.map(([value, count]) => (
          <Chip
            key={value}
            label={
              complete ? t('hosts.filter.choice', { value, count }) : value
            }
            selected={value === chosen}
            onPress={() => onChoose(facet, value)}
          />
        ))}
      </ButtonRow>
    </>
  );
};

export default memo(FacetChoices);

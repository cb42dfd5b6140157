import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FilterControl } from '../../components/hosts/HostSearch';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Chip from '../../components/ui/Chip';
import { useClock } from '../../hooks/query/useClock';
import { HOST_FACETS } from '../../rules/hosts/filter';
import { GUTTER, space } from '../../styles/tokens';

/** The filters that have no control of their own on the screen. A tap removes one, or all. */
const AppliedFilters: React.FC<FilterControl> = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const { outage, outdated, keepsDropping } = filter;
  const applied = [
    {
      key: 'outage',
      label: outage && t('hosts.outage.chip', { time: moment(outage.at) }),
    },
    ...HOST_FACETS.map(key => ({
      key,
      label:
        filter[key] &&
        t('hosts.filter.applied', {
          facet: t(`hosts.filter.${key}`),
          value: filter[key],
        }),
    })),
    { key: 'outdated', label: outdated && t('hosts.filter.outdated') },
    {
      key: 'keepsDropping',
      label: keepsDropping && t('hosts.filter.keepsDropping'),
    },
  ];

  return applied.some(({ label }) => label) ? (
    <View style={styles.line}>
      <ButtonRow>
        {applied.map(({ key, label }) =>
          label ? (
            <Chip
              key={key}
              kind="removable"
              label={label}
              onPress={() => onChange({ ...filter, [key]: undefined })}
            />
          ) : null,
        )}
        <Button
          look="bare"
          label={t('hosts.filter.clear')}
          onPress={() => onChange({})}
        />
      </ButtonRow>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  line: { marginTop: -space(1), paddingHorizontal: GUTTER },
});

export default AppliedFilters;

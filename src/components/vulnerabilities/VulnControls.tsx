import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEVERITIES } from '../../rules/severity';
import { tidyVulnText } from '../../rules/vulnerabilities';
import { GUTTER, space } from '../../styles/tokens';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import FilterBar from '../views/FilterBar';
import HostChip from '../views/HostChip';
import ServerSearch from '../views/ServerSearch';
import type { ListControl } from '../views/useListView';
import OptionChip from './OptionChip';

const MODES = ['package', 'cve'] as const;
const REVIEW_STATES = ['unreviewed', 'reviewed'] as const;

const VulnControls: React.FC<{ control: ListControl<'vulns'> }> = ({
  control: { view, filter, revision, hostFixed },
}) => {
  const { t } = useTranslation();
  const { by, severity, agentId, review, text } = view.filters;
  const severityScope = agentId ? 'both' : 'severity';

  return (
    <>
      <ServerSearch
        key={revision}
        label={t('vulnerabilities.search.label')}
        placeholder={t('vulnerabilities.search.placeholder')}
        note={
          text?.startsWith('CVE-') && by === 'package'
            ? t('vulnerabilities.search.cveScope')
            : undefined
        }
        initialText={text}
        tidy={tidyVulnText}
        onChange={filter}
      />
      <FilterBar
        choices={MODES.map(mode => (
          <Chip
            key={mode}
            label={t(`vulnerabilities.by.${mode}`)}
            selected={mode === by}
            onPress={() => filter({ by: mode })}
          />
        ))}
      >
        <OptionChip
          name={t('vulnerabilities.severity.title')}
          options={SEVERITIES}
          labelOf={option =>
            t(
              option
                ? `common.severity.${option}`
                : 'vulnerabilities.severity.any',
            )
          }
          chosen={severity}
          onChoose={option => filter({ severity: option })}
        />
        {!hostFixed && <HostChip host={view.filters} onChange={filter} />}
        <OptionChip
          name={t('vulnerabilities.review.title')}
          options={REVIEW_STATES}
          labelOf={option => t(`vulnerabilities.review.${option ?? 'any'}`)}
          chosen={review}
          onChoose={option => filter({ review: option })}
        />
      </FilterBar>
      {severity || agentId ? (
        <AppText kind="fine" tone="muted" style={styles.scope}>
          {severity
            ? t(`vulnerabilities.scope.${severityScope}`, {
                severity: t(`common.severity.${severity}`),
              })
            : t('vulnerabilities.scope.host')}
        </AppText>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  scope: { paddingHorizontal: GUTTER, paddingBottom: space(1) },
});

export default VulnControls;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/ui/useOpen';
import { useRedrawEachDay } from '../../hooks/ui/useRedrawEachDay';
import { hostLabel } from '../../localization/describeView';
import { bandOf } from '../../rules/severity';
import { space } from '../../styles/tokens';
import type { Alert } from '../../types/alert';
import { formatMoment, joinFacts } from '../../utils/format';
import { excerpt } from '../../utils/text';
import SeverityPill from '../SeverityPill';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import LevelDisc from './LevelDisc';

const LONGEST_TITLE = 300;

const AlertRow: React.FC<{ alert: Alert }> = ({ alert }) => {
  const { t } = useTranslation();
  const open = useOpen();
  useRedrawEachDay();
  const { docId, index, timestamp, level, ruleId, description } = alert;

  return (
    <ListRow
      testID="alert-row"
      leading={<LevelDisc level={level} />}
      title={excerpt(description ?? t('alerts.noDescription'), LONGEST_TITLE)}
      titleLines={2}
      onPress={() => open.detail('Alert', { docId, index })}
    >
      <View style={styles.foot}>
        <View style={styles.facts}>
          <AppText kind="detail" numberOfLines={1}>
            {hostLabel(t, alert)}
          </AppText>
          <AppText kind="detail" tone="muted">
            {joinFacts(
              formatMoment(timestamp),
              ruleId && t('alerts.rule.named', { id: ruleId }),
            )}
          </AppText>
        </View>
        <SeverityPill severity={bandOf(level)} />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space(2) },
  facts: { flex: 1 },
});

export default React.memo(AlertRow);

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../hooks/query/useClock';
import { useOpen } from '../../hooks/ui/useOpen';
import { originLabel } from '../../localization/describeInbox';
import { hostLabel, ruleLabel } from '../../localization/describeView';
import { space } from '../../styles/tokens';
import type { Alert } from '../../types/alert';
import { joinFacts } from '../../utils/format';
import { excerpt } from '../../utils/text';
import SeverityPill from '../SeverityPill';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import LevelDisc from './LevelDisc';

const LONGEST_TITLE = 300;

const AlertRow: React.FC<{ alert: Alert; listId: string }> = ({
  alert,
  listId,
}) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { moment } = useClock();
  const { docId, index, timestamp, band, level, ruleId, description } = alert;

  return (
    <ListRow
      testID="alert-row"
      leading={<LevelDisc band={band} level={level} />}
      title={excerpt(description ?? t('alerts.noDescription'), LONGEST_TITLE)}
      titleLines={2}
      onPress={() => open.detail('Alert', { docId, index, row: alert, listId })}
    >
      <AppText kind="detail" numberOfLines={1}>
        {originLabel(t, hostLabel(t, alert), alert.device)}
      </AppText>
      <View style={styles.foot}>
        <AppText kind="detail" tone="muted" style={styles.facts}>
          {joinFacts(moment(timestamp), ruleId && ruleLabel(t, ruleId))}
        </AppText>
        <SeverityPill severity={band} />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', gap: space(2) },
  facts: { flex: 1 },
});

export default React.memo(AlertRow);

import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DetailBlock from '../../components/DetailBlock';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import { useStoreDispatch } from '../../hooks/query/useApp';
import { listsChanged } from '../../store/listsSlice';
import type { Alert } from '../../types/alert';
import { useRelatedAlerts } from './useRelatedAlerts';

/** One tap to the alerts of the same rule or around the same time, or to hide the rule from the list underneath. */
const RelatedButtons: React.FC<{ alert: Alert; listId?: string }> = ({
  alert,
  listId,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const related = useRelatedAlerts(alert);
  const { ruleId, agentId } = alert;

  return (
    <DetailBlock>
      <ButtonRow>
        {agentId ? (
          <Button
            glyph="timeline-clock-outline"
            style={styles.button}
            label={t('alerts.related.around')}
            onPress={related.showAround}
          />
        ) : null}
        {ruleId ? (
          <Button
            glyph="filter-variant"
            style={styles.button}
            label={t('alerts.related.rule')}
            onPress={() => related.show({ ruleId })}
          />
        ) : null}
        {ruleId && listId ? (
          <Button
            glyph="eye-off-outline"
            style={styles.button}
            label={t('alerts.related.hide')}
            onPress={() => {
              dispatch(listsChanged({ ruleToHide: { listId, ruleId } }));
              navigation.goBack();
            }}
          />
        ) : null}
      </ButtonRow>
    </DetailBlock>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default RelatedButtons;

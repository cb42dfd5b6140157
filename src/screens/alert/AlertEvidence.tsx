import React from 'react';
import { useTranslation } from 'react-i18next';
import DetailBlock from '../../components/DetailBlock';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Tappable from '../../components/ui/Tappable';
import { useCopy } from '../../hooks/ui/useCopy';
import { bareAddress } from '../../rules/alerts';
import type { AlertDetail, EvidenceKind } from '../../types/alert';
import { excerpt } from '../../utils/text';
import { EVIDENCE_ROWS } from './alertSummary';
import { useRelatedAlerts } from './useRelatedAlerts';

const LONGEST_VALUE = 300;

/** The filter that lists other alerts with the same value. */
const PIVOTS: Partial<Record<EvidenceKind, 'address' | 'user'>> = {
  source: 'address',
  destination: 'address',
  user: 'user',
};

/** What happened and who did it. A tap on an address or a user lists its other alerts. */
const AlertEvidence: React.FC<{ alert: AlertDetail }> = ({ alert }) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const related = useRelatedAlerts(alert);
  const [log] = alert.evidence.log;

  return (
    <>
      {log ? (
        <DetailBlock>
          <Tappable
            feedback="fade"
            testID="alert-log"
            onPress={() => copy(log)}
          >
            <Card>
              <AppText kind="code" numberOfLines={6}>
                {excerpt(log.replace(/\s*\n\s*/g, '\n'), 2 * LONGEST_VALUE)}
              </AppText>
            </Card>
          </Tappable>
        </DetailBlock>
      ) : null}
      {EVIDENCE_ROWS.flatMap(kind =>
        alert.evidence[kind].map(value => {
          const filter = PIVOTS[kind];
          return (
            <FactRow
              key={`${kind} ${value}`}
              label={t(`alerts.evidence.${kind}`)}
              value={excerpt(value, LONGEST_VALUE)}
              onOpen={
                filter &&
                (() =>
                  related.show({
                    [filter]: filter === 'address' ? bareAddress(value) : value,
                  }))
              }
            />
          );
        }),
      )}
    </>
  );
};

export default AlertEvidence;

import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DetailBlock from '../../components/DetailBlock';
import DetailPage from '../../components/DetailPage';
import ReviewActions from '../../components/review/ReviewActions';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import ButtonRow from '../../components/ui/ButtonRow';
import GlyphButton from '../../components/ui/GlyphButton';
import SectionHeading from '../../components/ui/SectionHeading';
import { withData } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useCopy } from '../../hooks/ui/useCopy';
import { originLabel } from '../../localization/describeInbox';
import { hostLabel } from '../../localization/describeView';
import { type EventField, eventFields } from '../../rules/alerts';
import { alertFacts } from '../../rules/inbox/facts';
import { useAlertDetailQuery } from '../../store/alertsApi';
import { useInboxItemQuery } from '../../store/inboxApi';
import type { ScreenProps } from '../../types/routes';
import { joinFacts } from '../../utils/format';
import { excerpt } from '../../utils/text';
import AlertEvidence from './AlertEvidence';
import AlertFacts from './AlertFacts';
import { alertSummary } from './alertSummary';
import EventFieldRow from './EventFieldRow';
import RelatedButtons from './RelatedButtons';

const LONGEST_HEADING = 500;

const rowOf = ({ item }: { item: EventField }) => <EventFieldRow {...item} />;

const AlertScreen: React.FC<ScreenProps<'Alert'>> = ({ route }) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const copy = useCopy();
  const { docId, index, row, listId } = route.params;
  const item = { kind: 'alert', refKey: docId } as const;
  const query = useAlertDetailQuery({ docId, index });
  const result = useScreenQuery(query, 'alertDetail');
  const { currentData: stored } = useInboxItemQuery(item);

  const detail = result.data;
  const alert = detail ?? row;
  const title = alert
    ? alert.description ?? t('alerts.noDescription')
    : stored?.title;
  const severity = alert?.band ?? stored?.severity;
  const fields = useMemo(
    () => (detail === undefined ? undefined : eventFields(detail?.full ?? {})),
    [detail],
  );

  return (
    <DetailPage
      title={t('alerts.detail.title')}
      actions={
        detail && (
          <GlyphButton
            glyph="content-copy"
            label={t('alerts.detail.copy')}
            onPress={() => copy(alertSummary(t, detail))}
          />
        )
      }
      result={withData(result, fields)}
      renderItem={rowOf}
      empty={{
        glyph: 'archive-clock-outline',
        title: t('alerts.detail.goneTitle'),
        body: t('alerts.detail.goneBody'),
      }}
      header={
        <>
          {title && severity ? (
            <DetailBlock>
              <AppText kind="heading" role="heading" selectable>
                {excerpt(title, LONGEST_HEADING)}
              </AppText>
              <ButtonRow>
                <SeverityPill severity={severity} />
                <AppText kind="detail" tone="muted">
                  {alert &&
                    joinFacts(
                      originLabel(t, hostLabel(t, alert), alert.device),
                      moment(alert.timestamp),
                    )}
                </AppText>
              </ButtonRow>
            </DetailBlock>
          ) : null}
          <DetailBlock>
            <ReviewActions item={item} shown={alert && alertFacts(alert)} />
          </DetailBlock>
          {detail && <AlertEvidence alert={detail} />}
          {alert && (
            <>
              <RelatedButtons alert={alert} listId={listId} />
              <AlertFacts alert={alert} />
            </>
          )}
          {detail && fields && (
            <SectionHeading
              title={t('alerts.detail.event', { count: fields.length })}
            />
          )}
        </>
      }
    />
  );
};

export default AlertScreen;

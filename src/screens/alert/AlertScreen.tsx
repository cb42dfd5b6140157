import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DetailBlock from '../../components/DetailBlock';
import DetailPage from '../../components/DetailPage';
import AlertReviewActions from '../../components/review/AlertReviewActions';
import SeverityPill from '../../components/SeverityPill';
import AppText from '../../components/ui/AppText';
import ButtonRow from '../../components/ui/ButtonRow';
import SectionHeading from '../../components/ui/SectionHeading';
import { withData } from '../../hooks/query/queryResult';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { type EventField, eventFields } from '../../rules/alerts';
import { useAlertDetailQuery } from '../../store/alertsApi';
import type { ScreenProps } from '../../types/routes';
import { excerpt } from '../../utils/text';
import AlertFacts from './AlertFacts';
import EventFieldRow from './EventFieldRow';

const LONGEST_HEADING = 500;

const rowOf = ({ item }: { item: EventField }) => <EventFieldRow {...item} />;

const AlertScreen: React.FC<ScreenProps<'Alert'>> = ({ route }) => {
  const { t } = useTranslation();
  const result = useScreenQuery(
    useAlertDetailQuery(route.params),
    'alertDetail',
  );
  const alert = result.data;
  const fields = useMemo(
    () => (alert === undefined ? undefined : eventFields(alert?.full ?? {})),
    [alert],
  );

  return (
    <DetailPage
      title={t('alerts.detail.title')}
      result={withData(result, fields)}
      renderItem={rowOf}
      empty={{
        glyph: 'archive-clock-outline',
        title: t('alerts.detail.goneTitle'),
        body: t('alerts.detail.goneBody'),
      }}
      header={
        <>
          {alert && (
            <DetailBlock>
              <AppText kind="heading" role="heading" selectable>
                {excerpt(
                  alert.description ?? t('alerts.noDescription'),
                  LONGEST_HEADING,
                )}
              </AppText>
              <ButtonRow>
                <SeverityPill severity={alert.band} />
              </ButtonRow>
            </DetailBlock>
          )}
          {(fields || result.failure) && (
            <DetailBlock>
              <AlertReviewActions
                alertRef={route.params}
                alert={alert ?? undefined}
              />
            </DetailBlock>
          )}
          {alert && fields && (
            <>
              <AlertFacts alert={alert} />
              <SectionHeading
                title={t('alerts.detail.event', { count: fields.length })}
              />
            </>
          )}
        </>
      }
    />
  );
};

export default AlertScreen;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../hooks/query/useClock';
import type { WindowedPage } from '../../store/alertsApi';
import type { TimeWindow } from '../../types/alert';
import Notice from '../ui/Notice';

interface AlertNoticesProps {
  period?: TimeWindow;
  firstPage?: WindowedPage;
}

/** Notices about the period and the search that the rows come from. */
const AlertNotices: React.FC<AlertNoticesProps> = ({ period, firstPage }) => {
  const { t } = useTranslation();
  const { moment } = useClock();

  return (
    <>
      {period && (
        <Notice
          inset
          tone="accent"
          glyph="history"
          title={t('alerts.period.title', {
            from: moment(period.from),
            to: moment(period.to),
          })}
          body={t('alerts.period.body')}
        />
      )}
      {firstPage?.descriptionsSkipped && (
        <Notice
          inset
          tone="caution"
          glyph="text-search"
          title={t('alerts.descriptionsSkipped.title')}
          body={t('alerts.descriptionsSkipped.body')}
        />
      )}
    </>
  );
};

export default AlertNotices;

import React from 'react';
import { useTranslation } from 'react-i18next';
import { useCapabilities } from '../../hooks/query/useApp';
import { useClock } from '../../hooks/query/useClock';
import { outdatedFilters } from '../../rules/alerts';
import type { WindowedPage } from '../../store/alertsApi';
import type { AlertCriteria, TimeWindow } from '../../types/alert';
import Notice from '../ui/Notice';

interface AlertNoticesProps {
  filters: AlertCriteria;
  period?: TimeWindow;
  firstPage?: WindowedPage;
}

/** Notices about the period and the search that the rows come from. */
const AlertNotices: React.FC<AlertNoticesProps> = ({
  filters,
  period,
  firstPage,
}) => {
  const outdated = outdatedFilters(filters, useCapabilities());
  const narrowed = firstPage?.narrowed;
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
      {outdated.map(part => (
        <Notice
          key={part}
          inset
          tone="caution"
          glyph="filter-remove-outline"
          {...t(`alerts.outdated.${part}`, { returnObjects: true })}
        />
      ))}
      {narrowed && (
        <Notice
          inset
          tone="caution"
          glyph="text-search"
          title={t('alerts.narrowed.title')}
          body={t(`alerts.narrowed.${narrowed}`)}
        />
      )}
    </>
  );
};

export default AlertNotices;

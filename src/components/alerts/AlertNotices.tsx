import React from 'react';
import { useTranslation } from 'react-i18next';
import { spansRange } from '../../rules/alerts';
import type { WindowedPage } from '../../store/alertsApi';
import type { AlertFilters } from '../../types/savedView';
import { formatMoment } from '../../utils/format';
import Notice from '../ui/Notice';

interface AlertNoticesProps {
  filters: AlertFilters;
  firstPage?: WindowedPage;
}

/** Notices about the period and the search that the rows come from. */
const AlertNotices: React.FC<AlertNoticesProps> = ({ filters, firstPage }) => {
  const { t } = useTranslation();
  const period = firstPage?.window ?? filters.window;

  return (
    <>
      {period && !spansRange(period, filters.range) && (
        <Notice
          inset
          tone="accent"
          glyph="history"
          title={t('alerts.period.title', {
            from: formatMoment(period.from),
            to: formatMoment(period.to),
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
